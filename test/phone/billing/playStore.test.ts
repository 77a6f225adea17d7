import {NO_SUBSCRIPTION} from '../../../src/domain/plan/entitlement';
import {PRODUCT_IDS} from '../../../src/domain/plan/products';
import {createBillingService} from '../../../src/services/phone/billing/createBillingService';
import {createPlayStoreClient} from '../../../src/services/phone/billing/playStore';

const productId = PRODUCT_IDS.annual;
const FULL_PRICE = {displayPrice: '£29.99', isFree: false, period: 'P1Y'};
const BASE_PLAN = {productId, offerToken: 'base', phases: [FULL_PRICE]};
const TRIAL_OFFER = {
  productId,
  offerToken: 'trial',
  phases: [{displayPrice: 'Free', isFree: true, period: 'P1M'}, FULL_PRICE],
};
const DISCOUNT_OFFER = {
  productId,
  offerToken: 'discount',
  phases: [{...FULL_PRICE, displayPrice: '£9.99'}, FULL_PRICE],
};
const PURCHASE = {
  productId,
  purchaseToken: 'token',
  isPurchased: true,
  isAcknowledged: false,
};
const PENDING_PURCHASE = {...PURCHASE, isPurchased: false};

let play, network, billing;

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-03-01T00:00:00Z')});
  play = {
    getOffers: jest.fn(async () => [DISCOUNT_OFFER, TRIAL_OFFER, BASE_PLAN]),
    getPurchases: jest.fn(async () => []),
    purchaseOffer: jest.fn(async () => ({
      responseCode: 0,
      purchases: [PURCHASE],
    })),
    acknowledgePurchase: jest.fn(async () => {}),
  };
  network = {isOnline: jest.fn(async () => true)};
  billing = createBillingService(createPlayStoreClient(play), network);
});

test("lists the base plan's price and the trial's length", async () => {
  expect(await billing.getProducts()).toEqual([
    {
      planId: 'annual',
      displayPrice: '£29.99',
      trial: {count: 1, unit: 'month'},
    },
  ]);
});

test('purchases the trial offer when it is listed', async () => {
  await billing.purchase('annual');

  expect(play.purchaseOffer).toHaveBeenCalledWith(productId, 'trial', null);
});

test('purchases the base plan when no trial is listed', async () => {
  play.getOffers.mockResolvedValue([DISCOUNT_OFFER, BASE_PLAN]);

  await billing.purchase('annual');

  expect(play.purchaseOffer).toHaveBeenCalledWith(productId, 'base', null);
});

test('switching plans replaces the old purchase, without a trial', async () => {
  play.getPurchases.mockResolvedValue([
    {...PURCHASE, productId: PRODUCT_IDS.monthly, purchaseToken: 'old'},
  ]);

  await billing.purchase('annual');

  expect(play.purchaseOffer).toHaveBeenCalledWith(productId, 'base', 'old');
});

test('a purchase resolves to a 30-day lease', async () => {
  expect(await billing.purchase('annual')).toEqual({
    isPro: true,
    plan: 'annual',
    expiresAt: '2027-03-31T00:00:00.000Z',
  });
});

test('a query renews the lease', async () => {
  play.getPurchases.mockResolvedValue([PURCHASE]);
  jest.setSystemTime(Date.parse('2027-05-01T00:00:00Z'));

  expect((await billing.getEntitlement()).expiresAt).toBe(
    '2027-05-31T00:00:00.000Z',
  );
});

test("Play's offline cache does not renew the lease", async () => {
  play.getPurchases.mockResolvedValue([PURCHASE]);
  network.isOnline.mockResolvedValue(false);

  expect(await billing.getEntitlement()).toBe('unavailable');
});

test('acknowledges a new purchase', async () => {
  await billing.purchase('annual');

  expect(play.acknowledgePurchase).toHaveBeenCalledWith('token');
});

test('acknowledges a purchase that completed while the app was closed', async () => {
  play.getPurchases.mockResolvedValue([PURCHASE]);

  await billing.getEntitlement();

  expect(play.acknowledgePurchase).toHaveBeenCalledWith('token');
});

test.each([{isAcknowledged: true}, {isPurchased: false}])(
  'does not acknowledge a purchase with %j',
  async overrides => {
    play.getPurchases.mockResolvedValue([{...PURCHASE, ...overrides}]);

    await billing.getEntitlement();

    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  },
);

test('a failed acknowledgement still grants the plan', async () => {
  play.acknowledgePurchase.mockRejectedValue(new Error('responseCode is 2'));

  expect(await billing.purchase('annual')).toMatchObject({isPro: true});
});

test('an unpaid purchase resolves to pending', async () => {
  play.purchaseOffer.mockResolvedValue({
    responseCode: 0,
    purchases: [PENDING_PURCHASE],
  });

  expect(await billing.purchase('annual')).toBe('pending');
});

test('a pending purchase grants nothing', async () => {
  play.getPurchases.mockResolvedValue([PENDING_PURCHASE]);

  expect(await billing.getEntitlement()).toEqual(NO_SUBSCRIPTION);
});

test('a pending purchase blocks a second subscription', async () => {
  play.getPurchases.mockResolvedValue([
    {...PENDING_PURCHASE, productId: PRODUCT_IDS.monthly},
  ]);

  expect(await billing.purchase('annual')).toBe('pending');
  expect(play.purchaseOffer).not.toHaveBeenCalled();
});

test('an already owned plan is restored', async () => {
  play.purchaseOffer.mockResolvedValue({responseCode: 7, purchases: []});
  play.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([PURCHASE]);

  expect(await billing.purchase('annual')).toMatchObject({plan: 'annual'});
});

test.each([
  [1, 'cancelled'],
  [3, 'refused'],
  [-1, 'unavailable'],
  [2, 'unavailable'],
  [12, 'unavailable'],
])('responseCode %d resolves to %s', async (responseCode, expected) => {
  play.purchaseOffer.mockResolvedValue({responseCode, purchases: []});

  expect(await billing.purchase('annual')).toBe(expected);
});

test('a failed query is unavailable', async () => {
  play.getPurchases.mockRejectedValue(new Error('responseCode is -1'));

  expect(await billing.getEntitlement()).toBe('unavailable');
});
