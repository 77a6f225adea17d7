import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RouteParams} from '../utils/routes';

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** Reaches the root screens and the screens of the current tab's stack. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
