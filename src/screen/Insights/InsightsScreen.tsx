import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  ScreenFrame,
  SegmentedControl,
} from '../../components';
import {hasHeartRate} from '../../domain/progress/healthReadings';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useHealthRefresh} from '../../hooks/useHealthRefresh';
import {usePlan} from '../../hooks/usePlan';
import {MAX_CONTENT_WIDTH, SPACING} from '../../utils/sizes';
import {usePractices} from '../../widgets/PracticeStats';
import {MonthList} from './MonthList';
import {ZoneList} from './ZoneList';

export function InsightsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isPro, requirePro} = usePlan();
  useHealthRefresh();
  const practices = usePractices();
  const [segment, setSegment] = useState<'zones' | 'months'>(() =>
    practices.some(hasHeartRate) ? 'zones' : 'months',
  );

  return (
    <ScreenFrame
      layout={isPro ? 'fill' : 'scroll'}
      title={t('progress.insights.title')}
      onBack={navigation.goBack}>
      {isPro ? (
        <View style={styles.column}>
          <View style={styles.segments}>
            <SegmentedControl
              label={t('progress.insights.title')}
              options={[
                {value: 'zones', label: t('progress.insights.zonesTab')},
                {value: 'months', label: t('progress.insights.monthsTab')},
              ]}
              value={segment}
              onChange={value => setSegment(value)}
            />
          </View>
          {segment === 'zones' ? (
            <ZoneList practices={practices} />
          ) : (
            <MonthList practices={practices} />
          )}
        </View>
      ) : (
        <EmptyState
          icon="lock"
          title={t('progress.insights.locked')}
          message={t('progress.insights.description')}>
          <Button
            label={t('progress.insights.unlock')}
            onPress={() => requirePro('insights')}
          />
        </EmptyState>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  segments: {padding: SPACING.lg, paddingBottom: SPACING.sm},
});
