import {saveSet} from '../../src/core/slices/sets.slice';
import {buildSet} from '../support/records';
import {getButton, getButtonByTitle, launchApp, openTab} from './support/app';
import {getField} from './support/capture';
import {expect, test} from './support/test';

const set = buildSet({name: 'W'.repeat(80)});

test.use({viewport: {width: 320, height: 568}});

test.beforeEach(async ({page}) => {
  await launchApp(page, {actions: [saveSet(set)]});
  await openTab(page, 'Sets');
  await getButtonByTitle(page, set.name).click();
});

test('Save scrolls to the first invalid field and focuses it', async ({
  page,
}) => {
  await getField(page, 'Name').clear();
  await getField(page, 'Starting BPM').fill('999');

  await getButton(page, 'Save').click();

  await expect(getField(page, 'Name')).toBeFocused();
  await expect(getField(page, 'Name')).toBeInViewport();
});

test('a name without spaces wraps inside the delete dialog', async ({page}) => {
  await getButton(page, 'Delete set').click();

  await expect(page.getByRole('heading', {name: /^Delete/})).toBeInViewport({
    ratio: 1,
  });
});
