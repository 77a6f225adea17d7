import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {buildCountNote} from '../support/classRoutine';
import {pressButton, typeText} from '../support/interactions';
import {openWorkbook} from '../support/openWorkbook';
import {buildRoutine} from '../support/records';
import {renderApp} from '../support/renderApp';
import {readStoredState} from '../support/storedState';

/** Returns a function that reads the stored count notes. */
async function renderCountSheet(countNotes = []) {
  const routine = buildRoutine({musicDurationMs: 8000, countNotes});
  const services = await renderApp({actions: [saveRoutine(routine)]});
  await openWorkbook(routine.name, 'Count sheet');
  return async () =>
    (await readStoredState(services)).routines[routine.id].countNotes;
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

test('saves a note while the editor is still open', async () => {
  const readNotes = await renderCountSheet();
  await pressButton('Eight 2, count 3');

  await typeText('Note for Eight 2 · 3', 'hit');

  await waitFor(async () =>
    expect(await readNotes()).toMatchObject([{atMs: 5000, text: 'hit'}]),
  );
});

test('a tapped note opens without the keyboard, which would hide its moment', async () => {
  await renderCountSheet([buildCountNote(500, 'kick')]);
  TextInput.prototype.focus.mockClear();

  await pressButton('Edit note: kick');

  expect(screen.getByDisplayValue('kick')).toHaveProp('autoFocus', false);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});

test('opens an eight in the Studio, with its notes beside the count', async () => {
  await renderCountSheet([
    buildCountNote(4000, 'kick'),
    buildCountNote(5250, 'ball change'),
  ]);

  await pressButton('Options for Eight 2');
  await pressButton('Open in the Studio');

  expect(await screen.findByLabelText('Count notes')).toHaveTextContent(
    'kickNext: ball change (Eight 2 · 3&)',
  );
});

test('asks before a copy replaces the notes of another eight', async () => {
  await renderCountSheet([
    buildCountNote(500, 'kick'),
    buildCountNote(6000, 'slide'),
  ]);

  await pressButton('Options for Eight 1');
  await pressButton('Copy notes to another eight');
  await pressButton(/0:04 · 1 note$/);
  expect(screen.getByText('Its 1 note will be deleted.')).toBeOnTheScreen();
  await pressButton('Replace');

  expect(
    within(screen.getByLabelText('Eight 2')).getByRole('button', {
      name: /^Edit note/,
    }),
  ).toHaveTextContent('kick');
});

test('the class PDF includes a note typed just before it opens', async () => {
  await renderCountSheet();
  await pressButton('Eight 2, count 3');
  const pdfButton = screen.getByRole('button', {name: 'Class PDF'});

  fireEvent.changeText(
    screen.getByLabelText('Note for Eight 2 · 3'),
    'last flick',
  );
  fireEvent.press(pdfButton);

  const layout = await screen.findByLabelText('Page layout', {
    includeHiddenElements: true,
  });
  expect(layout.props.getHtml().includes('last flick')).toBe(true);
});
