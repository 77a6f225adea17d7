import {createSteadySections} from '../../../src/domain/count/section';
import {getSyncCorrection} from '../../../src/domain/routine/clipSync';
import {findActiveCueIndex} from '../../../src/domain/routine/findActiveCueIndex';
import {findPreload, listScenes} from '../../../src/domain/routine/scenes';
import {buildMove, buildRoutine} from '../../support/records';
import {buildClip, buildCue} from '../../support/timelineRecords';

const move = buildMove({
  sections: createSteadySections(120, 0),
  durationMs: 4000,
});
const routine = buildRoutine({
  clips: [
    buildClip({startMs: 8000, endMs: 12_000}),
    buildClip({endMs: 8000}),
    buildClip({track: 1}),
  ],
});
const scenes = listScenes(routine, {move}, 0);

test('scenes list the laps of one track in order', () => {
  expect(scenes.map(scene => scene.startMs)).toEqual([0, 4000, 8000]);
});

test('the next lap is preloaded', () => {
  expect(findPreload(scenes, 1, scenes[0], null)).toEqual({
    scene: scenes[1],
    entryMs: 4000,
  });
});

test("a loop's last scene preloads the loop's start", () => {
  expect(
    findPreload(scenes, 2, scenes[1], {startMs: 2000, endMs: 8000}),
  ).toEqual({scene: scenes[0], entryMs: 2000});
});

test.each([
  [10, false, 1],
  [40, false, 1.2],
  [-250, false, 0.6],
  [2000, true, 1],
])(
  'a lag of %d ms gives shouldSeek %s and rateFactor %d',
  (lagMs, shouldSeek, rateFactor) => {
    expect(getSyncCorrection(lagMs)).toEqual({shouldSeek, rateFactor});
  },
);

test('a cue is active for exactly its duration', () => {
  expect(
    [4999, 5000, 6499, 6500].map(positionMs =>
      findActiveCueIndex([buildCue()], positionMs),
    ),
  ).toEqual([-1, 0, 0, -1]);
});

test('the later of two overlapping cues is active', () => {
  expect(findActiveCueIndex([buildCue({atMs: 5500}), buildCue()], 5600)).toBe(
    0,
  );
});
