import size from 'lodash/size';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Icon, ListRow} from '../../components';
import {selectActivePlan} from '../../core/slices/entitlement.slice';
import {FREE_LIMITS} from '../../domain/plan/access';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBilling} from '../../hooks/useBilling';
import {useAppSelector} from '../../hooks/useStore';
import {LinkRow} from './rows';

export function PlanCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {activeRequest, requestRestore, openStorePage} = useBilling();
  const activePlan = useAppSelector(selectActivePlan);
  const moveCount = useAppSelector(state => size(state.moves));
  const routineCount = useAppSelector(state => size(state.routines));
  const planName = t(`settings.plan.names.${activePlan}`);
  const isRestoring = activeRequest === 'restore';
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <Card title={t('settings.plan.title')}>
      {activePlan === 'none' ? (
        <>
          <ListRow
            icon="star-outline"
            title={planName}
            subtitle={t('settings.plan.usage', {
              ...FREE_LIMITS,
              moveCount,
              routineCount,
            })}
          />
          <Button label={t('settings.plan.upgrade')} onPress={openPaywall} />
        </>
      ) : (
        <LinkRow
          icon="star"
          title={planName}
          subtitle={t('settings.plan.change')}
          onPress={openPaywall}
        />
      )}
      <ListRow
        icon="restore"
        title={t('paywall.restore')}
        subtitle={t(
          isRestoring ? 'settings.plan.restoring' : 'settings.plan.restoreHint',
        )}
        aria-busy={isRestoring}
        disabled={isRestoring}
        onPress={requestRestore}
      />
      {/* Also on the free tier, where a failed payment may have suspended the plan. */}
      <ListRow
        icon="credit-card-outline"
        title={t('paywall.manage')}
        subtitle={t('settings.plan.manageHint')}
        trailing={<Icon name="open-in-new" size={20} tone="textMuted" />}
        onPress={() => openStorePage('subscriptions')}
      />
    </Card>
  );
}
