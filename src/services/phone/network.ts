import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import type {NetworkService} from '../network';

// An unknown state counts as online, so that the player still tries the link.
export const phoneNetwork: NetworkService = {
  async isOnline() {
    const state = await getNetworkStateAsync();
    return state.isConnected !== false;
  },
  subscribeToConnection(listener) {
    const subscription = addNetworkStateListener(state =>
      listener(state.isConnected !== false),
    );
    return () => subscription.remove();
  },
};
