import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button} from '../../components';
import {SPACING} from '../../utils/sizes';
import {CountDisplay} from '../../widgets/CountDisplay';
import {CurrentNotes} from '../../widgets/CountNotes';
import type {ControlsProps} from './usePracticeControls';
import type {Reference} from './useReference';

interface CountPanelProps extends ControlsProps {
  reference: Reference;
  numeralSize: number;
}

export function CountPanel({
  reference,
  controls: {playback, sections, openCountEditor},
  numeralSize,
}: CountPanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.panel}>
      {sections.some(section => section.kind === 'counted') ? (
        <CountDisplay
          clock={playback.clock}
          sections={sections}
          numeralSize={numeralSize}
        />
      ) : (
        <Banner
          icon="metronome"
          title={t('player.noCounts')}
          message={t('studio.noCountsMessage')}>
          <Button
            isCompact
            label={t('studio.setCounts')}
            onPress={openCountEditor}
          />
        </Banner>
      )}
      {reference.type === 'routine' && (
        <CurrentNotes routine={reference.routine} clock={playback.clock} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
});
