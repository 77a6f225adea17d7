import type {Subscription} from '../../src/domain/plan/entitlement';
import {
  createLocalBilling,
  createSubscription,
} from '../../test/support/services/billing';
import {getConditions, updateConditions} from '../deviceConditions';

export const browserBilling = createLocalBilling({
  get subscription() {
    return createSubscription(getConditions().plan);
  },
  set subscription({plan}: Subscription) {
    updateConditions({plan});
  },
  get isReachable() {
    return !getConditions().isOffline;
  },
  get purchaseOutcome() {
    return getConditions().purchaseOutcome;
  },
});
