import range from 'lodash/range';
import {UNBOUNDED_RANGE} from '../../../src/domain/clock/timeRange';
import {
  createSection,
  createSteadySections,
} from '../../../src/domain/count/section';
import {
  CALIBRATION_INTERVAL_MS,
  estimateSpeakerDelayMs,
} from '../../../src/domain/practice/calibration';
import {planCountIn} from '../../../src/domain/practice/countIn';
import {getEightLoop, shiftLoop} from '../../../src/domain/practice/loops';
import {getLapRate} from '../../../src/domain/practice/speed';
import {
  findStepTarget,
  listCountPositions,
  listEightsInRange,
} from '../../../src/domain/practice/stepping';
import {
  findCurrentBpm,
  findUpcomingBpm,
} from '../../../src/domain/practice/tempoChange';

const SECTIONS = [createSection(), createSection({startMs: 8000, bpm: 90})];
const EIGHTS = listEightsInRange(SECTIONS, {startMs: 0, endMs: 18_667});

describe('stepping', () => {
  test.each([
    [8000, 'next', 8667],
    [8000, 'previous', 7500],
    [8100, 'previous', 8000],
    [18_000, 'next', undefined],
  ] as const)(
    'from %d ms the %s count is at %s',
    (positionMs, direction, expectedMs) => {
      expect(
        findStepTarget(
          listCountPositions(SECTIONS, EIGHTS),
          positionMs,
          direction,
        ),
      ).toBe(expectedMs);
    },
  );

  test('a trim cuts its first and last eight', () => {
    expect(
      listEightsInRange(SECTIONS, {startMs: 3000, endMs: 6000}),
    ).toMatchObject([
      {startMs: 3000, endMs: 4000},
      {startMs: 4000, endMs: 6000},
    ]);
  });

  test('a fragment under half a beat is not an eight', () => {
    expect(
      listEightsInRange(SECTIONS, {startMs: 3900, endMs: 8000}),
    ).toMatchObject([{number: 2}]);
  });

  test('media of unknown length has no eights', () => {
    expect(listEightsInRange(SECTIONS, UNBOUNDED_RANGE)).toEqual([]);
  });
});

describe('loops', () => {
  test('an eight is looped on its exact boundaries', () => {
    expect(getEightLoop(EIGHTS, 9000)).toEqual({startMs: 8000, endMs: 13_334});
  });

  test('in a rest the next eight is looped', () => {
    const eights = listEightsInRange(createSteadySections(120, 3000), {
      startMs: 0,
      endMs: 20_000,
    });

    expect(getEightLoop(eights, 100)).toEqual({startMs: 3000, endMs: 7000});
  });

  test('a shifted loop keeps its number of eights', () => {
    expect(shiftLoop(EIGHTS, {startMs: 0, endMs: 8000}, 'next')).toEqual({
      startMs: 4000,
      endMs: 13_334,
    });
  });

  test('a loop cannot shift before the first eight', () => {
    expect(shiftLoop(EIGHTS, {startMs: 0, endMs: 4000}, 'previous')).toBeNull();
  });
});

describe('a count-in', () => {
  test('leads up to the start of the current count', () => {
    expect(planCountIn(SECTIONS, 2200)).toEqual({
      counts: [1, 2, 3, 4],
      beatMs: 500,
      startMs: 2000,
      delayMs: 2000,
    });
  });

  test('overlaps a short rest before the first 1', () => {
    expect(planCountIn(createSteadySections(120, 350), 0)).toMatchObject({
      counts: [5, 6, 7, 8],
      startMs: 0,
      delayMs: 1650,
    });
  });

  test('is omitted before a long rest', () => {
    expect(planCountIn(createSteadySections(120, 6000), 0)).toBeNull();
  });

  test('has three counts in a waltz', () => {
    expect(planCountIn([createSection({beatsPerCount: 3})], 0)?.counts).toEqual(
      [1, 2, 3],
    );
  });
});

test('tempo scaling steps up every few laps and stops at full speed', () => {
  const scaling = {startRate: 0.7, rateIncrement: 0.25, lapsPerStep: 2};

  expect(range(7).map(lapIndex => getLapRate(scaling, lapIndex))).toEqual([
    0.7, 0.7, 0.95, 0.95, 1, 1, 1,
  ]);
});

test.each([
  [3999, null],
  [4000, 90],
  [7999, 90],
  [8000, null],
])('the tempo warning at %d ms is %s', (positionMs, expectedBpm) => {
  expect(findUpcomingBpm(SECTIONS, positionMs)).toBe(expectedBpm);
});

test('a rest takes the BPM of the next counted section', () => {
  expect(
    findCurrentBpm([createSection({kind: 'rest'}), SECTIONS[1]], 100),
  ).toBe(90);
});

describe('speaker calibration', () => {
  const createTaps = (offsetsMs: number[]) =>
    offsetsMs.map(
      (offsetMs, index) => (index + 1) * CALIBRATION_INTERVAL_MS + offsetMs,
    );

  test('ignores the first taps and an outlier', () => {
    expect(
      estimateSpeakerDelayMs(
        createTaps([420, 350, 190, 210, 205, 480, 195, 200, 185, 215]),
      ),
    ).toBe(200);
  });

  test('reads early taps as no delay', () => {
    expect(
      estimateSpeakerDelayMs(
        createTaps([0, 0, -30, -20, 10, -40, -25, 5, -30, -20]),
      ),
    ).toBe(0);
  });

  test('rejects uneven taps', () => {
    expect(
      estimateSpeakerDelayMs(
        createTaps([0, 0, 0, 400, 150, 550, 80, 300, -100, 230]),
      ),
    ).toBeNull();
  });
});
