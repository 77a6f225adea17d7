import {
  hasRenumberedEights,
  listEights,
} from '../../../src/domain/count/eights';
import {
  createSection,
  createSteadySections,
} from '../../../src/domain/count/section';

test('a section boundary shortens the eight before it', () => {
  const sections = [createSection(), createSection({startMs: 6000, bpm: 100})];

  expect(listEights(sections, 10_800)).toMatchObject([
    {number: 1, startMs: 0, endMs: 4000, beatCount: 8},
    {number: 2, startMs: 4000, endMs: 6000, beatCount: 4},
    {number: 3, startMs: 6000, endMs: 10_800, beatCount: 8},
  ]);
});

test('a rest has no eights', () => {
  expect(listEights(createSteadySections(120, 9000), 13_000)).toMatchObject([
    {number: 1, startMs: 9000},
  ]);
});

test('firstCount shortens the opening eight', () => {
  expect(listEights([createSection({firstCount: 7})], 5000)).toMatchObject([
    {firstCount: 7, beatCount: 2, endMs: 1000},
    {firstCount: 1, beatCount: 8, endMs: 5000},
  ]);
});

test('a remainder under half a beat extends the previous eight', () => {
  expect(listEights([createSection()], 4249)).toMatchObject([
    {endMs: 4249, beatCount: 8},
  ]);
});

test.each([
  [120.1, false],
  [121, true],
])('correcting 120 to %d BPM renumbers later eights: %s', (bpm, expected) => {
  const laterSection = createSection({startMs: 48_000, bpm: 90});

  expect(
    hasRenumberedEights(
      [createSection(), laterSection],
      [createSection({bpm}), laterSection],
    ),
  ).toBe(expected);
});
