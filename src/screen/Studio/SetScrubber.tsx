import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components';
import {SPACING} from '../../utils/sizes';
import {Scrubber, type Playback} from '../../widgets/Player';
import type {SetQueue} from './useSetQueue';

interface SetScrubberProps {
  queue: SetQueue;
  playback: Playback;
}

/** The current move's scrubber, between buttons for the previous and next move. */
export function SetScrubber({
  queue: {selection, hasNext, selectItem},
  playback,
}: SetScrubberProps): ReactElement {
  const {t} = useTranslation();

  function stepItem(offset: number): void {
    selectItem({
      index: selection.index + offset,
      shouldPlay: playback.isPlaying,
    });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="skip-backward"
        label={t('studio.previousMove')}
        disabled={selection.index === 0}
        onPress={() => stepItem(-1)}
      />
      <Scrubber playback={playback} style={styles.scrubber} />
      <IconButton
        icon="skip-forward"
        variant={playback.status === 'error' ? 'primary' : 'plain'}
        label={t('studio.nextMove')}
        disabled={!hasNext}
        onPress={() => stepItem(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingHorizontal: SPACING.sm, gap: SPACING.xs},
  scrubber: {flex: 1},
});
