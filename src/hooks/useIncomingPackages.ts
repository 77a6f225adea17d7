import {StackActions} from '@react-navigation/native';
import noop from 'lodash/noop';
import {createContext, useContext, useEffect} from 'react';
import {useAppNavigation} from './useAppNavigation';

interface IncomingFileQueue {
  uris: string[];
  dequeueUri(): void;
}

export const IncomingFileContext = createContext<IncomingFileQueue>({
  uris: [],
  dequeueUri: noop,
});

/** Previews each file from another app above the current screen. */
export function useIncomingPackages(): void {
  const {uris, dequeueUri} = useContext(IncomingFileContext);
  const navigation = useAppNavigation();
  useEffect(() => {
    if (uris.length > 0) {
      navigation.dispatch(StackActions.push('PackageImport', {uri: uris[0]}));
      dequeueUri();
    }
  }, [uris, dequeueUri, navigation]);
}
