import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CountSection} from '../../../domain/count/types';
import {SPACING} from '../../../utils/sizes';
import {Numeral} from '../../../widgets/CountDisplay/Numeral';
import {useDisplayedCount} from '../../../widgets/CountDisplay/useDisplayedCount';
import {PlayButton, type Playback} from '../../../widgets/Player';

const NUMERAL_SIZE = 28;

interface HeaderPlayerProps {
  sections: readonly CountSection[];
  playback: Playback;
}

/** Replaces the docked player while the keyboard needs its space. */
export function HeaderPlayer({
  sections,
  playback,
}: HeaderPlayerProps): ReactElement {
  const count = useDisplayedCount(playback.clock, sections);
  const maxCount = Math.max(...sections.map(section => section.beatsPerCount));
  return (
    <View style={styles.row}>
      <Numeral count={count} maxCount={maxCount} fontSize={NUMERAL_SIZE} />
      <PlayButton playback={playback} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.xs,
  },
});
