import {updateSettings} from '../../src/core/slices/settings.slice';
import {
  getButton,
  getButtonByTitle,
  openTab,
  readStoredState,
  restartApp,
  setConditions,
} from './support/app';
import {launchStudioWithMove} from './support/studio';
import {expect, test} from './support/test';

async function practiseForSixMinutes(page, conditions = {}) {
  await page.clock.install();
  await launchStudioWithMove(
    page,
    {},
    {actions: [updateSettings({healthEnabled: true})], conditions},
  );
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  await page.clock.fastForward('06:00');
}

test('time in the background does not count', async ({page}) => {
  await practiseForSixMinutes(page);

  await setConditions(page, {isInBackground: true});
  await getButton(page, 'Play').waitFor();
  await page.clock.fastForward('10:00');
  await setConditions(page, {isInBackground: false});
  await getButton(page, 'End practice').click();

  await expect(page.getByLabel(/^Time practised: 6:/)).toBeVisible();
});

test('a practice survives a crash', async ({page}) => {
  await practiseForSixMinutes(page);
  await expect
    .poll(
      async () =>
        Object.values((await readStoredState(page)).practices)[0]?.durationMs,
    )
    .toBeGreaterThanOrEqual(360_000);

  await restartApp(page);
  await openTab(page, 'Progress');

  await expect(getButtonByTitle(page, 'Shuffle')).toContainText(/6:\d\d$/);
});

test('readings appear when the watch syncs late', async ({page}) => {
  await practiseForSixMinutes(page, {isWatchUnsynced: true});
  await getButton(page, 'End practice').click();
  await page.getByLabel('Time practised').waitFor();
  await expect(page.getByText(/heart rate|Calories/)).toHaveCount(0);

  await setConditions(page, {isWatchUnsynced: false});

  await expect(page.getByLabel(/^Avg heart rate: \d+ BPM/)).toBeVisible();
  await expect(page.getByLabel(/^Calories: \d+ kcal/)).toBeVisible();
});

test('denied health access leaves the readings out', async ({page}) => {
  await practiseForSixMinutes(page, {isHealthDenied: true});

  await getButton(page, 'End practice').click();
  await page.getByText('Achievement unlocked').waitFor();

  await expect(page.getByText(/heart rate|calories|health/i)).toHaveCount(0);
});
