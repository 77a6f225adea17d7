import type {Page} from '@playwright/test';
import {cacheEntitlement} from '../../src/core/slices/entitlement.slice';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {createSection} from '../../src/domain/count/section';
import {buildMove, buildRoutine, createTestId} from '../support/records';
import {createSubscription} from '../support/services/billing';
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
  getDisplayedNumeral,
  getSlider,
  launchStudioWithMove,
  openStudio,
  readMediaPositionMs,
  recordCueFlash,
  recordNumerals,
} from './support/studio';
import {expect, test} from './support/test';

/** Two counts a second, so that a lap is short. */
const SHORT_CYCLE = [createSection({beatsPerCount: 2})];

test('acceptance 5: the count is 2 at 8,667 ms, after a change from 120 to 90 BPM', async ({
  page,
}) => {
  const routine = buildRoutine({
    musicPath: 'media/music.m4a',
    musicDurationMs: 30_000,
    sections: [
      createSection({bpm: 120}),
      createSection({startMs: 8000, bpm: 90}),
    ],
  });
  await launchApp(page, {
    actions: [saveRoutine(routine), CAMERA_OFF_ACTION],
    files: {'media/music.m4a': 'music-120-90.m4a'},
  });
  await openStudio(page, 'Routines', routine.name);

  await getButton(page, 'Next eight').click();
  await getButton(page, 'Next eight').click();
  await getButton(page, 'Next count').click();

  await expect.poll(() => readMediaPositionMs(page)).toBe(8667);
  await expect(getDisplayedNumeral(page)).toHaveText('2');
});

test('acceptance 6: on the free tier the speed snaps back and the Paywall opens', async ({
  page,
}) => {
  await launchStudioWithMove(page);

  await dragSpeedSlider(page, 0.5);

  await expect(getButton(page, /Restore/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSlider(page, 'Speed')).toHaveAttribute(
    'aria-valuetext',
    '1.0× · 120 BPM',
  );
  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 1);
});

test('acceptance 7: a Turn cue flashes at 5 s for 1.5 s', async ({page}) => {
  const routine = buildRoutine({
    musicPath: 'media/music.m4a',
    musicDurationMs: 30_000,
    cues: [
      {
        id: createTestId(),
        atMs: 5000,
        preset: 'turn',
        text: '',
        durationMs: 1500,
      },
    ],
  });
  await launchApp(page, {
    actions: [saveRoutine(routine), CAMERA_OFF_ACTION],
    files: {'media/music.m4a': 'music-120-90.m4a'},
    conditions: {plan: 'annual'},
  });
  await openStudio(page, 'Routines', routine.name);

  const [flash] = await Promise.all([
    recordCueFlash(page),
    getButton(page, 'Play').click(),
  ]);

  expect(flash.text).toContain('Turn');
  expect(Math.abs(flash.startMs - 5000)).toBeLessThan(250);
  expect(Math.abs(flash.endMs - 6500)).toBeLessThan(250);
});

test('acceptance 12: offline, a plan cached a day ago allows 0.5×', async ({
  page,
}) => {
  const lastCheckedAt = new Date(
    Date.now() - 24 * 60 * 60 * 1000,
  ).toISOString();
  await launchStudioWithMove(
    page,
    {},
    {
      actions: [
        cacheEntitlement({...createSubscription('monthly'), lastCheckedAt}),
      ],
      conditions: {isOffline: true},
    },
  );

  await dragSpeedSlider(page, 0.5);
  await getButton(page, 'Play').click();

  await expect(getVisibleText(page, '0.5× · 60 BPM')).toBeVisible();
  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 0.5);
});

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
