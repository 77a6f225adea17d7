import fc from 'fast-check';
import moment from 'moment';
import {
  getBestStreakDayCount,
  getCurrentStreak,
} from '../../../src/domain/progress/streaks';
import {buildPractice} from '../../support/records';

const LOS_ANGELES = {utcOffsetMinutes: -480};
const LONDON = {utcOffsetMinutes: 0};
const SYDNEY = {utcOffsetMinutes: 660};

function buildPractices(dates: string[]) {
  return dates.map(localDate => buildPractice({localDate}));
}

test.each([
  ['is 0 with no practice', [], '2027-01-05', 0],
  ['includes today', ['2027-01-04', '2027-01-05'], '2027-01-05', 2],
  [
    "is current before today's practice",
    ['2027-01-04', '2027-01-05'],
    '2027-01-06',
    2,
  ],
  ['ends after a missed day', ['2027-01-04', '2027-01-05'], '2027-01-07', 0],
  [
    'restarts after a missed day',
    ['2027-01-04', '2027-01-06'],
    '2027-01-06',
    1,
  ],
  ['counts a day once', ['2027-01-04', '2027-01-04'], '2027-01-04', 1],
  ['crosses a new year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
  ['ends on a missed leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1],
  [
    'includes a practice dated tomorrow after travel',
    ['2027-01-04', '2027-01-05'],
    '2027-01-04',
    2,
  ],
  [
    'ignores a practice logged with the clock a year ahead',
    ['2028-01-04'],
    '2027-01-04',
    0,
  ],
])('the current streak %s', (_name, dates, localDate, expectedDayCount) => {
  const streak = getCurrentStreak(buildPractices(dates), {localDate});

  expect(streak.dayCount).toBe(expectedDayCount);
});

test('a streak that ended yesterday does not include today', () => {
  const streak = getCurrentStreak(buildPractices(['2027-01-04']), {
    localDate: '2027-01-05',
  });

  expect(streak.includesToday).toBe(false);
});

test.each([
  [[299_999], 0],
  [[300_000], 1],
  [[180_000, 180_000], 0],
])(
  'practices of %j ms on one day make a streak of %d',
  (durations, expectedDayCount) => {
    const practices = durations.map(durationMs => buildPractice({durationMs}));

    expect(getBestStreakDayCount(practices)).toBe(expectedDayCount);
  },
);

describe('two dates after a practice in Los Angeles', () => {
  const departure = buildPractice({localDate: '2027-01-04', ...LOS_ANGELES});
  const localDate = '2027-01-06';

  test('the streak is alive across the date line', () => {
    expect(getCurrentStreak([departure], {localDate, ...SYDNEY}).dayCount).toBe(
      1,
    );
  });

  test('a practice across the date line extends the streak', () => {
    const arrival = buildPractice({localDate, ...SYDNEY});

    expect(getBestStreakDayCount([departure, arrival])).toBe(2);
  });

  test('the streak has ended where no date was skipped', () => {
    expect(getCurrentStreak([departure], {localDate, ...LONDON}).dayCount).toBe(
      0,
    );
  });
});

test('the best streak is the longest run of days, in any input order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(30), {maxLength: 60, size: 'max'}),
      dayOffsets => {
        const dates = dayOffsets.map(offset =>
          moment.utc('2027-03-10').add(offset, 'days').format('YYYY-MM-DD'),
        );
        const calendar = Array.from({length: 31}, (_, offset) =>
          dayOffsets.includes(offset) ? 'x' : ' ',
        );
        const runLengths = calendar
          .join('')
          .split(' ')
          .map(run => run.length);

        expect(getBestStreakDayCount(buildPractices(dates))).toBe(
          Math.max(...runLengths),
        );
      },
    ),
    {seed: 8},
  );
});
