import {countAt} from '../../src/domain/count/countAt';
import {SHARED_ACTIONS, SHARED_FILES} from '../support/sharedRoutine';
import {findAccessibilityViolations} from './support/accessibility';
import {getButton, launchApp, readStoredState} from './support/app';
import {readStoredPicture} from './support/capture';
import {
  choosePackage,
  openImportScreen,
  openShareMenu,
  saveSharedFile,
} from './support/packages';
import {openTimeline} from './support/routines';
import {expect, test} from './support/test';

/** Decodes a frame, whose colour encodes its time in sparse-keyframes.mp4. */
async function readOriginalTimeMs(page, videoPath, atMs) {
  const framePath = `staging/${atMs}.jpg`;
  await page.evaluate(
    ([request, path]) =>
      window.eightbook.services.videoInspector.extractFrame(request, path),
    [{videoPath, atMs, maxEdgePx: 64}, framePath],
  );
  const {pixels} = await readStoredPicture(page, framePath);
  const [seconds, tenths] = [pixels[0], pixels[1]].map(channel =>
    Math.round((channel - 15) / 25),
  );
  return seconds * 1000 + tenths * 100;
}

test('a trimmed move reaches another install with its counts on the same frames', async ({
  page,
  browser,
}, testInfo) => {
  const filePath = testInfo.outputPath('shared.eightbook');
  const sender = await browser.newPage();
  await launchApp(sender, {
    actions: SHARED_ACTIONS,
    files: SHARED_FILES,
    conditions: {plan: 'annual'},
  });
  await openTimeline(sender, 'Spring showcase');
  await openShareMenu(sender);
  await getButton(sender, /^Share/).click();
  await saveSharedFile(sender, filePath);
  expect(await findAccessibilityViolations(sender)).toEqual([]);
  await sender.close();

  await launchApp(page);
  await openImportScreen(page);
  await choosePackage(page, filePath);
  await getButton(page, 'Import').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Import').click();
  await getButton(page, 'Workbook').waitFor();

  const {moves} = await readStoredState(page);
  const {videoPath, inMs, sections} = Object.values(moves).find(
    move => move.name === 'Pas de bourrée',
  );
  const frames = [];
  for (const atMs of [inMs, inMs + 490, inMs + 500, inMs + 1490]) {
    frames.push({
      count: countAt(sections, atMs).count,
      originalMs: await readOriginalTimeMs(page, videoPath, atMs),
    });
  }
  expect(frames).toEqual([
    {count: 4, originalMs: 5500},
    {count: 4, originalMs: 5900},
    {count: 5, originalMs: 6000},
    {count: 6, originalMs: 6900},
  ]);
});
