import range from 'lodash/range';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {WaveformPeaks} from '../../../core/beat';
import type {CountSection} from '../../../domain/count/types';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {RADIUS} from '../../../utils/sizes';
import {
  useClockValue,
  type Playback,
  type TimeRange,
} from '../../../widgets/Player';
import {BeatTile, POINTS_PER_MS} from './BeatTile';

const TILE_DURATION_MS = 3000;

interface BeatStripProps {
  playback: Playback;
  sections: readonly CountSection[];
  peaks: WaveformPeaks | null;
  height: number;
}

/** The visible tiles, and one more on each side so that none appears late. */
function listTiles(
  centerIndex: number,
  width: number,
  limits: TimeRange,
): TimeRange[] {
  const radius = Math.ceil(width / 2 / POINTS_PER_MS / TILE_DURATION_MS) + 1;
  return range(centerIndex - radius, centerIndex + radius + 1)
    .map(index => ({
      startMs: Math.max(limits.startMs, index * TILE_DURATION_MS),
      endMs: Math.min(limits.endMs, (index + 1) * TILE_DURATION_MS),
    }))
    .filter(tile => tile.startMs < tile.endMs);
}

/** The waveform and the counts, scrolling under a fixed playhead. Drag to seek. */
export function BeatStrip({
  playback,
  ...tileProps
}: BeatStripProps): ReactElement {
  const styles = useStyles();
  const {clock, isPlaying, pause, play, seekTo} = playback;
  const [width, setWidth] = useState(0);
  const centerIndex = useClockValue(clock, positionMs => {
    'worklet';
    return Math.floor(positionMs / TILE_DURATION_MS);
  });

  const dragOriginRef = useRef({positionMs: 0, wasPlaying: false});
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-2, 2])
        .onStart(() => {
          pause();
          dragOriginRef.current = {
            positionMs: clock.getPositionMs(),
            wasPlaying: isPlaying,
          };
        })
        .onUpdate(({translationX}) => {
          const offsetMs = Math.round(translationX / POINTS_PER_MS);
          seekTo(dragOriginRef.current.positionMs - offsetMs);
        })
        .onEnd(() => {
          if (dragOriginRef.current.wasPlaying) {
            play();
          }
        }),
    [clock, isPlaying, pause, play, seekTo],
  );

  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        testID="beat-strip"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.strip, {height: tileProps.height}]}>
        {listTiles(centerIndex, width, playback.range).map(tile => (
          <BeatTile
            key={tile.startMs}
            {...tile}
            {...tileProps}
            positionMs={clock.positionMs}
          />
        ))}
        <View style={styles.playhead} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(palette => ({
  strip: {
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: palette.surface,
    pointerEvents: 'box-only',
  },
  playhead: {
    width: 2,
    height: '100%',
    alignSelf: 'center',
    backgroundColor: palette.text,
  },
}));
