import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import type {HandsFreeProps} from './useHandsFree';

const BADGE_SIZE = 28;

/** Its parent must have the same bounds as `HandsFreeCamera`. */
export function GestureZone({handsFree}: HandsFreeProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {phase, zoneInView} = handsFree.gesture;
  if (!zoneInView) {
    return null;
  }
  const {x, y, size} = zoneInView;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`handsFree.zone.${phase}`)}
      style={[styles.zone, {left: x, top: y, width: size, height: size}]}>
      <View style={[styles.outline, styles[phase]]} />
      <View style={styles.badge}>
        <Icon
          name={phase === 'triggered' ? 'check-bold' : 'hand-back-right'}
          size={16}
          color={FIXED_COLORS.onVideo}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  // The dark border keeps the outline visible against a white wall.
  zone: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: FIXED_COLORS.scrim,
    pointerEvents: 'none',
  },
  outline: {flex: 1, borderRadius: RADIUS.md - 2},
  armed: {borderWidth: 3, borderColor: FIXED_COLORS.onVideo},
  holding: {borderWidth: 8, borderColor: palette.accent},
  triggered: {borderWidth: 8, borderColor: palette.success},
  badge: {
    position: 'absolute',
    bottom: -BADGE_SIZE / 2,
    alignSelf: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.header,
  },
}));
