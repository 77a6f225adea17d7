import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {getMainItem, type PackageContent} from '../../domain/package/format';
import {useAppNavigation} from '../../hooks/useAppNavigation';

/** Closing these screens loses no work. */
const DISPOSABLE_ROUTES = ['Tabs', 'Settings'];

/** Once there is `content`, leaves the import screen for its main item. */
export function useRevealContent(content: PackageContent | undefined): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!content) {
        return;
      }
      const {id} = getMainItem(content);
      const routesBelow = navigation.getState().routes.slice(0, -1);
      if (content.type === 'routine') {
        navigation.replace('Timeline', {routineId: id});
      } else if (content.type === 'set') {
        navigation.replace('SetEditor', {setId: id});
      } else if (
        routesBelow.every(({name}) => DISPOSABLE_ROUTES.includes(name))
      ) {
        navigation.popTo('Tabs', {
          screen: 'LibraryTab',
          params: {screen: 'Move', params: {moveId: id}, initial: false},
        });
      } else {
        // The Move screen is under the tab bar, and so under an open editor.
        navigation.goBack();
      }
    }, [content, navigation]),
  );
}
