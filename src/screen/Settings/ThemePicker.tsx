import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, Icon, ProBadge, Touchable} from '../../components';
import {updateSettings} from '../../core/slices/settings.slice';
import {isThemeAllowed, resolveThemeId} from '../../domain/plan/access';
import {THEME_IDS, type ThemeId} from '../../domain/settings/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useIsLargeTextLayout} from '../../hooks/useIsLargeTextLayout';
import {usePlan} from '../../hooks/usePlan';
import {useAppSelector} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import {RADIUS, SPACING} from '../../utils/sizes';
import {THEMES} from '../../utils/themes';

interface SwatchProps {
  themeId: ThemeId;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

function Swatch({
  themeId,
  isSelected,
  isLocked,
  onPress,
}: SwatchProps): ReactElement {
  const {t} = useTranslation();
  const {Gradient} = useServices();
  const styles = useStyles();
  const isLargeTextLayout = useIsLargeTextLayout();
  const {gradient, page, accent, onAccent} = THEMES[themeId].palette;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isLargeTextLayout && styles.wideOption]}>
      <View style={[styles.swatch, isSelected && styles.selected]}>
        <Gradient
          colors={[...gradient, page]}
          locations={[0, 0.6, 1]}
          style={styles.gradient}
        />
        <View style={[styles.accentDisc, {backgroundColor: accent}]}>
          {isSelected && <Icon name="check" size={18} color={onAccent} />}
        </View>
      </View>
      <AppText variant="caption" align="center">
        {t(`settings.theme.names.${themeId}`)}
      </AppText>
      {isLocked && (
        <View style={styles.badge}>
          <ProBadge />
        </View>
      )}
    </Touchable>
  );
}

export function ThemePicker(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const commitAction = useCommitAction();
  const {isPro, requirePro} = usePlan();
  const activeThemeId = useAppSelector(state =>
    resolveThemeId(state.settings.themeId, isPro),
  );

  function chooseTheme(themeId: ThemeId): void {
    if (isThemeAllowed(themeId, isPro) || requirePro('themes')) {
      commitAction(updateSettings({themeId}));
    }
  }

  return (
    <Card title={t('settings.theme.title')}>
      <View
        role="radiogroup"
        aria-label={t('settings.theme.title')}
        style={styles.options}>
        {THEME_IDS.map(themeId => (
          <Swatch
            key={themeId}
            themeId={themeId}
            isSelected={themeId === activeThemeId}
            isLocked={!isThemeAllowed(themeId, isPro)}
            onPress={() => chooseTheme(themeId)}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  options: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  option: {width: '33.3%', gap: SPACING.xs, padding: SPACING.xs},
  wideOption: {width: '50%'},
  swatch: {
    height: 76,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: palette.divider,
  },
  selected: {borderColor: palette.accent},
  gradient: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  accentDisc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  badge: {position: 'absolute', top: SPACING.md, right: SPACING.md},
}));
