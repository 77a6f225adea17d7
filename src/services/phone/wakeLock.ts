import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import type {WakeLockService} from '../wakeLock';

export const phoneWakeLock: WakeLockService = {
  acquireWakeLock() {
    const tag = uniqueId('wakeLock');
    // Android rejects both calls once the activity is destroyed.
    activateKeepAwakeAsync(tag).catch(noop);
    return () => {
      deactivateKeepAwake(tag).catch(noop);
    };
  },
};
