import type {PlanId, Subscription} from '../domain/plan/entitlement';

export interface Product {
  planId: PlanId;
  /** Formatted by the store, in the dancer's currency. */
  displayPrice: string;
  /** Absent when the dancer is not eligible for the trial. */
  trialDays?: number;
}

export type PurchaseFailure =
  'cancelled' | 'pending' | 'refused' | 'unavailable';

export interface BillingService {
  getProducts(): Promise<Product[] | 'unavailable'>;
  purchase(planId: PlanId): Promise<Subscription | PurchaseFailure>;
  restore(): Promise<Subscription | 'unavailable'>;
  getEntitlement(): Promise<Subscription | 'unavailable'>;
}
