import {launchApp, openTab} from './support/app';
import {expect, test} from './support/test';

test('each tab opens its screen', async ({page}) => {
  await launchApp(page);

  for (const name of ['Routines', 'Studio', 'Progress', 'Profile', 'Library']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
  }
});

test('a wide window frames the app beside a panel that changes the plan', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/?fresh');
  await page
    .frameLocator('iframe')
    .getByRole('tab', {name: 'Library'})
    .waitFor();

  await page.getByLabel('Plan').selectOption('annual');

  await expect
    .poll(() =>
      page.frames()[1].evaluate(() => window.eightbook.readStoredState()),
    )
    .toMatchObject({entitlement: {isPro: true, plan: 'annual'}});
});
