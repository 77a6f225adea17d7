import {fireEvent, screen} from '@testing-library/react-native';
import {saveTrophy} from '../../../src/core/slices/trophies.slice';
import {pressButton, typeText} from '../../support/interactions';
import {readStoredState} from '../../support/storedState';
import {openProgress} from './steps';

const trophy = {
  id: 'trophy',
  event: 'City Open',
  date: '2026-11-14',
  placement: '2nd',
  medal: 'silver',
  category: 'House solo',
  notes: 'Tie-break round',
};

async function deleteOnlyTrophy() {
  await openProgress([saveTrophy(trophy)]);
  await pressButton(/^City Open/);
  await pressButton('Delete trophy');
  await pressButton('Delete');
  await screen.findByText('Trophy Cabinet');
}

test('a new trophy is saved with every field', async () => {
  const {datePicker, keyValueStore} = await openProgress();
  await pressButton('Add a trophy');

  await typeText('Event', ' City Open ');
  datePicker.nextDate = trophy.date;
  await pressButton(/^Date/);
  await typeText('Placement', trophy.placement);
  fireEvent.press(screen.getByRole('radio', {name: 'Silver'}));
  await typeText('Category', trophy.category);
  await typeText('Notes', trophy.notes);
  await pressButton('Save');
  await screen.findByRole('button', {name: /^City Open/});

  const {trophies} = await readStoredState({keyValueStore});
  expect(Object.values(trophies)).toEqual([
    {...trophy, id: expect.any(String)},
  ]);
});

test.each([
  ['Enter the name of the event', '  '],
  ['Use 80 characters or fewer', 'x'.repeat(81)],
])('an invalid event shows %j', async (expectedMessage, event) => {
  await openProgress();
  await pressButton('Add a trophy');

  await typeText('Event', event);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('going back with changes asks first', async () => {
  await openProgress([saveTrophy(trophy)]);
  await pressButton(/^City Open/);

  await typeText('Placement', '1st');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a deleted trophy leaves the cabinet', async () => {
  await deleteOnlyTrophy();

  expect(screen.queryByText('City Open')).toBeNull();
});

test('Showcase stays unlocked after the only trophy is deleted', async () => {
  await deleteOnlyTrophy();

  expect(screen.getByLabelText(/^Showcase: Unlocked/)).toBeOnTheScreen();
});
