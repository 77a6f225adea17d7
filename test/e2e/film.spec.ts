import range from 'lodash/range';
import {findAccessibilityViolations} from './support/accessibility';
import {
  getButton,
  getButtonByTitle,
  getVisibleText,
  launchApp,
  restartApp,
  setConditions,
} from './support/app';
import {
  filmTwoSeconds,
  getField,
  openCamera,
  readStoredPicture,
  saveFromEditor,
} from './support/capture';
import {getClockMedia} from './support/studio';
import {expect, test} from './support/test';

/** The corners that hold the green sleeve of the fake camera's dancer. */
function findSleeveCorners({width, height, pixels}) {
  const corners = range(width * height)
    .filter(index => pixels[index * 4 + 1] > 200 && pixels[index * 4] < 80)
    .map(
      index =>
        `${index / width < height / 2 ? 'top' : 'bottom'} ${index % width < width / 2 ? 'left' : 'right'}`,
    );
  return [...new Set(corners)];
}

test('a landscape front-camera take is upright and unmirrored', async ({
  page,
}) => {
  await launchApp(page);
  await openCamera(page);
  await page.setViewportSize({width: 844, height: 390});
  await getButton(page, 'Use front camera').click();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await filmTwoSeconds(page);
  await getButton(page, 'Stop filming').click();
  await getButton(page, 'Keep').click();
  const [{coverPath}] = await saveFromEditor(page);

  expect(findSleeveCorners(await readStoredPicture(page, coverPath))).toEqual([
    'top left',
  ]);
});

test('a trip to the background keeps a seekable take', async ({page}) => {
  await launchApp(page);
  await openCamera(page);
  await filmTwoSeconds(page);

  await setConditions(page, {isInBackground: true});
  await expect(getVisibleText(page, 'Filming was interrupted')).toBeVisible();
  await setConditions(page, {isInBackground: false});

  await expect
    .poll(() =>
      getClockMedia(page).evaluate(({seekable, duration}) =>
        Number.isFinite(duration) ? seekable.end(0) : 0,
      ),
    )
    .toBeGreaterThan(0.5);
});

test('on a full disk the draft is kept, and saves later', async ({page}) => {
  await launchApp(page);
  await openCamera(page);
  await filmTwoSeconds(page);
  await setConditions(page, {isDiskFull: true});
  await getButton(page, 'Keep').click();
  await getField(page, 'Name').fill('Arm wave');
  await getButton(page, 'Save').click();
  await expect(
    getVisibleText(page, 'Not enough storage').first(),
  ).toBeVisible();

  await setConditions(page, {isDiskFull: false});
  await restartApp(page);
  await getButtonByTitle(page, 'Arm wave').click();

  expect(await saveFromEditor(page)).toMatchObject([
    {name: 'Arm wave', sourceType: 'recorded', coverPath: expect.any(String)},
  ]);
});

test('a crash during the first take offers it back', async ({page}) => {
  await launchApp(page);
  await openCamera(page);
  await filmTwoSeconds(page);

  await restartApp(page);
  await getButton(page, 'Take a look').click();
  await getButton(page, 'Make it a move').click();

  expect(await saveFromEditor(page)).toMatchObject([{sourceType: 'recorded'}]);
});
