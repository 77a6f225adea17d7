import sumBy from 'lodash/sumBy';
import moment from 'moment';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {AppText, Card} from '../../components';
import type {PracticeSession} from '../../domain/progress/practice';
import {computeWeekTotals, type DayTotal} from '../../domain/progress/totals';
import {usePalette} from '../../hooks/usePalette';
import {RADIUS, SPACING} from '../../utils/sizes';

const BAR_WIDTH = 24;
const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
/** Keeps a week of short practices from filling the chart. */
const MIN_SCALE_MINUTES = 15;
/** Seven labels must fit across 320 points. */
const MAX_LABEL_SCALE = 1.2;

interface DayBarProps extends DayTotal {
  scaleMinutes: number;
  isToday: boolean;
}

function DayBar({
  localDate,
  minutes,
  scaleMinutes,
  isToday,
}: DayBarProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const day = moment.utc(localDate);
  const barHeight = Math.max(
    MIN_BAR_HEIGHT,
    (minutes / scaleMinutes) * MAX_BAR_HEIGHT,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.week.day', {
        day: day.format('dddd'),
        count: minutes,
      })}
      style={styles.day}>
      {minutes > 0 && (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {minutes}
        </AppText>
      )}
      <Svg width={BAR_WIDTH} height={barHeight}>
        <Rect
          width={BAR_WIDTH}
          height={barHeight}
          rx={Math.min(RADIUS.sm, barHeight / 2)}
          fill={minutes > 0 ? palette.accent : palette.divider}
        />
      </Svg>
      <View
        style={[
          styles.dayName,
          isToday && {backgroundColor: palette.accentSoft},
        ]}>
        <AppText
          variant="caption"
          align="center"
          tone={isToday ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {day.format('ddd')}
        </AppText>
      </View>
    </View>
  );
}

interface WeekChartProps {
  practices: PracticeSession[];
  todayDate: string;
}

export function WeekChart({
  practices,
  todayDate,
}: WeekChartProps): ReactElement {
  const {t} = useTranslation();
  const days = useMemo(
    () => computeWeekTotals(practices, todayDate),
    [practices, todayDate],
  );
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map(day => day.minutes),
  );
  return (
    <Card
      title={t('progress.week.title')}
      action={
        <AppText variant="label" tone="accent">
          {t('progress.minutes', {count: sumBy(days, 'minutes')})}
        </AppText>
      }>
      <View style={styles.chart}>
        {days.map(day => (
          <DayBar
            key={day.localDate}
            {...day}
            scaleMinutes={scaleMinutes}
            isToday={day.localDate === todayDate}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {minHeight: 64, flexDirection: 'row', alignItems: 'flex-end'},
  day: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  dayName: {
    width: '100%',
    maxWidth: 44,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
