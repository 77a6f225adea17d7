import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from '../core/plan/billingThunks';
import type {PlanId} from '../domain/plan/entitlement';
import type {BillingService} from '../services/billing';
import {useServices} from '../services/ServicesContext';
import {showToast} from '../utils/toast';
import {useAppDispatch} from './useStore';

type BillingRequest = 'purchase' | 'restore';

interface Billing {
  activeRequest: BillingRequest | null;
  requestPurchase(planId: PlanId): Promise<BillingOutcome>;
  requestRestore(): Promise<BillingOutcome>;
  openStorePage(page: keyof BillingService['storeUrls']): Promise<void>;
}

/** The store requests that the dancer starts. Each outcome is shown in a toast. */
export function useBilling(): Billing {
  const {t} = useTranslation();
  const {billing, externalLinks} = useServices();
  const dispatch = useAppDispatch();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(
    null,
  );

  async function reportOutcome(
    request: BillingRequest,
    pendingOutcome: Promise<BillingOutcome>,
  ): Promise<BillingOutcome> {
    setActiveRequest(request);
    const outcome = await pendingOutcome;
    setActiveRequest(null);
    if (outcome !== 'cancelled') {
      showToast(
        outcome === 'subscribed' ? 'success' : 'info',
        t(`paywall.outcome.${outcome}`),
      );
    }
    return outcome;
  }

  return {
    activeRequest,
    requestPurchase: planId =>
      reportOutcome('purchase', dispatch(purchasePlan(planId))),
    requestRestore: () =>
      reportOutcome('restore', dispatch(restorePurchases())),
    openStorePage: page =>
      externalLinks
        .openUrl(billing.storeUrls[page])
        .catch(() => showToast('error', t('paywall.outcome.unavailable'))),
  };
}
