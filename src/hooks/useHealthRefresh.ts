import {useEffect} from 'react';
import useAppState from 'react-native-appstate-hook';
import {refreshHealthReadings} from '../core/progress/refreshHealthReadings';
import {useAppDispatch} from './useStore';

/** Reads late health samples on mount and on each return to the foreground. */
export function useHealthRefresh(): void {
  const dispatch = useAppDispatch();
  const isInForeground = useAppState().appState !== 'background';

  useEffect(() => {
    if (isInForeground) {
      dispatch(refreshHealthReadings());
    }
  }, [dispatch, isInForeground]);
}
