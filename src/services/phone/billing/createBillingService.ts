import type {PlanId, Subscription} from '../../../domain/plan/entitlement';
import type {BillingService, Product, PurchaseFailure} from '../../billing';
import type {NetworkService} from '../../network';

/** One store's billing. Unlike those of `BillingService`, its methods may reject. */
export interface StoreClient extends Pick<
  BillingService,
  'subscribeToPurchases' | 'storeUrls'
> {
  getProducts(): Promise<Product[]>;
  /** Also finishes or acknowledges every completed purchase. */
  getSubscription(): Promise<Subscription>;
  purchasePlan(planId: PlanId): Promise<Subscription | PurchaseFailure>;
  /** Updates the device's purchase cache. Resolves to false when cancelled. */
  syncPurchases(): Promise<boolean>;
}

export function createBillingService(
  client: StoreClient,
  network: NetworkService,
): BillingService {
  // Offline, both stores answer from a device cache that may be stale.
  async function callStore<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result | 'unavailable'> {
    try {
      return (await network.isOnline()) ? await sendRequest() : 'unavailable';
    } catch {
      return 'unavailable';
    }
  }

  async function requireProducts(): Promise<Product[]> {
    const products = await client.getProducts();
    if (products.length === 0) {
      throw new Error('The store returned no product for PRODUCT_IDS');
    }
    return products;
  }

  async function querySubscription(): Promise<Subscription> {
    const subscription = await client.getSubscription();
    if (!subscription.isPro) {
      // An empty cache may only lack a renewal, unless the store is reachable.
      await requireProducts();
    }
    return subscription;
  }

  async function restoreSubscription(): Promise<Subscription | 'cancelled'> {
    const subscription = await client.getSubscription();
    if (subscription.isPro) {
      return subscription;
    }
    return (await client.syncPurchases()) ? querySubscription() : 'cancelled';
  }

  return {
    getProducts: () => callStore(requireProducts),
    purchase: planId => callStore(() => client.purchasePlan(planId)),
    restore: () => callStore(restoreSubscription),
    getEntitlement: () => callStore(querySubscription),
    subscribeToPurchases: client.subscribeToPurchases,
    storeUrls: client.storeUrls,
  };
}
