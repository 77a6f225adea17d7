import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components';
import {isDetectionActive, startBeatDetection} from '../../../core/beat';
import type {CountOwner} from '../../../core/counts/countOwner';
import {useAppDispatch} from '../../../hooks/useStore';
import {SPACING} from '../../../utils/sizes';
import {useDetectionStatus} from '../../../widgets/BeatDetection';

interface TempoRowProps {
  owner: CountOwner;
  /** Undefined where nothing is counted. */
  bpm: number | undefined;
  hasSound: boolean;
  onEditBpm(): void;
}

export function TempoRow({
  owner,
  bpm,
  hasSound,
  onEditBpm,
}: TempoRowProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useDetectionStatus(owner);
  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="secondary"
        icon="pencil"
        label={
          bpm === undefined
            ? t('countEditor.tempo.type')
            : t('common.bpmValue', {bpm})
        }
        accessibilityHint={t('countEditor.tempo.type')}
        onPress={onEditBpm}
        style={styles.button}
      />
      {hasSound && (
        <Button
          isCompact
          variant="secondary"
          icon="waveform"
          label={t('countEditor.detection.start')}
          disabled={isDetectionActive(status)}
          onPress={() => dispatch(startBeatDetection(owner))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
});
