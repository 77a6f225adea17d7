import fc from 'fast-check';
import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';
import {
  applyReading,
  getHeardPositionMs,
  INITIAL_CLOCK,
  seekClock,
  updateClock,
  wrapClock,
  type ClockState,
  type Reading,
} from '../../../src/domain/clock/clockModel';
import {getFramePositionMs} from '../../../src/domain/clock/framePosition';
import {countAt} from '../../../src/domain/count/countAt';
import {createSection} from '../../../src/domain/count/section';

const SIXTEENTHS = [createSection({subdivision: 'sixteenth'})];

function createRunningClock(overrides: Partial<ClockState> = {}): ClockState {
  return {
    ...INITIAL_CLOCK,
    phase: 'running',
    readings: [{positionMs: 0, timeMs: 0}],
    ...overrides,
  };
}

/** The heard position on each 10 ms frame, as `readings` arrive. */
function replayReadings(
  readings: Reading[],
  durationMs: number,
  initialClock = createRunningClock(),
) {
  let clock = initialClock;
  return range(0, durationMs, 10).map(timeMs => {
    clock = readings
      .filter(
        reading => reading.timeMs > timeMs - 10 && reading.timeMs <= timeMs,
      )
      .reduce(applyReading, clock);
    return getHeardPositionMs(clock, timeMs);
  });
}

const createReading = (positionMs: number, timeMs = positionMs) => ({
  positionMs,
  timeMs,
});

test('every sixteenth appears when positions arrive every 250 ms', () => {
  const readings = [250, 500, 750].map(ms => createReading(ms));

  const labels = replayReadings(readings, 1000).map(
    ms => countAt(SIXTEENTHS, ms)?.label,
  );

  expect(sortedUniq(labels).join(' ')).toBe('1 e & a 2 e & a');
});

test('a late callback does not delay the clock', () => {
  const readings = [
    createReading(250),
    createReading(500, 620),
    createReading(750),
  ];

  expect(replayReadings(readings, 1000)).toEqual(range(0, 1000, 10));
});

test('a burst of stale callbacks does not delay the clock', () => {
  const readings = range(50, 600, 50).map(ms => createReading(ms, 590));

  expect(replayReadings(readings, 700)).toEqual(range(0, 700, 10));
});

test('the clock runs through a second of missing callbacks', () => {
  expect(replayReadings([createReading(1000)], 1200)).toEqual(
    range(0, 1200, 10),
  );
});

test('the clock stops when callbacks cease', () => {
  expect(getHeardPositionMs(createRunningClock(), 60_000)).toBe(1500);
});

test('a small error is eased out', () => {
  const clock = applyReading(createRunningClock(), createReading(256, 250));

  expect([250, 280, 310].map(ms => getHeardPositionMs(clock, ms))).toEqual([
    250, 283, 316,
  ]);
});

test('the clock jumps to a player that is far ahead', () => {
  const clock = applyReading(createRunningClock(), createReading(400, 250));

  expect(getHeardPositionMs(clock, 250)).toBe(400);
});

test('the clock holds for a player that is far behind', () => {
  const clock = applyReading(createRunningClock(), {
    ...createReading(150, 250),
    isExact: true,
  });

  expect([250, 350, 400].map(ms => getHeardPositionMs(clock, ms))).toEqual([
    250, 250, 300,
  ]);
});

test('a correction just after a frame does not take back what it drew', () => {
  const drawnMs = getFramePositionMs(createRunningClock(), 495, 0);
  const clock = applyReading(createRunningClock(), {
    ...createReading(400, 496),
    isExact: true,
  });

  expect([drawnMs, getFramePositionMs(clock, 511, drawnMs)]).toEqual([
    503, 503,
  ]);
});

describe('at the end of a lap from 1,000 to 2,000 ms', () => {
  const clock = createRunningClock({
    anchorPositionMs: 1900,
    maxPositionMs: 1999,
  });

  test('a frame draws the next lap before the clock has wrapped', () => {
    expect(getFramePositionMs(clock, 95, 1987, 1000)).toBe(1000);
  });

  test('a late correction does not draw the previous lap again', () => {
    expect(getFramePositionMs(clock, 80, 1000, 1000)).toBe(1000);
  });
});

test('no sequence of readings moves the clock backward', () => {
  const readingArbitrary = fc.record({
    positionMs: fc.nat(4000),
    timeMs: fc.nat(3000),
    isExact: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(readingArbitrary, {maxLength: 40}),
      fc.constantFrom(0.25, 0.5, 1),
      fc.nat(500),
      (readings, rate, speakerDelayMs) => {
        const positionsMs = replayReadings(
          readings.sort((a, b) => a.timeMs - b.timeMs),
          3000,
          createRunningClock({rate, speakerDelayMs}),
        );
        expect(positionsMs).toEqual([...positionsMs].sort((a, b) => a - b));
      },
    ),
    {seed: 8},
  );
});

describe('after a seek to 4,000 ms', () => {
  const clock = seekClock(createRunningClock({phase: 'waiting'}), 4000, 0);

  test('a callback from before the seek is ignored', () => {
    expect(applyReading(clock, createReading(8010, 20))).toBe(clock);
  });

  test('a player that stays far from the target is believed after a second', () => {
    expect(
      getHeardPositionMs(applyReading(clock, createReading(7100, 1100)), 1100),
    ).toBe(7100);
  });
});

describe('with a speaker delay of 200 ms', () => {
  test.each([
    [1, 4],
    [0.5, 5],
  ])('10,150 ms at rate %d is count %d', (rate, expectedCount) => {
    const clock = createRunningClock({
      rate,
      speakerDelayMs: 200,
      anchorPositionMs: 10_150,
    });

    expect(countAt(SIXTEENTHS, getHeardPositionMs(clock, 0))?.count).toBe(
      expectedCount,
    );
  });

  test('a seek never displays a position before its target', () => {
    const clock = seekClock(createRunningClock({speakerDelayMs: 200}), 4000, 0);

    expect([0, 200, 300].map(ms => getHeardPositionMs(clock, ms))).toEqual([
      4000, 4000, 4100,
    ]);
  });

  test('a lap plays out before the next one is displayed', () => {
    const clock = wrapClock(
      createRunningClock({speakerDelayMs: 200, maxPositionMs: 7999}),
      4000,
      8000,
    );

    expect([8100, 8200].map(ms => getHeardPositionMs(clock, ms))).toEqual([
      7899, 4000,
    ]);
  });

  test('speeding up does not move the clock backward', () => {
    const clock = updateClock(
      createRunningClock({speakerDelayMs: 200, rate: 0.5}),
      {rate: 1},
      1000,
    );

    expect(getHeardPositionMs(clock, 1000)).toBe(400);
  });
});
