import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {buildMove, buildRoutine} from '../support/records';
import {buildClip, buildCue} from '../support/timelineRecords';
import {
  getButton,
  getVisibleText,
  launchApp,
  listStoredFiles,
  openTab,
} from './support/app';
import {chooseMusic, openTimeline, readStoredRoutine} from './support/routines';
import {expect, test} from './support/test';

const move = buildMove();
const routine = buildRoutine({
  musicPath: 'media/song.m4a',
  musicName: 'Song',
  musicDurationMs: 30_000,
  clips: [buildClip({moveId: move.id, startMs: 8000, endMs: 12_000})],
  cues: [buildCue({atMs: 9000})],
});
const seed = {
  actions: [saveMove(move), saveRoutine(routine)],
  files: {'media/song.m4a': 'music-120-90.m4a'},
};

async function openNewRoutineForm(page) {
  await launchApp(page);
  await openTab(page, 'Routines');
  await getButton(page, 'New routine').click();
}

test('a new routine takes its name and counts from the chosen music', async ({
  page,
}) => {
  await openNewRoutineForm(page);

  await chooseMusic(page, 'music-120-90.m4a');
  await getButton(page, 'Create routine').click();

  await expect(getVisibleText(page, /^Found the beat/)).toBeVisible({
    timeout: 30_000,
  });
  await expect
    .poll(() => readStoredRoutine(page))
    .toMatchObject({name: 'music-120-90', countSource: 'detected'});
});

test('undo restores the file and the choreography that shorter music replaced', async ({
  page,
}) => {
  await launchApp(page, seed);
  await openTimeline(page, routine.name);
  await getButton(page, 'Music').click();
  await chooseMusic(page, 'music-short.wav');
  await expect(
    getVisibleText(page, /1 move will be removed\.\s+1 cue will be removed/),
  ).toBeVisible();
  await getButton(page, 'Shorten routine').click();
  await expect
    .poll(() => readStoredRoutine(page))
    .toMatchObject({musicDurationMs: 6000, clips: []});

  await getButton(page, 'Undo').click();
  await getButton(page, 'Back').click();

  await expect
    .poll(() => readStoredRoutine(page))
    .toEqual({...routine, updatedAt: expect.any(String)});
  await expect
    .poll(() => listStoredFiles(page, 'media'))
    .toEqual(['media/song.m4a']);
});
