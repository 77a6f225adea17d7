import fc from 'fast-check';
import {formatTime, parseTime} from '../../src/domain/parseTime';

test.each([
  ['90', 90_000],
  ['1,5 s', 1500],
  ['.5', 500],
  [' 1 : 30 ', 90_000],
  [':45', 45_000],
  ['0:08.667', 8667],
  ['１：３０', 90_000],
  ['1:00:05', 3_605_000],
])('parses "%s"', (text, expectedMs) => {
  expect(parseTime(text)).toBe(expectedMs);
});

test.each(['', 'soon', '-3', '1:75', '1:3', '1.2.3', '1 30'])(
  'rejects "%s"',
  text => {
    expect(parseTime(text)).toBeNull();
  },
);

test('parsing inverts formatting', () => {
  fc.assert(
    fc.property(fc.nat(7_200_000), timeMs => {
      expect(parseTime(formatTime(timeMs))).toBe(timeMs);
    }),
    {seed: 8},
  );
});
