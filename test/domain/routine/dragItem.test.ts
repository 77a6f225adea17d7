import fc from 'fast-check';
import {createSection} from '../../../src/domain/count/section';
import {snapToCount} from '../../../src/domain/count/snapToCount';
import {
  dragItem,
  findHandleAt,
  getClipItem,
  getCueItem,
} from '../../../src/domain/routine/laneItems';
import {buildClip, buildCue} from '../../support/timelineRecords';

const sections = [createSection(), createSection({startMs: 8000, bpm: 90})];
const bounds = {sections, durationMs: 30_000, trackCount: 2};
const item = getClipItem(buildClip({startMs: 2000, endMs: 6000}));

test.each([
  ['snaps a clip to the nearest count', 'body', 620, 2500, 6500],
  ['keeps eight counts at another tempo', 'body', 6000, 8000, 13_334],
  ['stops a clip at the start', 'body', -9000, 0, 4000],
  ['stops a clip at the end', 'body', 90_000, 24_667, 30_000],
  ['moves only the start', 'start', -1100, 1000, 6000],
  ['leaves one count when the start passes the end', 'start', 9000, 5500, 6000],
  ['leaves one count when the end passes the start', 'end', -9000, 2000, 2500],
] as const)('dragging %s', (_name, handle, deltaMs, startMs, endMs) => {
  expect(dragItem(bounds, {item, handle}, deltaMs, 0)).toMatchObject({
    startMs,
    endMs,
  });
});

test('a clip cannot be dragged onto the cue track', () => {
  expect(dragItem(bounds, {item, handle: 'body'}, 0, 2).lane).toBe(1);
});

test('a dragged cue keeps its duration and its lane', () => {
  const cueItem = getCueItem(buildCue(), 2);
  expect(
    dragItem(bounds, {item: cueItem, handle: 'body'}, 3700, 0),
  ).toMatchObject({startMs: 8667, endMs: 10_167, lane: 2});
});

test('any drag leaves both ends on counts inside the routine', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('body', 'start', 'end'),
      fc.integer({min: -40_000, max: 40_000}),
      (handle, deltaMs) => {
        const {startMs, endMs} = dragItem(bounds, {item, handle}, deltaMs, 0);
        expect(
          [startMs, endMs].map(timeMs => snapToCount(sections, timeMs)),
        ).toEqual([startMs, endMs]);
        expect(startMs).toBeLessThan(endMs);
        expect(endMs).toBeLessThanOrEqual(bounds.durationMs);
      },
    ),
    {seed: 8},
  );
});

test('an item narrower than a handle is still grabbed by its body', () => {
  expect(findHandleAt({startMs: 1000, endMs: 1500}, 1250, 4000)).toBe('body');
});
