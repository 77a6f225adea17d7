import {useAppNavigation} from './useAppNavigation';

/** The returned function closes every screen above the Library's grid. */
export function useReturnToLibrary(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.popTo('Tabs', {
      screen: 'LibraryTab',
      params: {screen: 'Library', pop: true},
    });
}
