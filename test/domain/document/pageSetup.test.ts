import {
  getDefaultPaper,
  getPageSize,
} from '../../../src/domain/document/pageSetup';

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['ca', 'a4'],
])('the default paper for %s is %s', (locale, expected) => {
  expect(getDefaultPaper(locale)).toBe(expected);
});

test('landscape swaps the sides', () => {
  expect(getPageSize({paper: 'a4', orientation: 'landscape'})).toEqual({
    widthPt: 842,
    heightPt: 595,
  });
});
