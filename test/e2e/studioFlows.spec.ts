import {saveMove} from '../../src/core/slices/moves.slice';
import {saveSet} from '../../src/core/slices/sets.slice';
import {updateSettings} from '../../src/core/slices/settings.slice';
import {buildMove, buildSetOfMoves} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getVisibleText,
  launchApp,
  readStoredState,
  setConditions,
} from './support/app';
import {sendSpeech} from './support/speech';
import {
  CAMERA_OFF_ACTION,
  CAMERA_ON_ACTION,
  enableGhost,
  getClockMedia,
  getDisplayedNumeral,
  getSwitch,
  launchStudioWithMove,
  openStudio,
  recordSetPlayback,
} from './support/studio';
import {expect, test} from './support/test';

test('the camera appears on return from allowing it in Settings', async ({
  page,
}) => {
  await launchStudioWithMove(
    page,
    {},
    {actions: [CAMERA_ON_ACTION], conditions: {isCameraDenied: true}},
  );
  await getButton(page, 'Open Settings').click();

  await setConditions(page, {isInBackground: true, isCameraDenied: false});
  await setConditions(page, {isInBackground: false});

  await expect(page.getByTestId('camera-preview')).toBeVisible();
});

test('a set plays repeats and cuts of one file in order, past a missing video', async ({
  page,
}) => {
  const file = {videoPath: 'media/clip.mp4', durationMs: 16_000};
  const ending = buildMove({...file, inMs: 15_000});
  const middle = buildMove({...file, inMs: 4000, outMs: 5000});
  const missing = buildMove({videoPath: 'media/missing.mp4'});
  const set = buildSetOfMoves([ending, ending, middle, missing, middle]);
  await launchApp(page, {
    files: {'media/clip.mp4': 'clip-120bpm.mp4'},
    actions: [
      ...[ending, middle, missing].map(move => saveMove(move)),
      saveSet(set),
      CAMERA_OFF_ACTION,
    ],
  });
  await openStudio(page, 'Sets', set.name);
  const readItemResults = await recordSetPlayback(page);

  await getButton(page, 'Play').click();

  await expect
    .poll(readItemResults, {timeout: 30_000})
    .toEqual([
      'played 15 s',
      'played 15 s',
      'played 4 s',
      expect.stringContaining('The file is missing from this phone'),
      'played 4 s',
    ]);
});

test('mirror flips the reference', async ({page}) => {
  await launchStudioWithMove(page);

  await getSwitch(page, 'Mirror').click();

  await expect(
    page.getByTestId('media-player').locator('[style*="scaleX(-1)"] video'),
  ).toBeVisible();
});

test('the ghost blends the same player over the camera', async ({page}) => {
  await launchStudioWithMove(page, {}, {actions: [CAMERA_ON_ACTION]});
  const player = await getClockMedia(page).elementHandle();

  await enableGhost(page);
  await getButton(page, 'Fainter ghost').click();

  await expect(page.getByTestId('reference-pane')).toHaveCSS('opacity', '0.4');
  expect(await player.evaluate(element => element.isConnected)).toBe(true);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('voice plays and slows the reference on the paid tier', async ({page}) => {
  await launchStudioWithMove(
    page,
    {},
    {
      actions: [updateSettings({handsFree: 'voice'})],
      conditions: {plan: 'annual'},
    },
  );
  await getVisibleText(page, 'Listening').waitFor();

  await sendSpeech(page, 'play');
  await expect(getClockMedia(page)).toHaveJSProperty('paused', false);

  await sendSpeech(page, 'slower');
  await expect(getClockMedia(page)).toHaveJSProperty('playbackRate', 0.9);
});

test('an open palm starts playback', async ({page}) => {
  await launchStudioWithMove(
    page,
    {},
    {
      actions: [CAMERA_ON_ACTION, updateSettings({handsFree: 'gesture'})],
      conditions: {hand: 'none'},
    },
  );
  await page.getByRole('img', {name: /Hold an open palm/}).waitFor();

  await setConditions(page, {hand: 'openPalm'});

  await expect(getClockMedia(page)).toHaveJSProperty('paused', false);
});

test("a TV shows the reference and the count on the phone's clock", async ({
  page,
}) => {
  await launchStudioWithMove(page);
  const [display] = await Promise.all([
    page.waitForEvent('popup'),
    setConditions(page, {isDisplayConnected: true}),
  ]);

  await getButton(page, 'Next eight').click();
  await getButton(page, 'Next count').click();

  await expect(getDisplayedNumeral(display)).toHaveText('2');
  await expect(display.locator('video')).toHaveJSProperty('currentTime', 4.5);

  await getButton(page, 'Play').click();

  await expect(display.locator('video')).toHaveJSProperty('paused', false);
});

test('ending a practice shows its summary and saves it', async ({page}) => {
  await launchStudioWithMove(page);
  await getButton(page, 'Play').click();
  await expect(getDisplayedNumeral(page)).toHaveText(/[4-8]/);

  await getButton(page, 'End practice').click();

  await expect(getVisibleText(page, 'Practice summary')).toBeVisible();
  await expect
    .poll(async () => Object.values((await readStoredState(page)).practices))
    .toMatchObject([{refType: 'move', refName: 'Shuffle'}]);
});
