import {ensureCountNote, saveCountNotes} from '../../src/core/countNotes';
import {openLibrary} from '../../src/core/persistence/openLibrary';
import {saveRoutine} from '../../src/core/slices/routines.slice';
import {buildCountNote} from '../support/classRoutine';
import {buildRoutine} from '../support/records';
import {createTestServices} from '../support/services';

async function openRoutine(countNotes) {
  const {store} = await openLibrary(createTestServices());
  const routine = buildRoutine({countNotes});
  store.dispatch(saveRoutine(routine));
  const getNotes = () => store.getState().routines[routine.id].countNotes;
  return {dispatch: store.dispatch, routineId: routine.id, getNotes};
}

test('saving text leaves a note at its stored time', async () => {
  const note = buildCountNote(484, 'kick');
  const {dispatch, routineId, getNotes} = await openRoutine([note]);

  dispatch(saveCountNotes(routineId, [{...note, atMs: 500, text: 'flick'}]));

  expect(getNotes()).toEqual([{...note, text: 'flick'}]);
});

test('an emptied row note is removed', async () => {
  const note = buildCountNote(0, 'Face front', 'row');
  const {dispatch, routineId, getNotes} = await openRoutine([note]);

  dispatch(saveCountNotes(routineId, [{...note, text: ''}]));

  expect(getNotes()).toEqual([]);
});

test('a chip reuses the note on its nearest step', async () => {
  const note = buildCountNote(500, 'kick');
  const {dispatch, routineId} = await openRoutine([note]);

  expect(dispatch(ensureCountNote(routineId, 540.5))).toBe(note.id);
});
