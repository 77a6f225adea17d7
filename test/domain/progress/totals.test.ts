import {
  computeMonthTotals,
  computeWeekTotals,
} from '../../../src/domain/progress/totals';
import {buildPractice} from '../../support/records';

test.each(['2027-01-04', '2027-01-10'])(
  'the week of %s runs from Monday to Sunday',
  todayDate => {
    const practices = [
      '2027-01-03',
      '2027-01-04',
      '2027-01-10',
      '2027-01-11',
    ].map(localDate => buildPractice({localDate}));

    const days = computeWeekTotals(practices, todayDate);

    expect(days.map(day => day.minutes)).toEqual([10, 0, 0, 0, 0, 0, 10]);
  },
);

test.each([
  [[299_000], 4],
  [[90_000, 90_000], 3],
])('practices of %j ms total %d minutes', (durations, expectedMinutes) => {
  const practices = durations.map(durationMs => buildPractice({durationMs}));

  expect(computeWeekTotals(practices, '2027-01-04')[0].minutes).toBe(
    expectedMinutes,
  );
});

test('a month sums minutes and calories by routine', () => {
  const [month] = computeMonthTotals([
    buildPractice({refId: 'duet', health: {calories: 30}}),
    buildPractice({refId: 'solo', health: {calories: 50}}),
    buildPractice({refId: 'solo', health: {calories: 70}}),
  ]);

  expect(month).toMatchObject({
    minutes: 30,
    calories: 150,
    routineTotals: [
      {routine: {id: 'solo'}, minutes: 20, calories: 120},
      {routine: {id: 'duet'}, minutes: 10, calories: 30},
    ],
  });
});

test('moves and sets share one row', () => {
  const [month] = computeMonthTotals([
    buildPractice({refType: 'move'}),
    buildPractice({refType: 'set'}),
  ]);

  expect(month.routineTotals).toEqual([{minutes: 20}]);
});

test('a month with no readings has no calories', () => {
  expect(computeMonthTotals([buildPractice()])[0].calories).toBeUndefined();
});

test('months follow the local date, newest first', () => {
  const months = computeMonthTotals([
    buildPractice({
      startedAt: '2027-01-01T03:00:00.000Z',
      localDate: '2026-12-31',
    }),
    buildPractice(),
  ]);

  expect(months.map(({month}) => month)).toEqual(['2027-01', '2026-12']);
});
