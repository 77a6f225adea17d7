import {savePractice} from '../../src/core/slices/practices.slice';
import {buildPractice} from '../support/records';
import {findAccessibilityViolations} from './support/accessibility';
import {getButton, getButtonByTitle, launchApp, openTab} from './support/app';
import {expect, test} from './support/test';

test.describe('in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('a streak ends at local midnight of the day the clocks go back', async ({
    page,
  }) => {
    await page.clock.install({time: new Date('2027-11-07T23:30:00-08:00')});
    await launchApp(page, {
      actions: [savePractice(buildPractice({localDate: '2027-11-06'}))],
    });
    await openTab(page, 'Progress');
    await expect(page.getByLabel('Current streak: 1 day')).toBeVisible();

    await page.clock.fastForward('30:00');

    await expect(page.getByLabel('Current streak: 0 days')).toBeVisible();
  });

  test('a trophy keeps the date that was picked', async ({page}) => {
    await launchApp(page);
    await openTab(page, 'Progress');
    await getButton(page, 'Add a trophy').click();

    await page.getByLabel('Event').fill('City Open');
    await getButton(page, /^Date:/).click();
    await page.getByLabel('Date picker').fill('2026-03-01');
    await getButton(page, 'Done').click();
    await getButton(page, 'Save').click();

    await expect(getButtonByTitle(page, 'City Open')).toContainText(
      '1 Mar 2026',
    );
  });
});

test('Progress and Insights have no accessibility violations', async ({
  page,
}) => {
  const health = {avgHr: 140, minutesByHeartRateBand: {125: 4, 150: 6}};
  await launchApp(page, {
    actions: [savePractice(buildPractice({health}))],
    conditions: {plan: 'annual'},
  });

  await openTab(page, 'Progress');
  await page.getByText('This week').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getButtonByTitle(page, 'Insights').click();
  await page.getByText('Hard 6 min').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
