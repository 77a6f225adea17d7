import {useCallback, useSyncExternalStore} from 'react';
import {
  getDetectionStatus,
  subscribeToDetection,
  type DetectionStatus,
} from '../../core/beat';
import type {CountOwner} from '../../core/counts/countOwner';
import {useAppStore} from '../../hooks/useStore';

export function useDetectionStatus(
  owner: CountOwner,
): DetectionStatus | undefined {
  const store = useAppStore();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromJobs = store.dispatch(
        subscribeToDetection(listener),
      );
      // Replacing the owner's media also ends the status.
      const unsubscribeFromStore = store.subscribe(listener);
      return () => {
        unsubscribeFromJobs();
        unsubscribeFromStore();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () =>
    store.dispatch(getDetectionStatus(owner)),
  );
}
