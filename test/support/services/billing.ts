import {
  NO_SUBSCRIPTION,
  type PlanId,
  type Subscription,
} from '../../../src/domain/plan/entitlement';
import {DAY_MS} from '../../../src/domain/timeUnits';
import type {
  BillingService,
  Product,
  PurchaseFailure,
} from '../../../src/services/billing';
import {APP_STORE_URLS} from '../../../src/services/phone/billing/appStore';

const PERIOD_DAYS = {monthly: 30, annual: 365};
const PRODUCTS: Product[] = [
  {planId: 'annual', displayPrice: '$29.99', trial: {count: 7, unit: 'day'}},
  {planId: 'monthly', displayPrice: '$4.99', trial: {count: 7, unit: 'day'}},
];

/** The simulated app store. Callers change these fields to steer it. */
export interface LocalAppStore {
  subscription: Subscription;
  readonly isReachable: boolean;
  readonly purchaseOutcome: 'accepted' | PurchaseFailure;
}

interface LocalBilling extends BillingService {
  appStore: LocalAppStore;
  emitPurchasesChanged(): void;
}

export function createSubscription(plan: PlanId | 'none'): Subscription {
  return plan === 'none'
    ? NO_SUBSCRIPTION
    : {
        isPro: true,
        plan,
        expiresAt: new Date(
          Date.now() + PERIOD_DAYS[plan] * DAY_MS,
        ).toISOString(),
      };
}

export function createLocalBilling(
  appStore: LocalAppStore = {
    subscription: NO_SUBSCRIPTION,
    isReachable: true,
    purchaseOutcome: 'accepted',
  },
): LocalBilling {
  const listeners = new Set<() => void>();
  const readSubscription = async (): Promise<Subscription | 'unavailable'> =>
    appStore.isReachable ? appStore.subscription : 'unavailable';

  return {
    appStore,
    getProducts: async () => (appStore.isReachable ? PRODUCTS : 'unavailable'),
    async purchase(planId) {
      if (!appStore.isReachable) {
        return 'unavailable';
      }
      if (appStore.purchaseOutcome !== 'accepted') {
        return appStore.purchaseOutcome;
      }
      appStore.subscription = createSubscription(planId);
      return appStore.subscription;
    },
    restore: readSubscription,
    getEntitlement: readSubscription,
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPurchasesChanged: () => listeners.forEach(listener => listener()),
    storeUrls: APP_STORE_URLS,
  };
}
