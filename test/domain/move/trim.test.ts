import fc from 'fast-check';
import {createSteadySections} from '../../../src/domain/count/section';
import {
  getRemainingTrim,
  getTrimEndMs,
  markTrimEdge,
  MIN_TRIM_LENGTH_MS,
  moveTrimEdge,
} from '../../../src/domain/move/trim';

const VIDEO = {
  durationMs: 16_000,
  inMs: 4000,
  outMs: 8000,
  sections: createSteadySections(120, 0),
};

test('any series of edits leaves a playable trim inside the file', () => {
  const edit = fc.tuple(
    fc.constantFrom(moveTrimEdge, markTrimEdge),
    fc.constantFrom('in', 'out'),
    fc.integer({min: -5000, max: 20_000}),
  );

  fc.assert(
    fc.property(fc.array(edit), edits => {
      let video = VIDEO;
      for (const [applyEdit, edge, positionMs] of edits) {
        video = {...video, ...applyEdit(video, edge, positionMs)};
      }
      const endMs = getTrimEndMs(video);
      expect(video.inMs).toBeGreaterThanOrEqual(0);
      expect(endMs - video.inMs).toBeGreaterThanOrEqual(MIN_TRIM_LENGTH_MS);
      expect(endMs).toBeLessThanOrEqual(VIDEO.durationMs);
    }),
    {seed: 8},
  );
});

test('an end dragged to the end of the file is not stored', () => {
  expect(moveTrimEdge(VIDEO, 'out', 16_400).outMs).toBeUndefined();
});

test('a marked edge lands on the nearest count', () => {
  expect(markTrimEdge(VIDEO, 'in', 2120)).toEqual({inMs: 2000, outMs: 8000});
});

test('without counts, a marked edge lands on the playhead', () => {
  expect(markTrimEdge({...VIDEO, sections: []}, 'in', 2120.4).inMs).toBe(2120);
});

test('marking a start after the end reopens the end', () => {
  expect(markTrimEdge(VIDEO, 'in', 12_000)).toEqual({inMs: 12_000});
});

test.each([
  [{inMs: 4000, outMs: 8000}, {inMs: 8000}],
  [{inMs: 4000}, {inMs: 0, outMs: 4000}],
  [{inMs: 0}, {inMs: 0}],
])('the cut after %j is %j', (trim, expected) => {
  expect(getRemainingTrim({...trim, durationMs: 16_000})).toEqual(expected);
});
