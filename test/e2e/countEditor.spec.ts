import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {buildMove, buildRoutine} from '../support/records';
import {buildCue} from '../support/timelineRecords';
import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getVisibleText,
  launchApp,
  listStoredFiles,
  readStoredState,
} from './support/app';
import {
  getField,
  importClips,
  readFixtureFile,
  saveFromEditor,
} from './support/capture';
import {openRoutineCounts, tapAlong, typeBpm} from './support/countEditor';
import {
  CAMERA_OFF_ACTION,
  openStudio,
  readMediaPositionMs,
} from './support/studio';
import {expect, test} from './support/test';

async function openMoveCounts(page, fixtureName, conditions = {}) {
  const move = buildMove({videoPath: 'media/clip.mp4', countSource: 'default'});
  await launchApp(page, {
    actions: [saveMove(move), CAMERA_OFF_ACTION],
    files: {'media/clip.mp4': fixtureName},
    conditions,
  });
  await openStudio(page, 'Moves', move.name);
  await getButton(page, 'Set the counts').click();
  await page.getByTestId('tap-pad').waitFor();
  return async () => (await readStoredState(page)).moves[move.id];
}

async function openSongCounts(page, fields = {}) {
  const routine = buildRoutine({
    musicPath: 'media/song.m4a',
    musicDurationMs: 30_000,
    ...fields,
  });
  await launchApp(page, {
    actions: [saveRoutine(routine)],
    files: {'media/song.m4a': 'music-120-90.m4a'},
  });
  await openRoutineCounts(page, routine.name);
}

test('tapping along to slowed video sets its real tempo and its 1', async ({
  page,
}) => {
  const readMove = await openMoveCounts(page, 'clip-100bpm.mov', {
    plan: 'annual',
  });
  await getButton(page, 'Speed 1.0×').click();

  await tapAlong(page, {bpm: 100, firstOneMs: 1350, tapCount: 8});

  await expect(getVisibleText(page, '8 taps')).toBeVisible();
  const [, {bpm, startMs}] = (await readMove()).sections;
  expect(Math.abs(bpm - 100)).toBeLessThan(1.5);
  expect(Math.abs(startMs - 1350)).toBeLessThan(100);
});

test('an imported clip gets its counts and waveform, even when saved at once', async ({
  page,
}) => {
  await launchApp(page);

  await importClips(page, readFixtureFile('clip-100bpm.mov'));
  const [{id}] = await saveFromEditor(page);

  await expect
    .poll(async () => (await readStoredState(page)).moves[id])
    .toMatchObject({
      countSource: 'detected',
      sections: [
        {kind: 'rest'},
        {bpm: expect.closeTo(100, 0), startMs: expect.closeTo(1350, -2)},
      ],
    });
  expect(await listStoredFiles(page, 'waveforms')).toHaveLength(1);
});

test('a clip without sound says so, and its draft takes a typed tempo', async ({
  page,
}) => {
  await launchApp(page);
  await importClips(page, readFixtureFile('silent.mp4'));
  await expect(getVisibleText(page, /This video has no sound/)).toBeVisible();

  await getButton(page, 'Tap it in').click();
  await typeBpm(page, '96');
  await getButton(page, 'Back').click();

  await expect(getField(page, /BPM/)).toHaveValue('96');
});

test('a conflict notice fits on a small screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openSongCounts(page, {cues: [buildCue({atMs: 29_995})]});

  await getButton(page, /Later/).click();

  await expect(getButton(page, 'Cancel')).toBeInViewport({ratio: 0.9});
});

test('dragging the waveform to the left seeks forward', async ({page}) => {
  await openMoveCounts(page, 'clip-120bpm.mp4');
  const strip = page.getByTestId('beat-strip');
  const {x, y, height} = await strip.boundingBox();

  await strip.hover();
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, {steps: 10});
  await page.mouse.up();

  await expect.poll(() => readMediaPositionMs(page)).toBeGreaterThan(1000);
});

test('every tab of the count editor passes the accessibility checks', async ({
  page,
}) => {
  await openSongCounts(page);

  for (const name of ['Beat', 'Counting', 'Sections']) {
    await page.getByRole('tab', {name}).click();
    expect(await findAccessibilityViolations(page)).toEqual([]);
  }
});
