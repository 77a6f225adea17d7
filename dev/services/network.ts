import type {NetworkService} from '../../src/services/network';
import {getConditions, subscribeToCondition} from '../deviceConditions';

export const browserNetwork: NetworkService = {
  isOnline: async () => !getConditions().isOffline,
  subscribeToConnection: listener =>
    subscribeToCondition('isOffline', isOffline => listener(!isOffline)),
};
