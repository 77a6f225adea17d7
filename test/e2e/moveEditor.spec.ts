import {saveMoveDraft} from '../../src/core/slices/moveDrafts.slice';
import {buildMove} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getButtonByTitle,
  getVisibleText,
  launchApp,
} from './support/app';
import {
  chooseFiles,
  getField,
  readFixtureFile,
  readStoredPicture,
  saveFromEditor,
} from './support/capture';
import {getSlider} from './support/studio';
import {expect, test} from './support/test';

async function openDraft(page, fixtureName, fields) {
  const draft = buildMove({videoPath: 'media/clip.mp4', ...fields});
  await launchApp(page, {
    actions: [saveMoveDraft(draft)],
    files: {[draft.videoPath]: fixtureName},
  });
  await getButtonByTitle(page, draft.name).click();
}

test('the cover at 3.4 s is that frame, not the keyframe before it', async ({
  page,
}) => {
  await openDraft(page, 'sparse-keyframes.mp4', {durationMs: 8000, inMs: 3300});
  await getButtonByTitle(page, 'Cover').click();
  await getButton(page, 'Choose a frame').click();

  await getButton(page, 'Later frame').click();
  await getButton(page, 'Use this frame').click();
  const [{coverPath}] = await saveFromEditor(page);

  const {pixels} = await readStoredPicture(page, coverPath);
  const timeDigits = [pixels[0], pixels[1]].map(channel =>
    Math.round((channel - 15) / 25),
  );
  expect(timeDigits).toEqual([3, 4]);
});

test('a photo becomes the cover', async ({page}) => {
  await openDraft(page, 'clip.m4v', {durationMs: 4000});
  await getButtonByTitle(page, 'Cover').click();

  await chooseFiles(page, 'Choose a photo', [readFixtureFile('photo.jpg')]);
  const [{coverPath}] = await saveFromEditor(page);

  expect((await readStoredPicture(page, coverPath)).width).toBe(600);
});

test('a recap is trimmed, and cut into two moves over one file', async ({
  page,
}) => {
  await openDraft(page, 'recap.mp4', {name: 'Recap', durationMs: 25_500});
  await getSlider(page, 'Trim end').hover();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  const strip = await getSlider(page, 'Position in the video').boundingBox();
  const handle = await getSlider(page, 'Trim end').boundingBox();

  await page.mouse.down();
  await page.mouse.move(
    handle.x + handle.width / 2 - (strip.width * 15_000) / 25_500,
    handle.y + handle.height / 2,
    {steps: 5},
  );
  await page.mouse.up();
  await getButton(page, /^Cut another/).click();
  await expect(getField(page, 'Name')).toHaveValue('Recap (2)');
  const moves = await saveFromEditor(page);

  const [first, second] = moves.sort((a, b) => a.inMs - b.inMs);
  expect(Math.abs(first.outMs - 10_500)).toBeLessThan(200);
  expect(second).toMatchObject({inMs: first.outMs, videoPath: first.videoPath});
});

test('an undecodable clip names its format as the cause, and its notes open', async ({
  page,
}) => {
  await openDraft(page, 'hevc.mp4', {durationMs: 4000, notes: 'Stay low'});

  await expect(getVisibleText(page, /format/).first()).toBeVisible();
  await expect(getField(page, 'Notes')).toHaveValue('Stay low');
});
