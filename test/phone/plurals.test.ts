jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
  throw new TypeError('Hermes has no Intl.PluralRules');
});
const {i18n} = require('../../src/utils/i18n');

test.each([
  [0, 'No moves yet'],
  [1, '1 move'],
  [2, '2 moves'],
])('without Intl.PluralRules, a count of %d reads "%s"', (count, expected) => {
  expect(i18n.t('routines.moveCount', {count})).toBe(expected);
});
