import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {saveMoveDraft} from '../../src/core/slices/moveDrafts.slice';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {saveSet} from '../../src/core/slices/sets.slice';
import times from 'lodash/times';
import {pressButton} from '../support/interactions';
import {buildMove, buildRoutine, buildSet} from '../support/records';
import {renderApp} from '../support/renderApp';
import {readStoredState} from '../support/storedState';

test('a search without matches offers to show all moves', async () => {
  await renderApp({actions: [saveMove(buildMove({name: 'Jack'}))]});

  fireEvent.changeText(screen.getByLabelText('Search moves'), 'tango');
  expect(screen.getByText('No moves match')).toBeVisible();
  await pressButton('Show all moves');

  expect(await screen.findByRole('button', {name: /^Jack/})).toBeVisible();
});

test('an unfinished move reopens in the editor', async () => {
  await renderApp({actions: [saveMoveDraft(buildMove({notes: 'Stay low'}))]});

  await pressButton(/Unfinished move/);

  expect(await screen.findByDisplayValue('Stay low')).toBeVisible();
});

test('discarding unsaved changes keeps the saved move', async () => {
  const move = buildMove();
  const services = await renderApp({
    actions: [saveMove(move), saveMoveDraft({...move, name: 'Renamed'})],
  });

  await pressButton('Discard Renamed');
  await pressButton('Discard');

  await waitFor(async () => {
    const {moves, moveDrafts} = await readStoredState(services);
    expect({moves, moveDrafts}).toEqual({
      moves: {[move.id]: move},
      moveDrafts: {},
    });
  });
});

test('a draft that equals its saved move is not offered', async () => {
  const move = buildMove();
  await renderApp({actions: [saveMove(move), saveMoveDraft(move)]});

  expect(screen.queryByText(/Unsaved changes/)).toBeNull();
});

test('deleting a move states its usage count', async () => {
  const move = buildMove();
  const set = buildSet({items: ['a', 'b'].map(id => ({id, moveId: move.id}))});
  const routine = buildRoutine({
    clips: [{id: 'c', moveId: move.id, track: 0, startMs: 0, endMs: 4000}],
  });
  await renderApp({
    actions: [saveMove(move), saveSet(set), saveRoutine(routine)],
  });

  await pressButton(move.name);
  await pressButton('Delete move');

  expect(
    screen.getByText(/used 3 times: 2 times in sets and 1 time in a routine/),
  ).toBeVisible();
});

test('deleting the last move returns to the empty Library', async () => {
  await renderApp({actions: [saveMove(buildMove({name: 'Jack'}))]});

  await pressButton('Jack');
  await pressButton('Delete move');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first move')).toBeVisible();
});

test('cutting another move at the free limit opens the Paywall', async () => {
  const move = buildMove({name: 'Recap', videoPath: 'media/recap.mp4'});
  await renderApp({
    actions: [move, ...times(24, () => buildMove())].map(record =>
      saveMove(record),
    ),
  });

  await pressButton('Recap');
  await pressButton(/^Cut another/);

  expect(await screen.findByRole('button', {name: /^Restore/})).toBeVisible();
});

test('the clipboard is read only on a tap of Paste', async () => {
  const services = await renderApp();
  const readText = jest.spyOn(services.clipboard, 'readText');
  await pressButton('Add a move');
  await pressButton(/^Paste link/);
  expect(readText).not.toHaveBeenCalled();

  await pressButton('Paste');

  expect(readText).toHaveBeenCalledTimes(1);
});

test.each([
  [/nothing to paste/, ''],
  [/no web link/, 'shoulder roll on 5'],
  [/over 10,000 characters/, 'https://vimeo.com/1 '.repeat(1000)],
  [/You saved this link as “Jack”/, 'https://vimeo.com/100000001?share=copy'],
])('pasting reports %s', async (expectedMessage, clipboardText) => {
  const services = await renderApp({
    actions: [saveMove(buildMove({name: 'Jack'}))],
  });
  jest.spyOn(services.clipboard, 'readText').mockResolvedValue(clipboardText);
  await pressButton('Add a move');
  await pressButton(/^Paste link/);

  await pressButton('Paste');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a page link opens through the system', async () => {
  const move = buildMove({linkUrl: 'https://vimeo.com/100000001#t=65s'});
  const services = await renderApp({actions: [saveMove(move)]});

  await pressButton(move.name);
  await pressButton('Open in Vimeo');

  expect(services.externalLinks.openedUrls).toEqual([move.linkUrl]);
});
