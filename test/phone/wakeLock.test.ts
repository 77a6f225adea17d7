import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {phoneWakeLock} from '../../src/services/phone/wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('releasing one of two wake locks leaves the other active', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async tag => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async tag => activeTags.delete(tag));
  const releaseFirstLock = phoneWakeLock.acquireWakeLock();
  phoneWakeLock.acquireWakeLock();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});
