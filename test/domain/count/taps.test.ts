import fc from 'fast-check';
import sum from 'lodash/sum';
import times from 'lodash/times';
import {applyTaps} from '../../../src/domain/count/applyTaps';
import {countAt} from '../../../src/domain/count/countAt';
import {addTap} from '../../../src/domain/count/fitTaps';
import {snapToCount} from '../../../src/domain/count/snapToCount';
import {buildGrid, requireAccepted} from './editSupport';

const PLACEHOLDER_GRID = buildGrid([{}], {isPlaceholder: true});
const PROPERTY_OPTIONS = {seed: 8, numRuns: 300};

function createTaps(bpm: number, firstTapMs: number, tapCount: number) {
  return times(tapCount, index => firstTapMs + (index * 60_000) / bpm);
}

function fitSections(runs: number[][], grid = PLACEHOLDER_GRID) {
  return requireAccepted(applyTaps(grid, runs)).sections;
}

describe('exact taps', () => {
  const taps = createTaps(100, 1350, 8);
  const expectedSections = [{kind: 'rest'}, {startMs: 1350, bpm: 100}];

  test('three taps give no tempo', () => {
    expect(applyTaps(PLACEHOLDER_GRID, [taps.slice(0, 3)])).toBeNull();
  });

  test('four taps give the tempo and the 1', () => {
    expect(fitSections([taps.slice(0, 4)])).toMatchObject(expectedSections);
  });

  test('a fractional tempo is kept', () => {
    expect(fitSections([createTaps(127.5, 0, 8)])).toMatchObject([
      {bpm: 127.5},
    ]);
  });

  test.each([1, 2, 3, 4, 5, 6])('missed tap %i is forgiven', missedIndex => {
    expect(
      fitSections([taps.filter((_tap, index) => index !== missedIndex)]),
    ).toMatchObject(expectedSections);
  });

  test.each([
    [0, 60],
    [0, 300],
    [3, 60],
    [3, 160],
    [3, 300],
    [7, 200],
  ])('tap %i doubled after %i ms is forgiven', (index, delayMs) => {
    const doubledTaps = [...taps, taps[index] + delayMs].sort((a, b) => a - b);
    expect(fitSections([doubledTaps])).toMatchObject(expectedSections);
  });

  test('taps from a later eight count back to the first 1', () => {
    expect(fitSections([createTaps(100, 1350 + 9600, 8)])).toMatchObject(
      expectedSections,
    );
  });

  test('slightly early taps keep a first 1 that is at 0', () => {
    expect(fitSections([createTaps(100, 4770, 8)])).toEqual(
      buildGrid([{bpm: 100}]).sections,
    );
  });

  test('a later run at another tempo replaces the first', () => {
    expect(
      fitSections([createTaps(50, 1350, 4), createTaps(100, 10_950, 8)]),
    ).toMatchObject(expectedSections);
  });

  test('a retry from another beat moves the 1', () => {
    expect(
      fitSections([createTaps(100, 1950, 8), createTaps(100, 10_950, 8)]),
    ).toMatchObject(expectedSections);
  });

  test('a late run from any beat keeps the 1', () => {
    expect(
      fitSections([taps, createTaps(100, 1350 + 203 * 600, 8)]),
    ).toMatchObject(expectedSections);
  });

  test('only the section under the first tap changes', () => {
    const grid = buildGrid([{}, {startMs: 8000}]);
    expect(fitSections([createTaps(90, 7980, 8)], grid)).toMatchObject([
      {startMs: 0, bpm: 120},
      {startMs: 7980, bpm: 90},
    ]);
  });

  test('taps past the end of the section are ignored', () => {
    const grid = buildGrid([{bpm: 118}, {startMs: 8000, bpm: 90}]);
    const run = [...createTaps(120, 4000, 8), ...createTaps(90, 8000, 12)];
    expect(fitSections([run], grid)).toMatchObject([{bpm: 120}, {bpm: 90}]);
  });

  test('taps in a rest start a section', () => {
    const grid = buildGrid([{}, {startMs: 8000, kind: 'rest'}]);
    expect(fitSections([createTaps(90, 30_000, 8)], grid)[2]).toMatchObject({
      kind: 'counted',
      startMs: 30_000,
      bpm: 90,
    });
  });

  test('on the free clock, taps set only the tempo', () => {
    expect(
      fitSections([taps], buildGrid([{}], {isFreeClock: true})),
    ).toMatchObject([{startMs: 0, bpm: 100}]);
  });
});

describe('addTap', () => {
  test.each([
    ['continues a run', 11_000, [[10_000, 10_500, 11_000]]],
    ['starts a run after a gap', 60_000, [[10_000, 10_500], [60_000]]],
    ['starts again over a tapped passage', 10_020, [[10_020]]],
  ])('%s', (_name, timeMs, expectedRuns) => {
    expect(addTap([[10_000, 10_500]], timeMs)).toEqual(expectedRuns);
  });
});

describe('taps with human jitter', () => {
  /** Roughly normal, with a standard deviation of 20 ms. */
  const jitter = fc
    .noBias(
      fc.array(fc.integer({min: -20, max: 20}), {minLength: 3, maxLength: 3}),
    )
    .map(sum);
  const errors = fc.array(jitter, {minLength: 16, maxLength: 16});
  const song = fc.record({
    bpm: fc
      .integer({min: 7000, max: 17_000})
      .map(hundredths => hundredths / 100),
    firstOneMs: fc.integer({min: 200, max: 1200}),
  });

  function createHumanTaps(
    bpm: number,
    firstTapMs: number,
    errorsMs: number[],
  ) {
    return createTaps(bpm, firstTapMs, errorsMs.length).map(
      (timeMs, index) => timeMs + errorsMs[index],
    );
  }

  test('two eights, with a missed and a doubled tap, put count 5 within 30 ms', () => {
    const tapIndex = fc.integer({min: 1, max: 14});
    fc.assert(
      fc.property(
        song,
        errors,
        tapIndex,
        tapIndex,
        ({bpm, firstOneMs}, errorsMs, missedIndex, doubledIndex) => {
          const taps = createHumanTaps(bpm, firstOneMs, errorsMs);
          taps.splice(missedIndex, 1);
          taps.splice(doubledIndex + 1, 0, taps[doubledIndex] + 70);
          const sections = fitSections([taps]);
          const expectedMs = firstOneMs + (4 * 60_000) / bpm;
          const actualMs = snapToCount(sections, expectedMs);
          expect(countAt(sections, actualMs)?.count).toBe(5);
          expect(Math.abs(actualMs - expectedMs)).toBeLessThan(30);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('a second run 32 eights later puts the counts between them within 30 ms', () => {
    fc.assert(
      fc.property(
        song,
        errors,
        errors,
        ({bpm, firstOneMs}, earlyErrorsMs, lateErrorsMs) => {
          const sections = fitSections([
            createHumanTaps(bpm, firstOneMs, earlyErrorsMs),
            createHumanTaps(
              bpm,
              firstOneMs + (256 * 60_000) / bpm,
              lateErrorsMs,
            ),
          ]);
          const expectedMs = firstOneMs + (192 * 60_000) / bpm;
          const actualMs = snapToCount(sections, expectedMs);
          expect(countAt(sections, actualMs)).toMatchObject({
            eight: 25,
            count: 1,
          });
          expect(Math.abs(actualMs - expectedMs)).toBeLessThan(30);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  const errorsMs = [12, -18, 25, -4, -22, 9, 17, -11, 3, 21, -15, 14];

  test('a whole-number tempo within the error of the taps is preferred', () => {
    expect(fitSections([createHumanTaps(124, 1000, errorsMs)])[1].bpm).toBe(
      124,
    );
  });

  test('an exact tempo survives taps that only move the 1', () => {
    const grid = buildGrid([{bpm: 127.53}]);
    expect(
      fitSections([createHumanTaps(127.53, 941, errorsMs)], grid)[1].bpm,
    ).toBe(127.53);
  });

  test('late taps refine counts that were set earlier, and keep their start', () => {
    const taps = createHumanTaps(120.4, (320 * 60_000) / 120.4, errorsMs);
    expect(fitSections([taps], buildGrid())).toMatchObject([
      {startMs: 0, bpm: 120.4},
    ]);
  });
});
