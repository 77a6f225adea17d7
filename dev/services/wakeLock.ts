import type {WakeLockService} from '../../src/services/wakeLock';

export const browserWakeLock: WakeLockService = {
  acquireWakeLock() {
    // Browsers refuse the lock in a hidden or headless tab.
    const request = navigator.wakeLock.request('screen').catch(() => null);
    return () => {
      request.then(sentinel => sentinel?.release());
    };
  },
};
