import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import {phoneNetwork} from '../../src/services/phone/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

describe.each([
  [true, true],
  [undefined, true],
  [false, false],
])('when isConnected is %s', (isConnected, expected) => {
  test(`isOnline resolves to ${expected}`, async () => {
    getNetworkStateAsync.mockResolvedValue({isConnected});

    expect(await phoneNetwork.isOnline()).toBe(expected);
  });

  test(`a listener receives ${expected}`, () => {
    const listener = jest.fn();
    phoneNetwork.subscribeToConnection(listener);

    addNetworkStateListener.mock.lastCall[0]({isConnected});

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
