import {useEffect} from 'react';
import useAppState from 'react-native-appstate-hook';
import {useAppNavigation} from '../../hooks/useAppNavigation';

/** Saves batched typing before the app is suspended or another screen reads it. */
export function useFlushOnLeave(pendingSave: {flush(): unknown}): void {
  const navigation = useAppNavigation();
  useAppState({onChange: () => pendingSave.flush()});
  useEffect(
    () => navigation.addListener('blur', () => pendingSave.flush()),
    [navigation, pendingSave],
  );
}
