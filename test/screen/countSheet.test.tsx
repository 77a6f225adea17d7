import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openLibrary} from '../../src/core/persistence/openLibrary';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {buildCountNote} from '../support/classRoutine';
import {pressButton} from '../support/interactions';
import {openWorkbook} from '../support/openWorkbook';
import {buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';

/** Returns a function that reads the stored count notes. */
async function renderCountSheet(countNotes = []) {
  const routine = buildRoutine({musicDurationMs: 8000, countNotes});
  const services = await renderApp({actions: [saveRoutine(routine)]});
  await openWorkbook(routine.name, 'Count sheet');
  return async () =>
    (await openLibrary(services)).store.getState().routines[routine.id]
      .countNotes;
}

test("the keyboard's Next key saves the note and moves the same input on", async () => {
  const readNotes = await renderCountSheet();
  await pressButton('Eight 1, count 8');
  const input = screen.getByLabelText('Note for Eight 1 · 8');

  fireEvent.changeText(input, 'prep');
  fireEvent(input, 'submitEditing');

  expect(input).toHaveAccessibleName('Note for Eight 2 · 1');
  await waitFor(async () =>
    expect(await readNotes()).toMatchObject([{atMs: 3500, text: 'prep'}]),
  );
});

test('an emptied count note keeps its id for chips', async () => {
  const note = buildCountNote(500, 'kick');
  const readNotes = await renderCountSheet([note]);
  await pressButton('Edit note: kick');

  fireEvent.changeText(screen.getByDisplayValue('kick'), '');
  await pressButton('Done');

  await waitFor(async () =>
    expect(await readNotes()).toEqual([{...note, text: ''}]),
  );
});

test('names the length limit when a note reaches it', async () => {
  await renderCountSheet();
  await pressButton('Eight 1 0:00, write a note');

  fireEvent.changeText(
    screen.getByLabelText('Note for Eight 1'),
    'a'.repeat(500),
  );

  expect(
    screen.getByText(/A count note holds 500 characters/),
  ).toBeOnTheScreen();
});
