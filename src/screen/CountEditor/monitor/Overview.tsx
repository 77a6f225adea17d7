import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WaveformPeaks} from '../../../core/beat';
import type {CountSection} from '../../../domain/count/types';
import {usePalette} from '../../../hooks/usePalette';
import {Scrubber, type Playback} from '../../../widgets/Player';
import {Waveform} from '../../../widgets/Waveform';
import {listSectionBands} from './sectionBands';

const WAVEFORM_HEIGHT = 36;

interface OverviewProps {
  playback: Playback;
  sections: readonly CountSection[];
  peaks: WaveformPeaks | null;
}

/** The scrubber, over the whole piece's waveform and sections. */
export function Overview({
  playback,
  sections,
  peaks,
}: OverviewProps): ReactElement {
  const palette = usePalette();
  const {range} = playback;

  function renderBackground(width: number): ReactElement {
    return (
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        {peaks && Number.isFinite(range.endMs) && (
          <Waveform
            {...range}
            peaks={peaks}
            width={width}
            height={WAVEFORM_HEIGHT}
            color={palette.outline}
          />
        )}
        {listSectionBands(sections, range, width, palette).map(band => (
          <View key={band.left} style={[styles.band, band]} />
        ))}
      </View>
    );
  }

  return <Scrubber playback={playback} renderBackground={renderBackground} />;
}

const styles = StyleSheet.create({
  background: {justifyContent: 'center', pointerEvents: 'none'},
  band: {position: 'absolute', bottom: 0, height: 3},
});
