import {openLibrary} from '../../../src/core/persistence/openLibrary';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from '../../../src/core/plan/billingThunks';
import {cacheEntitlement} from '../../../src/core/slices/entitlement.slice';
import {
  createLocalBilling,
  createSubscription,
} from '../../support/services/billing';
import {createDevice} from '../persistence/device';

const CACHED_ENTITLEMENT = {
  ...createSubscription('monthly'),
  lastCheckedAt: '2020-01-01T00:00:00.000Z',
};

let appStore, store;

beforeEach(async () => {
  const billing = createLocalBilling();
  appStore = billing.appStore;
  store = (await openLibrary({...createDevice().services, billing})).store;
  store.dispatch(cacheEntitlement(CACHED_ENTITLEMENT));
});

describe.each([
  ['purchasePlan', purchasePlan('annual')],
  ['restorePurchases', restorePurchases()],
  ['refreshEntitlement', refreshEntitlement()],
])('%s', (_name, thunk) => {
  it('updates lastCheckedAt on success', async () => {
    const startMs = Date.now();

    await store.dispatch(thunk);

    const {lastCheckedAt} = store.getState().entitlement;
    expect(Date.parse(lastCheckedAt)).toBeGreaterThanOrEqual(startMs);
  });

  it('keeps the cached entitlement when the store is unreachable', async () => {
    appStore.isReachable = false;

    await store.dispatch(thunk);

    expect(store.getState().entitlement).toEqual(CACHED_ENTITLEMENT);
  });
});

test.each(['cancelled', 'pending', 'refused'])(
  'a %s purchase changes nothing',
  async outcome => {
    appStore.purchaseOutcome = outcome;

    await store.dispatch(purchasePlan('annual'));

    expect(store.getState().entitlement).toEqual(CACHED_ENTITLEMENT);
  },
);
