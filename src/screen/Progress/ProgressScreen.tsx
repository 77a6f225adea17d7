import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../components';
import {StreakCard, usePractices, useToday} from '../../widgets/PracticeStats';
import {AchievementGrid} from './AchievementGrid';
import {InsightsCard} from './InsightsCard';
import {RecentPractices} from './RecentPractices';
import {TrophyCabinet} from './TrophyCabinet';
import {WeekChart} from './WeekChart';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation();
  const practices = usePractices();
  const today = useToday();
  return (
    <ScreenFrame title={t('common.tabs.ProgressTab')}>
      <StreakCard practices={practices} today={today} />
      <WeekChart practices={practices} todayDate={today.localDate} />
      <InsightsCard />
      <AchievementGrid />
      <TrophyCabinet />
      <RecentPractices practices={practices} />
    </ScreenFrame>
  );
}
