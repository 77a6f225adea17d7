import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';
import type {WakeLockService} from '../wakeLock';

export const phoneWakeLock: WakeLockService = {
  acquireWakeLock() {
    const tag = uniqueId('wakeLock');
    activateKeepAwakeAsync(tag);
    return () => {
      deactivateKeepAwake(tag);
    };
  },
};
