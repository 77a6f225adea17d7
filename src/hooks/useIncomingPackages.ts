import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../services/ServicesContext';
import {useAppNavigation} from './useAppNavigation';

/** Previews each file from another app above the current screen. */
export function useIncomingPackages(): void {
  const {incomingFiles} = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      incomingFiles.subscribeToFiles(uri =>
        navigation.dispatch(StackActions.push('PackageImport', {uri})),
      ),
    [incomingFiles, navigation],
  );
}
