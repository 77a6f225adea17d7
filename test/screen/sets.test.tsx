import {act, fireEvent, screen} from '@testing-library/react-native';
import {InteractionManager} from 'react-native';
import {saveMove} from '../../src/core/slices/moves.slice';
import {saveSet} from '../../src/core/slices/sets.slice';
import {pressButton, typeText} from '../support/interactions';
import {buildMove, buildSet} from '../support/records';
import {renderApp} from '../support/renderApp';
import {readStoredState} from '../support/storedState';

// react-native-draggable-flatlist reads this deprecated export, which warns once.
beforeAll(() => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  expect(InteractionManager).toBeDefined();
  warnSpy.mockRestore();
});

const jack = buildMove({name: 'Jack'});
const farmer = buildMove({name: 'Farmer'});
const set = buildSet({items: [jack, farmer].map(({id}) => ({id, moveId: id}))});

async function openSetEditor(buttonName: string | RegExp = /^Warm-up/) {
  const services = await renderApp({
    actions: [saveMove(jack), saveMove(farmer), saveSet(set)],
  });
  fireEvent.press(screen.getByRole('tab', {name: 'Sets'}));
  await pressButton(buttonName);
  return services;
}

test('a new set is saved with its fields and a repeated move', async () => {
  const services = await openSetEditor('New set');

  await typeText('Name', 'Drills');
  await typeText('Suggested music', 'Deep house');
  await typeText('Starting BPM', '93,5');
  await typeText('Notes', 'Both sides');
  for (const name of ['Add moves', 'Jack', 'Jack', 'Done', 'Save']) {
    await pressButton(name);
  }
  await screen.findByRole('button', {name: /^Drills/});

  const {sets} = await readStoredState(services);
  expect(Object.values(sets).at(-1)).toMatchObject({
    suggestedMusic: 'Deep house',
    startBpm: 93.5,
    notes: 'Both sides',
    items: [{moveId: jack.id}, {moveId: jack.id}],
  });
});

test('a set without a name is refused', async () => {
  await openSetEditor('New set');

  await pressButton('Save');

  expect(await screen.findByText('Give the set a name')).toBeVisible();
});

test('a screen reader action reorders a move', async () => {
  await openSetEditor();
  const handle = screen.getByRole('button', {name: 'Reorder Farmer'});

  await act(async () =>
    fireEvent(handle, 'accessibilityAction', {
      nativeEvent: {actionName: 'moveUp'},
    }),
  );

  expect(screen.getByText('1. Farmer')).toBeVisible();
});

test('removing a move renumbers the rest', async () => {
  await openSetEditor();

  await pressButton('Options for Jack');
  await pressButton('Remove from set');

  expect(screen.getByTestId('set-item')).toHaveTextContent(/1\. Farmer/);
});

test('going back with typed text asks first', async () => {
  await openSetEditor();
  await typeText('Notes', 'Both sides');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Both sides')).toBeVisible();
});

test('a failed save keeps the form open with its text', async () => {
  const services = await openSetEditor();
  await typeText('Notes', 'Both sides');
  jest
    .spyOn(services.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('write failure'));

  await pressButton('Save');

  expect(await screen.findByText(/couldn.t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Both sides')).toBeVisible();
});

test('deleting a set keeps its moves', async () => {
  const services = await openSetEditor();

  await pressButton('Delete set');
  await pressButton('Delete');
  await screen.findByText('Build your first set');

  const {moves} = await readStoredState(services);
  expect(Object.values(moves)).toEqual([jack, farmer]);
});
