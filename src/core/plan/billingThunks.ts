import type {PlanId, Subscription} from '../../domain/plan/entitlement';
import type {BillingService, PurchaseFailure} from '../../services/billing';
import {cacheEntitlement} from '../slices/entitlement.slice';
import type {AppThunk} from '../store';

export type BillingOutcome = 'subscribed' | 'none' | PurchaseFailure;
type BillingThunk = AppThunk<Promise<BillingOutcome>>;

/** Caches a successful answer. A failure leaves the cached entitlement as is. */
function callBilling(
  sendRequest: (
    billing: BillingService,
  ) => Promise<Subscription | PurchaseFailure>,
): BillingThunk {
  return async (dispatch, getState, {services}) => {
    const initialEntitlement = getState().entitlement;
    const result = await sendRequest(services.billing);
    if (typeof result === 'string') {
      return result;
    }
    // Closing the store's sheet starts a query that may predate the purchase.
    const {entitlement} = getState();
    const isConfirmedDuringQuery =
      entitlement !== initialEntitlement && entitlement.isPro;
    if (isConfirmedDuringQuery && !result.isPro) {
      return 'subscribed';
    }
    dispatch(
      cacheEntitlement({...result, lastCheckedAt: new Date().toISOString()}),
    );
    return result.isPro ? 'subscribed' : 'none';
  };
}

export function purchasePlan(planId: PlanId): BillingThunk {
  return callBilling(billing => billing.purchase(planId));
}

export function restorePurchases(): BillingThunk {
  return callBilling(billing => billing.restore());
}

export function refreshEntitlement(): BillingThunk {
  return callBilling(billing => billing.getEntitlement());
}
