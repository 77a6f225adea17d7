import {saveMove} from '../../src/core/slices/moves.slice';
import {saveSet} from '../../src/core/slices/sets.slice';
import {buildMove, buildSet} from '../support/records';
import {
  getButton,
  getButtonByTitle,
  launchApp,
  listStoredFiles,
  openTab,
  readStoredState,
  restartApp,
} from './support/app';
import {chooseFiles} from './support/capture';
import {getMediaFixturePath} from './support/fixturePaths';
import {dragSetItemToTop} from './support/library';
import {expect, test} from './support/test';

async function chooseCoverPhoto(page, setName) {
  await openTab(page, 'Sets');
  await getButtonByTitle(page, setName).click();
  await chooseFiles(page, 'Choose a photo', getMediaFixturePath('photo.jpg'));
  await expect(page.getByRole('radio', {name: 'Chosen cover'})).toBeChecked();
}

test('acceptance 4: a set keeps its order after a drag', async ({page}) => {
  const moves = ['Jack', 'Farmer', 'Loose legs'].map(name => buildMove({name}));
  const set = buildSet({items: moves.map(({id}) => ({id, moveId: id}))});
  await launchApp(page, {
    actions: [...moves.map(move => saveMove(move)), saveSet(set)],
  });
  await openTab(page, 'Sets');
  await getButtonByTitle(page, set.name).click();

  await dragSetItemToTop(page, 'Loose legs');
  await getButton(page, 'Save').click();
  await getButtonByTitle(page, set.name).waitFor();
  await restartApp(page);
  await openTab(page, 'Sets');
  await getButtonByTitle(page, set.name).click();

  await expect(page.getByTestId('set-item')).toContainText([
    '1. Loose legs',
    '2. Jack',
    '3. Farmer',
  ]);
});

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
