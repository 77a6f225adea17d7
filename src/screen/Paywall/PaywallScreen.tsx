import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Card,
  ListRow,
  ScreenFrame,
  Spinner,
} from '../../components';
import {
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from '../../core/plan/billingThunks';
import {FREE_LIMITS} from '../../domain/plan/access';
import type {PlanId} from '../../domain/plan/entitlement';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useStore';
import type {Product} from '../../services/billing';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../../utils/routes';
import {showToast} from '../../utils/toast';
import {PAYWALL_BENEFITS} from './paywallBenefits';
import {PlanOption} from './PlanOption';
import {StyleSheet} from 'react-native';

export function PaywallScreen({route}: ScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation();
  const {billing} = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<
    Product[] | 'loading' | 'unavailable'
  >('loading');
  const [planId, setPlanId] = useState<PlanId>('annual');
  const [isBusy, setIsBusy] = useState(false);

  const loadProducts = useCallback(() => {
    setProducts('loading');
    billing.getProducts().then(setProducts);
  }, [billing]);
  useEffect(loadProducts, [loadProducts]);

  async function reportOutcome(
    request: Promise<BillingOutcome>,
  ): Promise<void> {
    setIsBusy(true);
    const outcome = await request;
    setIsBusy(false);
    if (outcome === 'subscribed') {
      showToast('success', t('paywall.outcome.subscribed'));
      navigation.goBack();
    } else if (outcome !== 'cancelled') {
      showToast('info', t(`paywall.outcome.${outcome}`));
    }
  }

  const plans = Array.isArray(products) ? products : [];
  const selectedPlan = plans.find(product => product.planId === planId);

  return (
    <ScreenFrame
      title={t('paywall.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label={
              selectedPlan?.trialDays
                ? t('paywall.startTrial', {days: selectedPlan.trialDays})
                : t('paywall.subscribe')
            }
            disabled={!selectedPlan}
            isBusy={isBusy}
            onPress={() => reportOutcome(dispatch(purchasePlan(planId)))}
          />
          <Button
            label={t('paywall.restore')}
            variant="plain"
            isCompact
            disabled={isBusy}
            onPress={() => reportOutcome(dispatch(restorePurchases()))}
          />
        </>
      }>
      <AppText variant="title" align="center">
        {t(
          `paywall.headline.${route.params?.reason ?? 'general'}`,
          FREE_LIMITS,
        )}
      </AppText>
      <Card style={styles.benefits}>
        {PAYWALL_BENEFITS.map(({id, icon}) => (
          <ListRow key={id} icon={icon} title={t(`paywall.benefits.${id}`)} />
        ))}
      </Card>
      {products === 'loading' && <Spinner />}
      {products === 'unavailable' && (
        <Banner type="warning" message={t('paywall.outcome.unavailable')}>
          <Button
            label={t('common.retry')}
            variant="secondary"
            isCompact
            onPress={loadProducts}
          />
        </Banner>
      )}
      {plans.map(product => (
        <PlanOption
          key={product.planId}
          product={product}
          isSelected={product === selectedPlan}
          onSelect={() => setPlanId(product.planId)}
        />
      ))}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({benefits: {gap: 0}});
