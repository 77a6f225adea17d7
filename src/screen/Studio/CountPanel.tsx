import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner, Button} from '../../components';
import {SPACING} from '../../utils/sizes';
import {CountDisplay} from '../../widgets/CountDisplay';
import {CurrentNotes} from '../../widgets/CountNotes';
import type {ControlsProps} from './usePracticeControls';
import type {Reference} from './useReference';

// At the minimum, digits are 11 mm tall: 2.5 times what 6/6 vision reads at 3 m.
const MIN_NUMERAL_SIZE = 100;
const MAX_NUMERAL_SIZE = 170;
const NUMERAL_HEIGHT_SHARE = {portrait: 0.17, landscape: 0.34};

export function CountPanel({
  reference,
  controls: {playback, sections, openCountEditor},
}: ControlsProps & {reference: Reference}): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const heightShare =
    NUMERAL_HEIGHT_SHARE[width > height ? 'landscape' : 'portrait'];
  const numeralSize = clamp(
    Math.round(height * heightShare),
    MIN_NUMERAL_SIZE,
    MAX_NUMERAL_SIZE,
  );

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
  panel: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
});
