import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Banner, Button, ScreenFrame, Spinner} from '../../components';
import type {BillingOutcome} from '../../core/plan/billingThunks';
import {selectActivePlan} from '../../core/slices/entitlement.slice';
import {FREE_LIMITS} from '../../domain/plan/access';
import type {PlanId} from '../../domain/plan/entitlement';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBilling} from '../../hooks/useBilling';
import {useIsLargeTextLayout} from '../../hooks/useIsLargeTextLayout';
import {useAppSelector} from '../../hooks/useStore';
import type {Product} from '../../services/billing';
import type {ScreenProps} from '../../utils/routes';
import {SPACING} from '../../utils/sizes';
import {BenefitList} from './BenefitList';
import {LegalNotice} from './LegalNotice';
import {PlanOption} from './PlanOption';
import {formatTrialLength} from './productLabels';
import {PurchaseButton} from './PurchaseButton';
import {useProducts} from './useProducts';

export function PaywallScreen({route}: ScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {activeRequest, requestPurchase, requestRestore, openStorePage} =
    useBilling();
  const isLargeTextLayout = useIsLargeTextLayout();
  const activePlan = useAppSelector(selectActivePlan);
  const isSubscribed = activePlan !== 'none';
  const {status, products, loadProducts} = useProducts(isSubscribed);
  const [chosenPlan, setChosenPlan] = useState<PlanId>();

  const selectedProduct: Product | undefined =
    products.find(({planId}) => planId === (chosenPlan ?? activePlan)) ??
    products[0];
  const canPurchase =
    selectedProduct !== undefined && selectedProduct.planId !== activePlan;
  const isBusy = activeRequest !== null;
  const headline = isSubscribed
    ? 'subscribed'
    : (route.params?.reason ?? 'general');

  function closeIfSubscribed(outcome: BillingOutcome): void {
    // The dancer may have left this screen while the request was pending.
    if (outcome === 'subscribed' && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const actions = (
    <>
      {canPurchase && (
        <PurchaseButton
          product={selectedProduct}
          isSwitch={isSubscribed}
          isBusy={activeRequest === 'purchase'}
          disabled={isBusy}
          onPress={() =>
            requestPurchase(selectedProduct.planId).then(closeIfSubscribed)
          }
        />
      )}
      {isSubscribed && !canPurchase && (
        <Button
          label={t('paywall.manage')}
          icon="open-in-new"
          onPress={() => openStorePage('subscriptions')}
        />
      )}
      {!isSubscribed && (
        <Button
          label={t('paywall.restore')}
          variant="plain"
          isCompact
          isBusy={activeRequest === 'restore'}
          disabled={isBusy}
          onPress={() => requestRestore().then(closeIfSubscribed)}
        />
      )}
    </>
  );

  return (
    <ScreenFrame
      title={t('paywall.title')}
      onBack={navigation.goBack}
      // With large text, pinned actions would cover most of the screen.
      footer={!isLargeTextLayout && actions}>
      <AppText role="heading" variant="title" align="center">
        {t(`paywall.headline.${headline}`, FREE_LIMITS)}
      </AppText>
      <BenefitList />
      {status === 'loading' && <Spinner />}
      {status === 'unavailable' && (
        <Banner type="warning" message={t('paywall.outcome.unavailable')}>
          <Button
            label={t('common.retry')}
            variant="secondary"
            isCompact
            onPress={loadProducts}
          />
        </Banner>
      )}
      {status === 'ready' && (
        <View
          role="radiogroup"
          aria-label={t('paywall.choosePlan')}
          style={styles.plans}>
          {products.map(product => (
            <PlanOption
              key={product.planId}
              product={product}
              note={
                product.planId === activePlan
                  ? t('paywall.currentPlan')
                  : formatTrialLength(product, t)
              }
              isSelected={product === selectedProduct}
              disabled={isBusy}
              onSelect={() => setChosenPlan(product.planId)}
            />
          ))}
        </View>
      )}
      {isLargeTextLayout && actions}
      <LegalNotice onOpenTerms={() => openStorePage('terms')} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({plans: {gap: SPACING.sm}});
