import sum from 'lodash/sum';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, EmptyState, ListRow} from '../../components';
import {formatDate} from '../../domain/formatDate';
import {formatDuration} from '../../domain/formatDuration';
import {
  hasHeartRate,
  type PracticeWithHeartRate,
} from '../../domain/progress/healthReadings';
import {
  listHeartRateZones,
  sumMinutesByZone,
} from '../../domain/progress/heartRateZones';
import type {PracticeSession} from '../../domain/progress/practice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePalette} from '../../hooks/usePalette';
import {useAppSelector} from '../../hooks/useStore';
import {CardList} from './CardList';
import {formatMinutes} from './formatMinutes';
import {MaxHeartRateCard} from './MaxHeartRateCard';
import {StackedBar} from './StackedBar';
import {getZoneColor, ZoneLegend} from './ZoneLegend';

function PracticeZonesCard({
  practice,
}: {
  practice: PracticeWithHeartRate;
}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const zones = listHeartRateZones(
    useAppSelector(state => state.settings.maxHeartRate),
  );
  const {avgHr, minutesByHeartRateBand} = practice.health;
  const minutesByZone = sumMinutesByZone(minutesByHeartRateBand, zones);
  const zoneTotals = zones
    .map((zone, index) => ({zone, minutes: minutesByZone[index]}))
    .filter(({minutes}) => minutes > 0);

  return (
    <Card testID="practice-zones">
      <ListRow
        title={practice.refName}
        subtitle={t('progress.insights.practiceDetails', {
          date: formatDate(practice.localDate),
          duration: formatDuration(practice.durationMs),
          bpm: avgHr,
        })}
      />
      <StackedBar
        segments={zoneTotals.map(({zone, minutes}) => ({
          fraction: minutes / sum(minutesByZone),
          color: getZoneColor(zone, palette),
        }))}
      />
      <ZoneLegend
        entries={zoneTotals.map(({zone, minutes}) => ({
          zone,
          value: formatMinutes(Math.round(minutes), t),
        }))}
      />
    </Card>
  );
}

export function ZoneList({
  practices,
}: {
  practices: PracticeSession[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const measuredPractices = useMemo(
    () => practices.filter(hasHeartRate),
    [practices],
  );
  return (
    <CardList
      data={measuredPractices}
      keyExtractor={({id}) => id}
      renderItem={({item}) => <PracticeZonesCard practice={item} />}
      // The header's form sheet is a React child of this list, which sees its taps first.
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={MaxHeartRateCard}
      ListEmptyComponent={
        <EmptyState
          icon="watch"
          title={t('progress.insights.noHeartRate.title')}
          message={t('progress.insights.noHeartRate.message')}>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </EmptyState>
      }
    />
  );
}
