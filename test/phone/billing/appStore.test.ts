import {NO_SUBSCRIPTION} from '../../../src/domain/plan/entitlement';
import {PRODUCT_IDS} from '../../../src/domain/plan/products';
import {createAppStoreClient} from '../../../src/services/phone/billing/appStore';
import {createBillingService} from '../../../src/services/phone/billing/createBillingService';

const EXPIRES_AT = '2028-03-01T00:00:00.000Z';
const TRANSACTION = {
  productId: PRODUCT_IDS.annual,
  isUpgraded: false,
  expiresAtMs: Date.parse(EXPIRES_AT),
};
const EXPIRED_TRANSACTION = {
  ...TRANSACTION,
  expiresAtMs: Date.parse('2027-02-20T00:00:00Z'),
};
const SUBSCRIPTION = {isPro: true, plan: 'annual', expiresAt: EXPIRES_AT};
const TRIAL_OFFER = {isEligible: true, isFreeTrial: true, period: 'P1W'};
const ANNUAL_PRODUCT = {
  productId: PRODUCT_IDS.annual,
  displayPrice: '34,99 €',
  introductoryOffer: TRIAL_OFFER,
};

let storeKit, network, billing;

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-03-01T00:00:00Z')});
  storeKit = {
    getProducts: jest.fn(async () => [
      {productId: PRODUCT_IDS.monthly, displayPrice: '5,99 €'},
      ANNUAL_PRODUCT,
    ]),
    getEntitlements: jest.fn(async () => []),
    purchaseProduct: jest.fn(async () => ({
      status: 'verified',
      transaction: TRANSACTION,
    })),
    finishTransactions: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => true),
  };
  network = {isOnline: jest.fn(async () => true)};
  billing = createBillingService(createAppStoreClient(storeKit), network);
});

test("lists both plans with the store's prices and trial", async () => {
  expect(await billing.getProducts()).toEqual([
    {planId: 'annual', displayPrice: '34,99 €', trial: {count: 7, unit: 'day'}},
    {planId: 'monthly', displayPrice: '5,99 €'},
  ]);
});

test.each([{isEligible: false}, {isFreeTrial: false}])(
  'omits the trial when the offer has %j',
  async overrides => {
    storeKit.getProducts.mockResolvedValue([
      {...ANNUAL_PRODUCT, introductoryOffer: {...TRIAL_OFFER, ...overrides}},
    ]);

    expect(await billing.getProducts()).toEqual([
      {planId: 'annual', displayPrice: '34,99 €'},
    ]);
  },
);

test('a verified purchase resolves to the plan and its expiry', async () => {
  expect(await billing.purchase('annual')).toEqual(SUBSCRIPTION);
});

test.each(['purchase', 'getEntitlement'])(
  '%s finishes transactions',
  async methodName => {
    await billing[methodName]('annual');

    expect(storeKit.finishTransactions).toHaveBeenCalled();
  },
);

test('an expired transaction returned by a purchase grants nothing', async () => {
  storeKit.purchaseProduct.mockResolvedValue({
    status: 'verified',
    transaction: EXPIRED_TRANSACTION,
  });

  expect(await billing.purchase('annual')).toEqual(NO_SUBSCRIPTION);
});

test.each([
  ['userCancelled', 'cancelled'],
  ['pending', 'pending'],
  ['unverified', 'refused'],
  ['failed', 'refused'],
  ['networkError', 'unavailable'],
])('purchase status %s resolves to %s', async (status, expected) => {
  storeKit.purchaseProduct.mockResolvedValue({status});

  expect(await billing.purchase('annual')).toBe(expected);
});

test('an entitlement in its billing grace period gets a lease', async () => {
  storeKit.getEntitlements.mockResolvedValue([EXPIRED_TRANSACTION]);

  expect(await billing.getEntitlement()).toEqual({
    ...SUBSCRIPTION,
    expiresAt: '2027-03-31T00:00:00.000Z',
  });
});

test.each([{isUpgraded: true}, {productId: 'other'}])(
  'ignores an entitlement with %j',
  async overrides => {
    storeKit.getEntitlements.mockResolvedValue([
      {...TRANSACTION, ...overrides},
    ]);

    expect(await billing.getEntitlement()).toEqual(NO_SUBSCRIPTION);
  },
);

test('an empty cache is unavailable while offline', async () => {
  network.isOnline.mockResolvedValue(false);

  expect(await billing.getEntitlement()).toBe('unavailable');
});

test('an empty cache is unavailable on a network that blocks the store', async () => {
  storeKit.getProducts.mockRejectedValue(new Error('networkError'));

  expect(await billing.getEntitlement()).toBe('unavailable');
});

test('restore reads the entitlements again after syncing', async () => {
  storeKit.getEntitlements
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([TRANSACTION]);

  expect(await billing.restore()).toEqual(SUBSCRIPTION);
});

test('restore is cancelled when the sign-in prompt is', async () => {
  storeKit.syncTransactions.mockResolvedValue(false);

  expect(await billing.restore()).toBe('cancelled');
});

test('getEntitlement never prompts for sign-in', async () => {
  await billing.getEntitlement();

  expect(storeKit.syncTransactions).not.toHaveBeenCalled();
});

test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
  '%s resolves to unavailable when the module rejects',
  async methodName => {
    Object.values(storeKit).forEach(method =>
      method.mockRejectedValue(new Error('native failure')),
    );

    expect(await billing[methodName]('annual')).toBe('unavailable');
  },
);
