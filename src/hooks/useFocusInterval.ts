import {useEffect} from 'react';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Calls a stable `callback` when the screen becomes visible, then every `intervalMs`. */
export function useFocusInterval(
  callback: () => void,
  intervalMs: number,
): void {
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    callback();
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  }, [callback, intervalMs, isVisible]);
}
