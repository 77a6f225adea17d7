import type {PlanId, Subscription} from '../domain/plan/entitlement';
import type {TrialPeriod} from '../domain/plan/products';

export interface Product {
  planId: PlanId;
  /** Formatted by the store, in the dancer's currency. */
  displayPrice: string;
  /** Absent when the dancer is not eligible for the trial. */
  trial?: TrialPeriod;
}

export type PurchaseFailure =
  'cancelled' | 'pending' | 'refused' | 'unavailable';

/** No method rejects. A store that cannot answer gives `unavailable`. */
export interface BillingService {
  getProducts(): Promise<Product[] | 'unavailable'>;
  /** Replaces the current plan, if there is one. */
  purchase(planId: PlanId): Promise<Subscription | PurchaseFailure>;
  /** May prompt for sign-in, which the dancer can cancel. */
  restore(): Promise<Subscription | 'cancelled' | 'unavailable'>;
  getEntitlement(): Promise<Subscription | 'unavailable'>;
  /** Reports changes made outside `purchase`. Returns an unsubscribe function. */
  subscribeToPurchases(listener: () => void): () => void;
  /** The store's own pages. */
  storeUrls: {subscriptions: string; terms: string};
}
