import moment from 'moment';
import {DAY_MS} from '../timeUnits';
import {
  NO_SUBSCRIPTION,
  PLAN_IDS,
  type PlanId,
  type Subscription,
} from './entitlement';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  annual: 'app.eightbook.studio.pro.annual',
  monthly: 'app.eightbook.studio.pro.monthly',
};

const LEASE_MS = 30 * DAY_MS;

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month';
}

/** A purchase that the store lists as active. */
export interface ActivePurchase {
  productId: string;
  expiresAtMs?: number;
}

/** `isoDuration` is an ISO 8601 duration, such as `P1W`. */
export function parseTrialPeriod(isoDuration: string): TrialPeriod {
  const unit = /[MY]$/.test(isoDuration) ? 'month' : 'day';
  return {count: moment.duration(isoDuration).as(unit), unit};
}

/**
 * Play reports no expiry, and in an App Store grace period it has passed. In
 * both cases `expiresAt` is a lease, which each successful query renews.
 */
export function resolveSubscription(
  purchases: readonly ActivePurchase[],
  nowMs: number,
): Subscription {
  for (const plan of PLAN_IDS) {
    const purchase = purchases.find(
      ({productId}) => productId === PRODUCT_IDS[plan],
    );
    if (purchase) {
      const {expiresAtMs = 0} = purchase;
      const validUntilMs = expiresAtMs > nowMs ? expiresAtMs : nowMs + LEASE_MS;
      return {
        isPro: true,
        plan,
        expiresAt: new Date(validUntilMs).toISOString(),
      };
    }
  }
  return NO_SUBSCRIPTION;
}
