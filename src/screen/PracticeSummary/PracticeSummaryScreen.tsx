import round from 'lodash/round';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Card, ScreenFrame} from '../../components';
import {refreshHealthReadings} from '../../core/progress/refreshHealthReadings';
import {formatDate} from '../../domain/formatDate';
import {formatDuration} from '../../domain/formatDuration';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFocusInterval} from '../../hooks/useFocusInterval';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {
  Statistic,
  StatisticRow,
  StreakCard,
  usePractices,
  useToday,
} from '../../widgets/PracticeStats';

/** A watch often syncs while the summary is still open. */
const HEALTH_POLL_INTERVAL_MS = 10_000;

export function PracticeSummaryScreen({
  route,
}: ScreenProps<'PracticeSummary'>): ReactElement {
  const {practiceId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const practices = usePractices();
  const today = useToday();
  const practice = useAppSelector(state => state.practices[practiceId]);
  const {avgHr, calories} = practice.health ?? {};

  const refreshReadings = useCallback(
    () => dispatch(refreshHealthReadings(practiceId)),
    [dispatch, practiceId],
  );
  useFocusInterval(refreshReadings, HEALTH_POLL_INTERVAL_MS);

  return (
    <ScreenFrame
      title={t('practiceLog.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <Card>
        <View>
          <AppText role="heading" variant="title">
            {practice.refName}
          </AppText>
          <AppText tone="textMuted">
            {t(`practiceLog.subtitle.${practice.refType}`, {
              date: formatDate(practice.localDate),
            })}
          </AppText>
        </View>
        <StatisticRow>
          <Statistic
            icon="timer-outline"
            label={t('practiceLog.duration')}
            value={formatDuration(practice.durationMs)}
          />
          <Statistic
            icon="speedometer"
            label={t('practiceLog.speed')}
            value={t('studio.rate', {rate: round(practice.speed, 2)})}
          />
          {avgHr !== undefined && (
            <Statistic
              icon="heart-pulse"
              label={t('practiceLog.heartRate')}
              value={avgHr}
              unit={t('practiceLog.heartRateUnit')}
            />
          )}
          {calories !== undefined && (
            <Statistic
              icon="lightning-bolt"
              label={t('practiceLog.calories')}
              value={calories}
              unit={t('practiceLog.caloriesUnit')}
            />
          )}
        </StatisticRow>
      </Card>
      <StreakCard practices={practices} today={today} />
    </ScreenFrame>
  );
}
