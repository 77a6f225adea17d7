import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getButtonByTitle,
  getVisibleText,
  launchApp,
  listStoredFiles,
  readStoredState,
  restartApp,
} from './support/app';
import {
  chooseFiles,
  getField,
  importClips,
  readFixtureFile,
  readStoredPicture,
  saveFromEditor,
} from './support/capture';
import {readMediaPositionMs, tapScrubber} from './support/studio';
import {expect, test} from './support/test';

const getCount = (page, count) =>
  page.getByRole('timer', {name: new RegExp(`^Count ${count}`)});

test('an imported clip is practised to its count, also after a reload', async ({
  page,
}) => {
  await launchApp(page);
  await importClips(page, readFixtureFile('clip-120bpm.mp4', 'IMG_0042.MOV'));
  await getField(page, 'Name').fill('Two-step');
  await getField(page, 'BPM').fill('120');
  const [{sections}] = await saveFromEditor(page);
  const firstBeatMs = sections.find(({kind}) => kind === 'counted').startMs;

  await restartApp(page);
  await getButtonByTitle(page, 'Two-step').click();
  await getButton(page, 'Practise').click();

  await getButton(page, 'Play').click();
  await expect(getCount(page, '[2-4]')).toBeVisible();

  await getButton(page, 'Pause').click();
  await expect(async () => {
    const beatIndex = Math.floor(
      ((await readMediaPositionMs(page)) - firstBeatMs) / 500,
    );
    await expect(getCount(page, (beatIndex % 8) + 1)).toBeVisible({
      timeout: 500,
    });
  }).toPass();

  await tapScrubber(page, 10_750 / 16_000);
  await expect(getCount(page, 6)).toBeVisible();
});

test('a batch gives a result for each file, and takes its tags once', async ({
  page,
}) => {
  await launchApp(page);
  await importClips(
    page,
    readFixtureFile('rotated.mov', 'Plié 💃.MOV'),
    readFixtureFile('variable-frame-rate.mp4', 'Take #2 at 100%.mp4'),
    readFixtureFile('240fps.mov', 'Slow spin'),
    readFixtureFile('silent.mp4'),
    readFixtureFile('clip.m4v'),
    readFixtureFile('hevc.mp4'),
    readFixtureFile('truncated-faststart.mp4'),
    readFixtureFile('audio-only.mp4'),
  );

  await getField(page, 'Tags for all of them').fill('Tuesday');
  await expect(page.getByRole('listitem')).toHaveText([
    /Plié 💃Ready/,
    /Take #2 at 100%Ready/,
    /Slow spinReady/,
    /Ready/,
    /Ready/,
    /format \(HEVC\)/,
    /cut off/,
    /no picture/,
  ]);
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Save 5 moves').click();
  await getButton(page, 'Add a move').waitFor();

  const moves = Object.values((await readStoredState(page)).moves);
  expect(moves.map(move => move.tags)).toEqual(Array(5).fill(['Tuesday']));
  expect(await listStoredFiles(page, 'media')).toHaveLength(10);
});

test('after a file that is not a video, a rotated clip imports upright', async ({
  page,
}) => {
  await launchApp(page);
  await importClips(page, readFixtureFile('photo.jpg', 'clip.mp4'));
  await expect(getVisibleText(page, "This file isn't a video")).toBeVisible();

  await chooseFiles(page, 'Choose from Files', [
    readFixtureFile('rotated.mov'),
  ]);
  const [{coverPath}] = await saveFromEditor(page);

  const {width, height} = await readStoredPicture(page, coverPath);
  expect({width, height}).toEqual({width: 180, height: 320});
});

test('the BPM field shows the detected tempo', async ({page}) => {
  await launchApp(page);

  await importClips(page, readFixtureFile('clip-100bpm.mov'));

  await getVisibleText(page, 'Found the beat').waitFor();
  expect(Number(await getField(page, 'BPM').inputValue())).toBeCloseTo(100, 0);
});
