import {createContext, useContext} from 'react';
import {DEFAULT_SETTINGS} from '../domain/settings/types';
import {THEMES, type Palette, type Theme} from '../utils/themes';

// The default serves the screens shown before the library has loaded.
export const ThemeContext = createContext<Theme>(
  THEMES[DEFAULT_SETTINGS.themeId],
);

export function usePalette(): Palette {
  return useContext(ThemeContext).palette;
}
