import type {TFunction} from 'i18next';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, FormSheet, FormTextField, Icon, ListRow} from '../../components';
import {updateSettings} from '../../core/slices/settings.slice';
import {
  listHeartRateZones,
  MAX_HEART_RATE_RANGE,
  maxHeartRateSchema,
  type HeartRateZone,
} from '../../domain/progress/heartRateZones';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';
import {ZoneLegend} from './ZoneLegend';

function formatZoneRange(
  {minBpm}: HeartRateZone,
  nextZone: HeartRateZone | undefined,
  t: TFunction,
): string {
  if (!nextZone) {
    return t('progress.insights.zones.above', {bpm: minBpm});
  }
  return minBpm === 0
    ? t('progress.insights.zones.below', {bpm: nextZone.minBpm})
    : t('progress.insights.zones.between', {
        minBpm,
        maxBpm: nextZone.minBpm - 1,
      });
}

export function MaxHeartRateCard(): ReactElement {
  const {t} = useTranslation();
  const commitAction = useCommitAction();
  const maxHeartRate = useAppSelector(state => state.settings.maxHeartRate);
  const [isEditing, setIsEditing] = useState(false);
  const zones = listHeartRateZones(maxHeartRate);

  return (
    <Card style={styles.card}>
      <ListRow
        icon="heart-pulse"
        title={t('progress.insights.maximum.title')}
        subtitle={t('common.bpmValue', {bpm: maxHeartRate})}
        trailing={<Icon name="pencil-outline" tone="accent" />}
        onPress={() => setIsEditing(true)}
      />
      <ZoneLegend
        entries={zones.map((zone, index) => ({
          zone,
          value: formatZoneRange(zone, zones[index + 1], t),
        }))}
      />
      {isEditing && (
        <FormSheet
          title={t('progress.insights.maximum.title')}
          submitLabel={t('common.save')}
          initialValues={{bpm: String(maxHeartRate)}}
          validate={({bpm}) =>
            maxHeartRateSchema.isValidSync(bpm)
              ? {}
              : {
                  bpm: t(
                    'progress.insights.maximum.error',
                    MAX_HEART_RATE_RANGE,
                  ),
                }
          }
          onSubmit={({bpm}) =>
            commitAction(
              updateSettings({maxHeartRate: maxHeartRateSchema.cast(bpm)}),
            )
          }
          onFinished={() => setIsEditing(false)}>
          <FormTextField
            selectTextOnFocus
            name="bpm"
            inputMode="numeric"
            label={t('progress.insights.maximum.label')}
            hint={t('progress.insights.maximum.hint')}
          />
        </FormSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {marginBottom: SPACING.md}});
