import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import useAppState from 'react-native-appstate-hook';

/** Calls a stable `callback` when the screen becomes visible, then every `intervalMs`. */
export function useFocusInterval(
  callback: () => void,
  intervalMs: number,
): void {
  const isInForeground = useAppState().appState !== 'background';
  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) {
        return undefined;
      }
      callback();
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    }, [callback, intervalMs, isInForeground]),
  );
}
