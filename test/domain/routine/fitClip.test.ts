import fc from 'fast-check';
import {
  createSection,
  createSteadySections,
} from '../../../src/domain/count/section';
import {
  fitClip,
  getFitRate,
  getSourcePositionMs,
} from '../../../src/domain/routine/fitClip';
import {buildMove} from '../../support/records';

const STEADY_SECTIONS = createSteadySections(120, 0);
const bpmArbitrary = fc
  .integer({min: 2000, max: 30_000})
  .map(value => value / 100);

/** Rows of [startMs, endMs, sourceStartMs, rate]. */
function fitMove(moveFields, endMs, sections = STEADY_SECTIONS) {
  const move = buildMove({sections: STEADY_SECTIONS, ...moveFields});
  return fitClip({startMs: 0, endMs}, move, sections).map(segment => [
    segment.startMs,
    segment.endMs,
    Math.round(segment.sourceStartMs),
    segment.rate,
  ]);
}

test.each([
  [120, 100, 1.2],
  [180, 90, 1],
  [60, 150, 0.8],
  [141, 100, 0.705],
])(
  'a %d BPM section plays a %d BPM move at %d',
  (sectionBpm, moveBpm, rate) => {
    expect(getFitRate(sectionBpm, moveBpm)).toBeCloseTo(rate, 6);
  },
);

test('the rate is within 0.7 and 1.4 for any two tempos', () => {
  fc.assert(
    fc.property(bpmArbitrary, bpmArbitrary, (sectionBpm, moveBpm) => {
      const rate = getFitRate(sectionBpm, moveBpm);
      expect(rate).toBeGreaterThanOrEqual(0.7);
      expect(rate).toBeLessThanOrEqual(1.4);
    }),
    {seed: 8},
  );
});

test("the move's 1 falls on the clip's start", () => {
  expect(
    fitMove(
      {sections: createSteadySections(100, 1350), durationMs: 15_750},
      4000,
    ),
  ).toEqual([[0, 4000, 1350, 1.2]]);
});

test('a trim that starts in mid-eight plays from the next 1', () => {
  expect(fitMove({inMs: 3000, outMs: 8000}, 4000)).toEqual([
    [0, 4000, 4000, 1],
  ]);
});

test('a trim that narrowly misses a 1 still starts on it', () => {
  expect(fitMove({inMs: 4040, outMs: 12_000}, 4000)).toEqual([
    [0, 4000, 4000, 1],
  ]);
});

test('a longer clip repeats the move on whole cycles', () => {
  expect(fitMove({durationMs: 5500}, 10_000)).toEqual([
    [0, 4000, 0, 1],
    [4000, 8000, 0, 1],
    [8000, 10_000, 0, 1],
  ]);
});

test('a clip no longer than its move does not repeat', () => {
  expect(fitMove({durationMs: 6000}, 6000)).toEqual([[0, 6000, 0, 1]]);
});

test('a move shorter than a cycle holds its last frame until the next 1', () => {
  expect(fitMove({durationMs: 2000}, 6000)).toEqual([
    [0, 2000, 0, 1],
    [2000, 4000, 2000, 0],
    [4000, 6000, 0, 1],
  ]);
});

test('a tempo change refits the clip from the count it has reached', () => {
  const sections = [createSection(), createSection({startMs: 2100, bpm: 90})];
  expect(fitMove({durationMs: 16_000}, 6000, sections)).toEqual([
    [0, 2100, 0, 1],
    [2100, 6000, 2000, 0.75],
  ]);
});

test('a move without counts repeats its trim at its own speed', () => {
  expect(
    fitMove(
      {sections: [], inMs: 700, outMs: 3700},
      4000,
      createSteadySections(90, 0),
    ),
  ).toEqual([
    [0, 3000, 700, 1],
    [3000, 4000, 700, 1],
  ]);
});

test('a link of unknown duration plays once', () => {
  expect(fitMove({}, 8000)).toEqual([[0, 8000, 0, 1]]);
});

test('segments cover any clip without gaps, and stay inside the file', () => {
  const timeArbitrary = fc.integer({min: 1, max: 20_000});
  fc.assert(
    fc.property(
      bpmArbitrary,
      bpmArbitrary,
      timeArbitrary,
      timeArbitrary,
      timeArbitrary,
      (moveBpm, bpm, changeMs, durationMs, endMs) => {
        const move = buildMove({
          durationMs,
          sections: createSteadySections(moveBpm, 0),
        });
        const segments = fitClip({startMs: 0, endMs}, move, [
          createSection(),
          createSection({startMs: changeMs, bpm}),
        ]);

        expect([...segments.map(segment => segment.startMs), endMs]).toEqual([
          0,
          ...segments.map(segment => segment.endMs),
        ]);
        segments.forEach(segment =>
          expect(getSourcePositionMs(segment, segment.endMs)).toBeLessThan(
            durationMs + 10,
          ),
        );
      },
    ),
    {seed: 8, numRuns: 300},
  );
});
