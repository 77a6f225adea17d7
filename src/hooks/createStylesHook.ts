import memoize from 'lodash/memoize';
import {StyleSheet} from 'react-native';
import type {Palette} from '../utils/themes';
import {usePalette} from './usePalette';

/** Returns a hook for a style sheet that is built once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const getStyles = memoize((palette: Palette) =>
    StyleSheet.create(defineStyles(palette)),
  );
  return function useStyles() {
    return getStyles(usePalette());
  };
}
