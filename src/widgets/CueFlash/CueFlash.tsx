import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import {AppText} from '../../components';
import {selectIsPro} from '../../core/slices/entitlement.slice';
import {findActiveCueIndex} from '../../domain/routine/findActiveCueIndex';
import {getCueText} from '../../domain/routine/labels';
import type {Cue} from '../../domain/routine/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppSelector} from '../../hooks/useStore';
import {RADIUS, SPACING} from '../../utils/sizes';
import {useClockValue, type Clock} from '../Player';

const PULSE_TIMES_MS = [0, 70, 220];
const PULSE_SCALES = [1, 1.15, 1];

interface CueFlashProps {
  clock: Clock;
  cues: readonly Cue[];
  size?: 'large' | 'compact';
}

/** Overlays its parent with the current cue. Displays nothing on the free tier. */
export function CueFlash({
  clock,
  cues,
  size = 'large',
}: CueFlashProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  const isMotionReduced = useReducedMotion();
  const cueIndex = useClockValue(clock, currentMs => {
    'worklet';
    return findActiveCueIndex(cues, currentMs);
  });
  const cue: Cue | undefined = cues[cueIndex];

  const {positionMs} = clock;
  const startMs = cue?.atMs ?? 0;
  const pulseStyle = useAnimatedStyle(() => {
    const scale = interpolate(
      positionMs.get() - startMs,
      PULSE_TIMES_MS,
      PULSE_SCALES,
      'clamp',
    );
    return {transform: [{scale: isMotionReduced ? 1 : scale}]};
  });

  if (!isPro || !cue) {
    return null;
  }
  return (
    <View style={styles.overlay}>
      <Animated.View
        testID="cue-flash"
        role="status"
        aria-live="assertive"
        style={[styles.banner, styles[size], pulseStyle]}>
        <AppText
          variant={size === 'large' ? 'display' : 'label'}
          tone="onAccent"
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={1.2}>
          {getCueText(cue, t)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
  banner: {
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    backgroundColor: palette.accent,
  },
  large: {
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  compact: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
}));
