import range from 'lodash/range';
import {memo, type ComponentProps, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type {TimeRange} from '../../../domain/clock/types';
import {usePalette} from '../../../hooks/usePalette';
import {useWaveformPeaks, Waveform} from '../../../widgets/Waveform';
import {LANE_INSET, MUSIC_ROW_HEIGHT, SECTION_ROW_HEIGHT} from './layout';
import {getSpanStyle, getSpanWidth} from './TimeLayer';
import type {RenderWindow} from './useRenderWindow';

interface WaveformTileProps extends TimeRange {
  peaks: ComponentProps<typeof Waveform>['peaks'];
  zoomLevel: number;
  zoom: SharedValue<number>;
}

/** Drawn once per zoom level, and stretched to the exact zoom. */
const WaveformTile = memo(function WaveformTileView({
  peaks,
  zoomLevel,
  zoom,
  ...span
}: WaveformTileProps): ReactElement {
  const palette = usePalette();
  const width = getSpanWidth(span, zoomLevel);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: zoom.get() / zoomLevel}],
  }));
  return (
    <Animated.View
      style={[getSpanStyle(span), styles.tile, {width}, scaleStyle]}>
      <Waveform
        {...span}
        peaks={peaks}
        width={width}
        height={MUSIC_ROW_HEIGHT - 2 * LANE_INSET}
        color={palette.outline}
      />
    </Animated.View>
  );
});

interface MusicRowProps {
  musicPath: string;
  durationMs: number;
  renderWindow: RenderWindow;
  zoom: SharedValue<number>;
}

export function MusicRow({
  musicPath,
  durationMs,
  renderWindow,
  zoom,
}: MusicRowProps): ReactElement {
  const peaks = useWaveformPeaks(musicPath);
  const {tileMs, zoomLevel} = renderWindow;
  const tileStarts = range(
    renderWindow.startMs,
    Math.min(renderWindow.endMs, durationMs),
    tileMs,
  );
  return (
    <>
      {tileStarts.map(startMs => (
        <WaveformTile
          key={`${zoomLevel}:${startMs}`}
          peaks={peaks}
          startMs={startMs}
          endMs={Math.min(startMs + tileMs, durationMs)}
          zoomLevel={zoomLevel}
          zoom={zoom}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {top: SECTION_ROW_HEIGHT + LANE_INSET, transformOrigin: 'left'},
});
