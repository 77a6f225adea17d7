import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {AppText} from '../../../components';
import type {WaveformPeaks} from '../../../core/beat';
import {listBeatMarks} from '../../../domain/count/listBeatMarks';
import type {CountSection} from '../../../domain/count/types';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {usePalette} from '../../../hooks/usePalette';
import type {TimeRange} from '../../../widgets/Player';
import {Waveform} from '../../../widgets/Waveform';
import {listSectionBands} from './sectionBands';

/** About one eight at 120 BPM across a phone. */
export const POINTS_PER_MS = 0.09;
const LABEL_HEIGHT = 20;
const BAND_HEIGHT = 4;

interface BeatTileProps extends TimeRange {
  positionMs: SharedValue<number>;
  sections: readonly CountSection[];
  peaks: WaveformPeaks | null;
  height: number;
}

function BeatTileView({
  startMs,
  endMs,
  positionMs,
  sections,
  peaks,
  height,
}: BeatTileProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const range = {startMs, endMs};
  const width = (endMs - startMs) * POINTS_PER_MS;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (startMs - positionMs.get()) * POINTS_PER_MS}],
  }));

  return (
    <Animated.View style={[styles.tile, {width, height}, scrollStyle]}>
      <Waveform
        {...range}
        peaks={peaks}
        width={width}
        height={height - LABEL_HEIGHT - 2 * BAND_HEIGHT}
        color={palette.textMuted}
      />
      {listSectionBands(sections, range, width, palette).map(band => (
        <View key={band.left} style={[styles.band, band]} />
      ))}
      {listBeatMarks(sections, range).map(
        ({timeMs, count, isLeadIn}, index) => {
          const isAccented = count === 1 && !isLeadIn;
          return (
            <View
              key={index}
              style={[
                styles.mark,
                isAccented && styles.accentedMark,
                isLeadIn && styles.leadInMark,
                {left: (timeMs - startMs) * POINTS_PER_MS},
              ]}>
              <AppText
                variant={isAccented ? 'label' : 'caption'}
                tone={isAccented ? 'accent' : 'textMuted'}
                maxFontSizeMultiplier={1}>
                {count}
              </AppText>
            </View>
          );
        },
      )}
    </Animated.View>
  );
}

/** Drawn once, then scrolled past the playhead on the UI thread. */
export const BeatTile = memo(BeatTileView);

const useStyles = createStylesHook(palette => ({
  tile: {position: 'absolute', left: '50%', paddingTop: LABEL_HEIGHT},
  band: {position: 'absolute', bottom: 0, height: BAND_HEIGHT},
  mark: {
    position: 'absolute',
    top: 0,
    bottom: BAND_HEIGHT,
    width: 24,
    paddingLeft: 3,
    paddingTop: 2,
    borderLeftWidth: 1,
    borderLeftColor: palette.outline,
  },
  accentedMark: {borderLeftWidth: 2, borderLeftColor: palette.accent},
  leadInMark: {borderLeftColor: palette.divider},
}));
