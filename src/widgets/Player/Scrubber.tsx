import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ADJUST_ACTIONS, AppText, getAdjustDirection} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import {createStylesHook} from '../../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../utils/sizes';
import {useClockValue} from './useClockValue';
import type {Playback} from './usePlayback';

const THUMB_SIZE = 14;
const SCREEN_READER_STEP_MS = 5000;

interface ScrubberProps {
  playback: Playback;
  /** Drawn behind the track, such as a waveform. */
  renderBackground?(width: number): ReactElement;
  style?: StyleProp<ViewStyle>;
}

/** Elapsed time, a draggable playhead with the loop marked, and the length. */
export function Scrubber({
  playback,
  renderBackground,
  style,
}: ScrubberProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {clock, loop, range, seekTo, transport} = playback;
  const {positionMs} = clock;
  const {startMs} = range;
  const lengthMs = Number.isFinite(range.endMs) ? range.endMs - startMs : 0;
  const [width, setWidth] = useState(0);
  const pointsPerMs = lengthMs > 0 ? width / lengthMs : 0;

  const elapsedSeconds = useClockValue(clock, currentMs => {
    'worklet';
    // The clock stops 1 ms before the end of the range.
    return Math.floor((currentMs + 1 - startMs) / 1000);
  });
  const elapsed = formatDuration(elapsedSeconds * 1000);
  const total = formatDuration(lengthMs);

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (positionMs.get() - startMs) * pointsPerMs}],
  }));

  const wasPlaying = useRef(false);
  const gesture = useMemo(() => {
    const seekToTouch = ({x}: {x: number}): void =>
      transport.seekTo(Math.round(startMs + x / pointsPerMs));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .enabled(pointsPerMs > 0)
      .activeOffsetX([-4, 4])
      .onStart(() => {
        wasPlaying.current = transport.state.isPlaying;
        transport.pause();
      })
      .onUpdate(event => seekToTouch(event))
      .onEnd(event => {
        seekToTouch(event);
        if (wasPlaying.current) {
          transport.play();
        }
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .enabled(pointsPerMs > 0)
      .onEnd(event => seekToTouch(event));
    return Gesture.Race(drag, tap);
  }, [pointsPerMs, startMs, transport]);

  return (
    <View style={[styles.row, style]}>
      <AppText
        aria-hidden
        variant="caption"
        maxFontSizeMultiplier={1.3}
        style={styles.time}>
        {elapsed}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.floor(lengthMs / 1000)}
          aria-valuenow={elapsedSeconds}
          aria-valuetext={t('player.positionValue', {elapsed, total})}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={event =>
            seekTo(
              clock.getPositionMs() +
                getAdjustDirection(event) * SCREEN_READER_STEP_MS,
            )
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.target}>
          {width > 0 && renderBackground?.(width)}
          {loop && loop.endMs - loop.startMs < lengthMs && (
            <View
              style={[
                styles.loop,
                {
                  left: (loop.startMs - startMs) * pointsPerMs,
                  width: (loop.endMs - loop.startMs) * pointsPerMs,
                },
              ]}
            />
          )}
          <View style={styles.track}>
            <Animated.View style={[styles.fill, playheadStyle]} />
          </View>
          <Animated.View style={[styles.thumb, playheadStyle]} />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="caption"
        tone="textMuted"
        align="right"
        maxFontSizeMultiplier={1.3}
        style={styles.time}>
        {total}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  time: {minWidth: 34},
  target: {flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  fill: {
    left: '-100%',
    width: '100%',
    height: '100%',
    backgroundColor: palette.accent,
  },
  loop: {
    position: 'absolute',
    height: 22,
    minWidth: 4,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentSoft,
  },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
