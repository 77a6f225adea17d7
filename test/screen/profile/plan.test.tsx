import {act, screen} from '@testing-library/react-native';
import moment from 'moment';
import {AppState} from 'react-native';
import {cacheEntitlement} from '../../../src/core/slices/entitlement.slice';
import {NO_SUBSCRIPTION} from '../../../src/domain/plan/entitlement';
import {
  emitAppState,
  pressButton,
  pressByRole,
} from '../../support/interactions';
import {createSubscription} from '../../support/services/billing';
import {openSettings} from './steps';

const TRIAL_BUTTON = 'Start 7-day free trial';
const ANNUAL_STATUS = 'Eightbook Pro, annual';

async function openPaywall(options) {
  const services = await openSettings(options);
  await pressButton(/Eightbook Pro/);
  return services;
}

function cacheExpiredPlan(daysSinceExpiry) {
  return cacheEntitlement({
    ...createSubscription('annual'),
    expiresAt: moment().subtract(daysSinceExpiry, 'days').toISOString(),
  });
}

/** Leaves the next call pending, and returns a function that resolves it. */
function deferResponse(billing, methodName) {
  let resolveResponse;
  const response = new Promise(resolve => {
    resolveResponse = resolve;
  });
  jest.spyOn(billing, methodName).mockReturnValueOnce(response);
  return result => act(async () => resolveResponse(result));
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('Paywall', () => {
  it("states the selected plan's renewal terms", async () => {
    await openPaywall();

    await pressByRole('radio', /Monthly/);

    expect(
      screen.getByText(
        '7 days free, then $4.99 a month. Renews until you cancel.',
      ),
    ).toBeOnTheScreen();
  });

  it('returns to the previous screen after a purchase', async () => {
    await openPaywall();

    await pressButton(TRIAL_BUTTON);

    expect(screen.getByText(ANNUAL_STATUS)).toBeOnTheScreen();
  });

  it('does not navigate when a purchase completes after it closed', async () => {
    const {billing} = await openPaywall();
    const resolvePurchase = deferResponse(billing, 'purchase');
    await pressButton(TRIAL_BUTTON);
    await pressButton('Back');

    await resolvePurchase(createSubscription('annual'));

    expect(screen.getByText(ANNUAL_STATUS)).toBeOnTheScreen();
  });

  it.each([
    ['pending', /waiting for approval/],
    ['refused', /didn't accept the purchase/],
    ['unavailable', /can't be reached/],
  ])(
    'reports the outcome %s and stays on the free tier',
    async (outcome, expectedMessage) => {
      const {billing} = await openPaywall();
      billing.appStore.purchaseOutcome = outcome;

      await pressButton(TRIAL_BUTTON);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: TRIAL_BUTTON})).toBeEnabled();
    },
  );

  it('loads the prices again on retry', async () => {
    const {billing} = await openPaywall({isReachable: false});
    billing.appStore.isReachable = true;

    await pressButton('Try again');

    expect(screen.getByText('$29.99 a year')).toBeOnTheScreen();
  });

  it('switches the plan of a subscriber', async () => {
    await openPaywall({plan: 'monthly'});

    await pressByRole('radio', /Annual/);
    await pressButton('Switch to annual');

    expect(screen.getByText(ANNUAL_STATUS)).toBeOnTheScreen();
  });
});

describe('entitlement', () => {
  it('is checked again on return to the foreground', async () => {
    const {billing} = await openSettings({plan: 'annual'});
    billing.appStore.subscription = NO_SUBSCRIPTION;

    await emitAppState('active');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('is granted when a pending purchase completes while the app is open', async () => {
    const {billing} = await openSettings();
    billing.appStore.subscription = createSubscription('annual');

    await act(async () => billing.emitPurchasesChanged());

    expect(screen.getByText(ANNUAL_STATUS)).toBeOnTheScreen();
  });

  it('is not revoked by a query that started before the purchase', async () => {
    const {billing} = await openPaywall();
    const resolveQuery = deferResponse(billing, 'getEntitlement');
    billing.emitPurchasesChanged();
    await pressButton(TRIAL_BUTTON);

    await resolveQuery(NO_SUBSCRIPTION);

    expect(screen.getByText(ANNUAL_STATUS)).toBeOnTheScreen();
  });

  it.each([
    [2, ANNUAL_STATUS],
    [4, 'Free plan'],
  ])(
    'offline, %d days after expiresAt, is "%s"',
    async (daysSinceExpiry, expectedStatus) => {
      await openSettings({
        actions: [cacheExpiredPlan(daysSinceExpiry)],
        isReachable: false,
      });

      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    },
  );

  it('warns when a renewal cannot be confirmed', async () => {
    await openSettings({actions: [cacheExpiredPlan(2)], isReachable: false});

    await emitAppState('active');

    expect(await screen.findByText(/Go online to keep Pro/)).toBeOnTheScreen();
  });
});
