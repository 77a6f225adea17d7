import {useIsFocused} from '@react-navigation/native';
import useAppState from 'react-native-appstate-hook';

/** True while the calling screen is focused and the app is not in the background. */
export function useIsScreenVisible(): boolean {
  const {appState} = useAppState();
  return useIsFocused() && appState !== 'background';
}
