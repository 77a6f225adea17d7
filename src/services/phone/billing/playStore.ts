import noop from 'lodash/noop';
import type {
  PlayOffer,
  PlayPurchase,
  PlayStoreModule,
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
import type {PurchaseFailure} from '../../billing';
import type {StoreClient} from './createBillingService';

const PLAY_STORE_URLS = {
  subscriptions: 'https://play.google.com/store/account/subscriptions',
  terms: 'https://play.google.com/about/play-terms/',
};

/** Values of `BillingClient.BillingResponseCode`. */
const RESPONSE_CODES = {
  ok: 0,
  userCanceled: 1,
  /** A declined payment, or an account that may not make purchases. */
  billingUnavailable: 3,
  itemUnavailable: 4,
  itemAlreadyOwned: 7,
} as const;

/** Ignores discounted offers, whose terms the Paywall does not state. */
function findPlanOffers(
  offers: PlayOffer[],
  planId: PlanId,
): {basePlan?: PlayOffer; trialOffer?: PlayOffer} {
  const planOffers = offers.filter(
    offer => offer.productId === PRODUCT_IDS[planId],
  );
  return {
    basePlan: planOffers.find(({phases}) => phases.length === 1),
    trialOffer: planOffers.find(
      ({phases}) => phases.length === 2 && phases[0].isFree,
    ),
  };
}

export function createPlayStoreClient(play: PlayStoreModule): StoreClient {
  function acceptPurchases(purchases: PlayPurchase[]): Subscription {
    const paidPurchases = purchases.filter(purchase => purchase.isPurchased);
    for (const {isAcknowledged, purchaseToken} of paidPurchases) {
      // Play refunds it after three days otherwise. The next query retries.
      if (!isAcknowledged) {
        play.acknowledgePurchase(purchaseToken).catch(noop);
      }
    }
    return resolveSubscription(paidPurchases, Date.now());
  }

  async function getSubscription(): Promise<Subscription> {
    return acceptPurchases(await play.getPurchases());
  }

  async function purchasePlan(
    planId: PlanId,
  ): Promise<Subscription | PurchaseFailure> {
    const productId = PRODUCT_IDS[planId];
    const ownedPurchases = await play.getPurchases();
    // Buying the other plan as well would bill both once the payment clears.
    if (ownedPurchases.some(purchase => !purchase.isPurchased)) {
      return 'pending';
    }
    const oldPurchase = ownedPurchases.find(
      purchase => purchase.productId !== productId,
    );
    const {basePlan, trialOffer} = findPlanOffers(
      await play.getOffers([productId]),
      planId,
    );
    const offer = oldPurchase ? basePlan : (trialOffer ?? basePlan);
    if (!offer) {
      return 'unavailable';
    }

    const {responseCode, purchases} = await play.purchaseOffer(
      productId,
      offer.offerToken,
      oldPurchase?.purchaseToken ?? null,
    );
    switch (responseCode) {
      case RESPONSE_CODES.ok: {
        const subscription = acceptPurchases(purchases);
        return subscription.isPro ? subscription : 'pending';
      }
      case RESPONSE_CODES.itemAlreadyOwned:
        return getSubscription();
      case RESPONSE_CODES.userCanceled:
        return 'cancelled';
      case RESPONSE_CODES.billingUnavailable:
      case RESPONSE_CODES.itemUnavailable:
        return 'refused';
      default:
        return 'unavailable';
    }
  }

  return {
    getSubscription,
    purchasePlan,

    async getProducts() {
      const offers = await play.getOffers(Object.values(PRODUCT_IDS));
      return PLAN_IDS.flatMap(planId => {
        const {basePlan, trialOffer} = findPlanOffers(offers, planId);
        if (!basePlan) {
          return [];
        }
        return {
          planId,
          displayPrice: basePlan.phases[0].displayPrice,
          trial: trialOffer && parseTrialPeriod(trialOffer.phases[0].period),
        };
      });
    },

    // The Play Store app updates its own cache.
    syncPurchases: async () => true,

    subscribeToPurchases(listener) {
      const registration = play.addListener('onPurchasesChanged', listener);
      return () => registration.remove();
    },

    storeUrls: PLAY_STORE_URLS,
  };
}
