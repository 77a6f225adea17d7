import {saveMove} from '../../src/core/slices/moves.slice';
import {buildMove} from '../support/records';
import {
  getButton,
  launchApp,
  listStoredFiles,
  readStoredState,
  setConditions,
  waitForTabs,
} from './support/app';
import {expect, test} from './support/test';

test('a damaged move is restored from the background snapshot', async ({
  page,
}) => {
  const move = buildMove();
  await launchApp(page, {actions: [saveMove(move)]});
  await setConditions(page, {isInBackground: true});
  await expect.poll(() => listStoredFiles(page, 'snapshots')).toHaveLength(1);
  await setConditions(page, {isInBackground: false});
  await page.evaluate(
    key => window.eightbook.services.keyValueStore.setMany({[key]: '{'}),
    `moves/${move.id}`,
  );

  await page.reload();
  await getButton(page, 'Restore a snapshot').click();
  await getButton(page, 'Restore').click();
  await waitForTabs(page);

  expect((await readStoredState(page)).moves).toEqual({[move.id]: move});
});
