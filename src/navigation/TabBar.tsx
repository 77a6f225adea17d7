import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable, type IconName} from '../components';
import {createStylesHook} from '../hooks/createStylesHook';
import type {TabParams} from '../utils/routes';
import {RADIUS, SPACING} from '../utils/sizes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  LibraryTab: 'view-grid',
  RoutinesTab: 'playlist-music',
  StudioTab: 'dance-ballroom',
  ProgressTab: 'chart-box',
  ProfileTab: 'account',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  function selectTab(index: number): void {
    const {key, name} = state.routes[index];
    // The focused tab's stack listens to this event and pops to its root.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (index !== state.index) {
      navigation.navigate(name);
    }
  }

  return (
    <View style={styles.backdrop}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {paddingBottom: Math.max(insets.bottom, SPACING.sm)},
        ]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={styles.tab}>
              <View style={[styles.disc, isSelected && styles.selectedDisc]}>
                <Icon
                  name={TAB_ICONS[name]}
                  tone={isSelected ? 'onAccent' : 'textMuted'}
                />
              </View>
              <AppText
                variant="caption"
                tone={isSelected ? 'accent' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  backdrop: {backgroundColor: palette.page},
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: 10,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: palette.surface,
    boxShadow: `0 -1px 0 ${palette.divider}`,
  },
  tab: {flex: 1, maxWidth: 120, alignItems: 'center'},
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  selectedDisc: {backgroundColor: palette.accent},
  label: {fontSize: 11},
}));
