import type {Page} from '@playwright/test';
import {saveMove} from '../../src/core/slices/moves.slice';
import {createSection} from '../../src/domain/count/section';
import {buildMove} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getVisibleText,
  launchApp,
  setConditions,
} from './support/app';
import {getMediaFixturePath} from './support/fixturePaths';
import {
  CAMERA_OFF_ACTION,
  dragSpeedSlider,
  getClockMedia,
  launchStudioWithMove,
  openStudio,
  recordNumerals,
} from './support/studio';
import {expect, test} from './support/test';

/** Two counts a second, so that a lap is short. */
const SHORT_CYCLE = [createSection({beatsPerCount: 2})];

test('a lapsed plan returns to full speed', async ({page}) => {
  await launchStudioWithMove(page, {}, {conditions: {plan: 'annual'}});
  await dragSpeedSlider(page, 0.5);
  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 0.5);

  await setConditions(page, {plan: 'none'});

  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 1);
});

test('the count-in calls 5, 6, 7, 8 before the 1', async ({page}) => {
  await launchStudioWithMove(page);
  await page.getByRole('checkbox', {name: 'Count-in'}).click();
  const readNumerals = await recordNumerals(page);

  await getButton(page, 'Play').click();

  await expect.poll(readNumerals).toMatch(/^1 5 6 7 8 1 2/);
});

test('a loop that ends with the file repeats', async ({page}) => {
  await launchStudioWithMove(page, {inMs: 15_000, sections: SHORT_CYCLE});
  await getButton(page, 'Loop this eight').click();
  const readNumerals = await recordNumerals(page);

  await getButton(page, 'Play').click();

  await expect.poll(readNumerals).toMatch(/^1 2 1 2 1 2/);
});

test('tempo scaling steps up to full speed', async ({page}) => {
  await launchStudioWithMove(
    page,
    {outMs: 1000},
    {conditions: {plan: 'annual'}},
  );
  await getButton(page, 'Loop').click();
  await page.getByRole('switch', {name: /Tempo scaling/}).click();
  await page.getByRole('radio', {name: '0.85×'}).click();
  await page.getByRole('radio', {name: '1 lap'}).click();
  await getButton(page, 'Close').click();
  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 0.85);

  await getButton(page, 'Play').click();

  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 1);
});

test('rotating the phone keeps the same player', async ({page}) => {
  await launchStudioWithMove(page);
  const media = await getClockMedia(page).elementHandle();

  await page.setViewportSize({width: 844, height: 390});

  await expect(page.getByRole('heading', {name: 'Shuffle'})).toBeHidden();
  expect(await media.evaluate(element => element.isConnected)).toBe(true);
});

test('going to the background pauses', async ({page}) => {
  await launchStudioWithMove(page);
  await getButton(page, 'Play').click();

  await setConditions(page, {isInBackground: true});

  await expect(getClockMedia(page)).toHaveJSProperty('paused', true);
});

test('the Studio has no accessibility violations', async ({page}) => {
  await launchStudioWithMove(page);

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test.describe('a link move', () => {
  async function openLink(page: Page, linkUrl: string, conditions = {}) {
    const move = buildMove({linkUrl, sections: [createSection()]});
    await launchApp(page, {
      actions: [saveMove(move), CAMERA_OFF_ACTION],
      conditions,
    });
    await openStudio(page, 'Moves', move.name);
  }

  test('loads once the connection returns', async ({page}) => {
    const url = 'https://example.com/step.mp4';
    await page.route(url, route =>
      route.fulfill({path: getMediaFixturePath('clip.m4v')}),
    );
    await openLink(page, url, {isOffline: true});
    await expect(
      getVisibleText(page, 'Video needs a connection'),
    ).toBeVisible();

    await setConditions(page, {isOffline: false});

    await expect(getClockMedia(page)).toHaveJSProperty('videoWidth', 180);
  });
});
