import type {BillingService} from '../billing';

export const phoneBilling: BillingService = {
  getProducts: async () => 'unavailable',
  purchase: async () => 'unavailable',
  restore: async () => 'unavailable',
  getEntitlement: async () => 'unavailable',
};
