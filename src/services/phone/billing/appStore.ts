import noop from 'lodash/noop';
import type {
  AppStoreFailure,
  AppStoreModule,
  AppStoreProduct,
  AppStoreTransaction,
} from '../../../../modules/store-billing';
import {
  PLAN_IDS,
  type PlanId,
  type Subscription,
} from '../../../domain/plan/entitlement';
import {
  parseTrialPeriod,
  PRODUCT_IDS,
  resolveSubscription,
} from '../../../domain/plan/products';
import type {Product, PurchaseFailure} from '../../billing';
import type {StoreClient} from './createBillingService';

export const APP_STORE_URLS = {
  subscriptions: 'https://apps.apple.com/account/subscriptions',
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const FAILURES_BY_STATUS: Record<AppStoreFailure, PurchaseFailure> = {
  userCancelled: 'cancelled',
  pending: 'pending',
  unverified: 'refused',
  failed: 'refused',
  productNotFound: 'unavailable',
  networkError: 'unavailable',
  systemError: 'unavailable',
};

function convertProduct(
  planId: PlanId,
  {displayPrice, introductoryOffer: offer}: AppStoreProduct,
): Product {
  const hasTrial = offer?.isEligible && offer.isFreeTrial;
  return {
    planId,
    displayPrice,
    trial: hasTrial ? parseTrialPeriod(offer.period) : undefined,
  };
}

export function createAppStoreClient(storeKit: AppStoreModule): StoreClient {
  function acceptTransactions(
    transactions: AppStoreTransaction[],
  ): Subscription {
    // After a failure the transactions stay unfinished until the next query.
    storeKit.finishTransactions().catch(noop);
    return resolveSubscription(
      transactions.filter(transaction => !transaction.isUpgraded),
      Date.now(),
    );
  }

  async function getSubscription(): Promise<Subscription> {
    return acceptTransactions(await storeKit.getEntitlements());
  }

  return {
    getSubscription,

    async getProducts() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return PLAN_IDS.flatMap(planId =>
        products
          .filter(product => product.productId === PRODUCT_IDS[planId])
          .map(product => convertProduct(planId, product)),
      );
    },

    async purchasePlan(planId) {
      const result = await storeKit.purchaseProduct(PRODUCT_IDS[planId]);
      if (result.status !== 'verified') {
        return FAILURES_BY_STATUS[result.status];
      }
      // An expired transaction is valid only if it is a current entitlement.
      const {expiresAtMs = 0} = result.transaction;
      return expiresAtMs > Date.now()
        ? acceptTransactions([result.transaction])
        : getSubscription();
    },

    syncPurchases: () => storeKit.syncTransactions(),

    subscribeToPurchases(listener) {
      const registration = storeKit.addListener('onPurchasesChanged', listener);
      return () => registration.remove();
    },

    storeUrls: APP_STORE_URLS,
  };
}
