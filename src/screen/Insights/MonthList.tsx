import type {TFunction} from 'i18next';
import moment from 'moment';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, EmptyState} from '../../components';
import type {PracticeSession} from '../../domain/progress/practice';
import {
  computeMonthTotals,
  type MonthTotal,
  type Total,
} from '../../domain/progress/totals';
import {usePalette} from '../../hooks/usePalette';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';
import {CardList} from './CardList';
import {formatMinutes} from './formatMinutes';
import {StackedBar} from './StackedBar';

function formatTotal({minutes, calories}: Total, t: TFunction): string {
  const duration = formatMinutes(minutes, t);
  return calories === undefined
    ? duration
    : t('progress.insights.totalWithCalories', {duration, calories});
}

function MonthCard({monthTotal}: {monthTotal: MonthTotal}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const routinesById = useAppSelector(state => state.routines);
  return (
    <Card testID="month-total">
      <View>
        <AppText role="heading" variant="heading">
          {moment.utc(monthTotal.month).format('MMMM YYYY')}
        </AppText>
        <AppText variant="label" tone="accent">
          {formatTotal(monthTotal, t)}
        </AppText>
      </View>
      {monthTotal.routineTotals.map(({routine, ...total}) => (
        <View key={routine?.id ?? 'other'} style={styles.routine}>
          <View style={styles.labels}>
            <AppText variant="label" style={styles.name}>
              {routine
                ? (routinesById[routine.id] ?? routine).name
                : t('progress.insights.movesAndSets')}
            </AppText>
            <AppText variant="caption" tone="textMuted">
              {formatTotal(total, t)}
            </AppText>
          </View>
          <StackedBar
            segments={[
              {
                fraction: total.minutes / Math.max(1, monthTotal.minutes),
                color: routine ? palette.accent : palette.outline,
              },
            ]}
          />
        </View>
      ))}
    </Card>
  );
}

export function MonthList({
  practices,
}: {
  practices: PracticeSession[];
}): ReactElement {
  const {t} = useTranslation();
  const monthTotals = useMemo(() => computeMonthTotals(practices), [practices]);
  return (
    <CardList
      data={monthTotals}
      keyExtractor={({month}) => month}
      renderItem={({item}) => <MonthCard monthTotal={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-month-outline"
          title={t('progress.insights.noPractice')}
          message={t('progress.recent.empty')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  routine: {gap: SPACING.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: {maxWidth: '100%'},
});
