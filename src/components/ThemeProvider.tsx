import {
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {selectIsPro} from '../core/slices/entitlement.slice';
import {resolveThemeId} from '../domain/plan/access';
import {ThemeContext} from '../hooks/usePalette';
import {useAppSelector} from '../hooks/useStore';
import {THEMES} from '../utils/themes';

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const themeId = useAppSelector(state =>
    resolveThemeId(state.settings.themeId, selectIsPro(state)),
  );
  return <ThemeContext value={THEMES[themeId]}>{children}</ThemeContext>;
}

/** Renders its children in the theme's dark palette. */
export function StageTheme({children}: PropsWithChildren): ReactElement {
  const {stage} = useContext(ThemeContext);
  const theme = useMemo(() => ({palette: stage, stage}), [stage]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
