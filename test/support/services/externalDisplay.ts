import {useSyncExternalStore} from 'react';

export function createFakeExternalDisplay() {
  let size = null;
  const listeners = new Set<() => void>();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function Presentation({renderContent}) {
    const currentSize = useSyncExternalStore(subscribe, () => size);
    return currentSize && renderContent(currentSize);
  }

  return {
    Presentation,
    /** Null disconnects the display. */
    setDisplaySize(nextSize) {
      size = nextSize;
      listeners.forEach(listener => listener());
    },
  };
}
