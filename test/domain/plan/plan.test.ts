import {
  getRemainingQuota,
  resolveThemeId,
} from '../../../src/domain/plan/access';
import {
  isPlanActive,
  NO_SUBSCRIPTION,
} from '../../../src/domain/plan/entitlement';

const entitlement = {
  isPro: true,
  plan: 'monthly',
  expiresAt: '2027-03-01T12:00:00Z',
};

test('a plan is active until three days after expiresAt', () => {
  expect(isPlanActive(entitlement, Date.parse('2027-03-04T12:00:00Z'))).toBe(
    true,
  );
});

test('a plan lapses after the three days of grace', () => {
  expect(
    isPlanActive(entitlement, Date.parse('2027-03-04T12:00:00.001Z')),
  ).toBe(false);
});

test('a fresh install has no active plan', () => {
  expect(isPlanActive(NO_SUBSCRIPTION, 0)).toBe(false);
});

test.each([
  ['moves', 24, false, 1],
  ['moves', 25, false, 0],
  ['moves', 40, false, 0],
  ['routines', 2, false, 1],
  ['routines', 3, false, 0],
  ['routines', 50, true, Infinity],
])(
  'quota for %s at %d with isPro=%s is %d',
  (item, itemCount, isPro, expected) => {
    expect(getRemainingQuota(item, itemCount, isPro)).toBe(expected);
  },
);

test.each([
  ['milonga', false, 'daylight'],
  ['milonga', true, 'milonga'],
  ['blackBox', false, 'blackBox'],
])('theme %s with isPro=%s resolves to %s', (themeId, isPro, expected) => {
  expect(resolveThemeId(themeId, isPro)).toBe(expected);
});
