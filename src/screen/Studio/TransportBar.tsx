import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components';
import {SPACING} from '../../utils/sizes';
import {PlayButton} from '../../widgets/Player';
import type {ControlsProps} from './usePracticeControls';

export function TransportBar({
  controls: {playback, eights, restart, stepCount, stepEight, toggleLoop},
}: ControlsProps): ReactElement {
  const {t} = useTranslation();
  const hasCounts = eights.length > 0;
  const startLoopLabel = t(hasCounts ? 'studio.loopEight' : 'studio.loopAll');
  return (
    <View style={styles.bar}>
      <IconButton
        icon="restart"
        label={t('studio.restart')}
        onPress={restart}
      />
      <IconButton
        icon="skip-previous"
        label={t('studio.previousEight')}
        disabled={!hasCounts}
        onPress={() => stepEight('previous')}
      />
      <IconButton
        icon="chevron-left"
        label={t('studio.previousCount')}
        disabled={!hasCounts}
        onPress={() => stepCount('previous')}
      />
      <PlayButton playback={playback} size={56} />
      <IconButton
        icon="chevron-right"
        label={t('studio.nextCount')}
        disabled={!hasCounts}
        onPress={() => stepCount('next')}
      />
      <IconButton
        icon="skip-next"
        label={t('studio.nextEight')}
        disabled={!hasCounts}
        onPress={() => stepEight('next')}
      />
      <IconButton
        icon="repeat"
        variant={playback.loop ? 'secondary' : 'plain'}
        label={playback.loop ? t('studio.stopLooping') : startLoopLabel}
        onPress={toggleLoop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginBottom: SPACING.xs,
  },
});
