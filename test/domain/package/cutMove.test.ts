import fc from 'fast-check';
import range from 'lodash/range';
import {getStepTimeMs} from '../../../src/domain/count/beatMath';
import {countAt} from '../../../src/domain/count/countAt';
import {
  createSection,
  createSteadySections,
} from '../../../src/domain/count/section';
import {cutMove, getSharedSpan} from '../../../src/domain/package/cutMove';
import {getMovePhrase} from '../../../src/domain/routine/fitClip';
import {buildMove} from '../../support/records';

const buildFileMove = fields =>
  buildMove({videoPath: 'media/a.mp4', durationMs: 900_000, ...fields});

const trimmedCut = fc
  .record({
    centiBpm: fc.integer({min: 2000, max: 30_000}),
    firstBeatMs: fc.nat(5000),
    inBeatIndex: fc.nat(200),
    keyframeDistanceMs: fc.nat(5000),
  })
  .map(({centiBpm, firstBeatMs, inBeatIndex, keyframeDistanceMs}) => {
    const sections = createSteadySections(centiBpm / 100, firstBeatMs);
    const beatTimesMs = range(16).map(index =>
      getStepTimeMs(sections.at(-1), inBeatIndex + index),
    );
    const move = buildFileMove({
      sections,
      inMs: beatTimesMs[0],
      outMs: beatTimesMs[15] + 100,
    });
    const offsetMs = Math.max(0, move.inMs - keyframeDistanceMs);
    return {
      move,
      beatTimesMs,
      offsetMs,
      cut: cutMove(move, {offsetMs, durationMs: move.outMs - offsetMs}),
    };
  });

test('each count stays on its frame', () => {
  fc.assert(
    fc.property(trimmedCut, ({move, beatTimesMs, offsetMs, cut}) => {
      // A section starts on a whole millisecond, so a beat can move by less than one.
      const timesMs = [
        move.inMs,
        ...beatTimesMs.slice(1).flatMap(timeMs => [timeMs - 2, timeMs + 1]),
      ];

      expect(
        timesMs.map(timeMs => countAt(cut.sections, timeMs - offsetMs).count),
      ).toEqual(timesMs.map(timeMs => countAt(move.sections, timeMs).count));
    }),
    {seed: 8, numRuns: 500},
  );
});

test('a routine plays the cut move from the same count 1', () => {
  fc.assert(
    fc.property(trimmedCut, ({move, offsetMs, cut}) => {
      const shiftMs = getMovePhrase(move).startMs - getMovePhrase(cut).startMs;

      expect(Math.abs(shiftMs - offsetMs)).toBeLessThanOrEqual(1);
    }),
    {seed: 8, numRuns: 500},
  );
});

test('the shared span includes a count 1 that the trim just misses', () => {
  const move = buildFileMove({
    sections: [createSection()],
    inMs: 4050,
    outMs: 8000,
  });

  expect(getSharedSpan(move)).toEqual({startMs: 4000, endMs: 8000});
});

test('sections outside the cut are removed', () => {
  const sections = ['Before', 'Kept', 'After'].map((name, index) =>
    createSection({name, startMs: index * 8000}),
  );
  const move = buildFileMove({sections, inMs: 9000, outMs: 16_000});

  expect(cutMove(move, {offsetMs: 8000, durationMs: 8000}).sections).toEqual([
    createSection({name: 'Kept'}),
  ]);
});

test('a move without counts has none after the cut', () => {
  const move = buildFileMove({inMs: 3000, outMs: 5000});

  expect(cutMove(move, {offsetMs: 2000, durationMs: 3067})).toMatchObject({
    inMs: 1000,
    outMs: 3000,
    sections: [],
  });
});
