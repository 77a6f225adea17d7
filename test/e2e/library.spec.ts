import times from 'lodash/times';
import {saveMove} from '../../src/core/slices/moves.slice';
import {createSection} from '../../src/domain/count/section';
import {buildMove} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getButtonByTitle,
  launchApp,
  listStoredFiles,
  readStoredState,
} from './support/app';
import {getMoveCards} from './support/library';
import {expect, test} from './support/test';

test('the grid of 500 moves mounts only the cards near the screen', async ({
  page,
}) => {
  const actions = times(500, index =>
    saveMove(buildMove({name: `Step ${index}`})),
  );
  await launchApp(page, {actions});
  await getButtonByTitle(page, 'Step 0').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getButtonByTitle(page, 'Step 499')).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();

  expect(await page.getByTestId('move-card').count()).toBeLessThan(40);
});

test('the grid mounts no more cards while another screen covers it', async ({
  page,
}) => {
  await launchApp(page, {actions: times(500, () => saveMove(buildMove()))});

  await page.getByTestId('move-card').first().click();
  await getButton(page, 'Back').click();

  expect(await page.getByTestId('move-card').count()).toBeLessThan(40);
});

test('a move loops within its trim', async ({page}) => {
  const move = buildMove({
    videoPath: 'media/clip.mp4',
    durationMs: 16_000,
    inMs: 2000,
    outMs: 4000,
    sections: [createSection()],
  });
  await launchApp(page, {
    files: {'media/clip.mp4': 'clip-120bpm.mp4'},
    actions: [saveMove(move)],
  });

  await getMoveCards(page).click();

  await page.waitForFunction(
    'document.querySelector("video")?.currentTime > 3',
  );
  await page.waitForFunction(
    'Math.floor(document.querySelector("video").currentTime) === 2',
  );
  await expect(page.getByRole('timer', {name: /Count [5-8]/})).toBeVisible();
});

test('notes open when the video cannot be decoded', async ({page}) => {
  const move = buildMove({videoPath: 'media/clip.mp4', notes: 'Stay low'});
  await launchApp(page, {
    files: {'media/clip.mp4': 'hevc.mp4'},
    actions: [saveMove(move)],
  });

  await getMoveCards(page).click();

  await expect(page.getByRole('alert')).toContainText('format');
  await expect(page.getByText('Stay low')).toBeVisible();
});

test('a video without an owner is offered back as a move', async ({page}) => {
  await launchApp(page, {files: {'recordings/take.mp4': 'silent.mp4'}});

  await getButton(page, 'Take a look').click();
  await getButton(page, 'Make it a move').click();
  await getButton(page, 'Save').click();

  await expect(getMoveCards(page)).toHaveCount(1);
  await expect(getButton(page, 'Take a look')).toHaveCount(0);
  expect(Object.values((await readStoredState(page)).moves)).toMatchObject([
    {sourceType: 'recorded'},
  ]);
});

test('a video without an owner is deleted after a confirmation', async ({
  page,
}) => {
  await launchApp(page, {files: {'recordings/take.mp4': 'silent.mp4'}});

  await getButton(page, 'Take a look').click();
  await getButton(page, 'Delete video').click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => listStoredFiles(page, 'recordings')).toEqual([]);
});

test('the grid and the Move screen pass the accessibility scan', async ({
  page,
}) => {
  const move = buildMove({tags: ['house'], sections: [createSection()]});
  await launchApp(page, {actions: [saveMove(move)]});
  await page.getByRole('checkbox', {name: 'house'}).click();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getMoveCards(page).click();
  await getButton(page, 'Practise').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
