import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Icon, ListRow, ProBadge} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlan} from '../../hooks/usePlan';

export function InsightsCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isPro, requirePro} = usePlan();

  function openInsights(): void {
    if (requirePro('insights')) {
      navigation.navigate('Insights');
    }
  }

  return (
    <Card>
      <ListRow
        icon="heart-pulse"
        title={t('progress.insights.title')}
        subtitle={t('progress.insights.description')}
        trailing={
          isPro ? <Icon name="chevron-right" tone="textMuted" /> : <ProBadge />
        }
        onPress={openInsights}
      />
    </Card>
  );
}
