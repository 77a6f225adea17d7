import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card} from '../../components';
import type {LocalDay} from '../../domain/progress/calendar';
import type {PracticeSession} from '../../domain/progress/practice';
import {
  getBestStreakDayCount,
  getCurrentStreak,
} from '../../domain/progress/streaks';
import {Statistic, StatisticRow} from './Statistic';

interface StreakCardProps {
  practices: PracticeSession[];
  today: LocalDay;
}

export function StreakCard({practices, today}: StreakCardProps): ReactElement {
  const {t} = useTranslation();
  const {dayCount, includesToday} = useMemo(
    () => getCurrentStreak(practices, today),
    [practices, today],
  );
  const bestDayCount = useMemo(
    () => getBestStreakDayCount(practices),
    [practices],
  );
  const reminder = t(
    dayCount > 0 ? 'progress.streak.keep' : 'progress.streak.start',
  );

  return (
    <Card>
      <StatisticRow>
        <Statistic
          icon="fire"
          label={t('progress.streak.current')}
          value={dayCount}
          unit={t('progress.streak.unit', {count: dayCount})}
        />
        <Statistic
          icon="star"
          label={t('progress.streak.best')}
          value={bestDayCount}
          unit={t('progress.streak.unit', {count: bestDayCount})}
        />
      </StatisticRow>
      <AppText variant="caption" tone={includesToday ? 'success' : 'textMuted'}>
        {includesToday ? t('progress.streak.done') : reminder}
      </AppText>
    </Card>
  );
}
