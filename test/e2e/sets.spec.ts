import {saveSet} from '../../src/core/slices/sets.slice';
import {buildSet} from '../support/records';
import {
  getButton,
  getButtonByTitle,
  launchApp,
  listStoredFiles,
  openTab,
  readStoredState,
} from './support/app';
import {chooseFiles} from './support/capture';
import {getMediaFixturePath} from './support/fixturePaths';
import {expect, test} from './support/test';

async function chooseCoverPhoto(page, setName) {
  await openTab(page, 'Sets');
  await getButtonByTitle(page, setName).click();
  await chooseFiles(page, 'Choose a photo', getMediaFixturePath('photo.jpg'));
  await expect(page.getByRole('radio', {name: 'Chosen cover'})).toBeChecked();
}

test('a cover photo is saved with the set', async ({page}) => {
  const set = buildSet();
  await launchApp(page, {actions: [saveSet(set)]});
  await chooseCoverPhoto(page, set.name);

  await getButton(page, 'Save').click();
  await getButtonByTitle(page, set.name).waitFor();

  const {sets} = await readStoredState(page);
  expect(await listStoredFiles(page, 'media')).toEqual([
    sets[set.id].coverPath,
  ]);
});

test('a discarded cover photo leaves no file', async ({page}) => {
  const set = buildSet();
  await launchApp(page, {actions: [saveSet(set)]});
  await chooseCoverPhoto(page, set.name);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect.poll(() => listStoredFiles(page, 'media')).toEqual([]);
});
