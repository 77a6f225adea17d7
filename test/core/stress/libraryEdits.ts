import {deleteRoutine} from '../../../src/core/actions';
import {
  getFileName,
  retainMedia,
  writeMediaFile,
} from '../../../src/core/media';
import {pickAndImportPhoto} from '../../../src/core/media/pickAndImportPhoto';
import {commitAction} from '../../../src/core/persistence/confirmSaved';
import {pickAndImportMusic} from '../../../src/core/routine/importMusic';
import {
  saveRoutine,
  updateRoutine,
} from '../../../src/core/slices/routines.slice';
import {deleteSet, saveSet} from '../../../src/core/slices/sets.slice';
import {NotesDraft} from '../../../src/core/workbook/NotesDraft';
import {formatPictureHtml} from '../../../src/domain/workbook/notes/markup';
import {buildRoutine, buildSet, createTestId} from '../../support/records';
import {createEditNumber, formatEditLabel} from './expectations';

async function addSet({store, move, expectations}) {
  const coverPath =
    move?.coverPath ?? (await store.dispatch(pickAndImportPhoto()));
  const releaseCover = store.dispatch(retainMedia([coverPath]));
  const editNumber = createEditNumber();
  const set = buildSet({
    name: formatEditLabel(editNumber),
    coverPath,
    items: move ? [{id: createTestId(), moveId: move.id}] : [],
  });
  await store.dispatch(commitAction(saveSet(set))).finally(releaseCover);
  expectations.addConfirmedEdit(`sets/${set.id}`, editNumber);
}

async function deleteSavedSet({store, random, expectations}) {
  const set = random.pickItem(store.getState().sets);
  if (set) {
    await store.dispatch(commitAction(deleteSet(set.id)));
    expectations.removeEdits(`sets/${set.id}`);
    expectations.addConfirmedDeletion(`sets/${set.id}`);
  }
}

async function addRoutine({store, expectations}) {
  const music = await store.dispatch(pickAndImportMusic());
  const releaseMusic = store.dispatch(retainMedia([music.musicPath]));
  const editNumber = createEditNumber();
  const routine = buildRoutine({...music, name: formatEditLabel(editNumber)});
  await store
    .dispatch(commitAction(saveRoutine(routine)))
    .finally(releaseMusic);
  expectations.addConfirmedEdit(`routines/${routine.id}`, editNumber);
}

async function replaceMusic({store, random}) {
  const routine = random.pickItem(store.getState().routines);
  if (routine) {
    const music = await store.dispatch(pickAndImportMusic());
    store.dispatch(updateRoutine(routine.id, music));
  }
}

async function deleteSavedRoutine({store, random, expectations}) {
  const routine = random.pickItem(store.getState().routines);
  if (routine) {
    await store.dispatch(commitAction(deleteRoutine(routine.id)));
    for (const key of [`routines/${routine.id}`, `workbooks/${routine.id}`]) {
      expectations.removeEdits(key);
      expectations.addConfirmedDeletion(key);
    }
  }
}

async function pasteWorkbookPicture({store, random, expectations}) {
  const name = getFileName(await store.dispatch(writeMediaFile('AAAA', 'jpg')));
  const routine = random.pickItem(store.getState().routines);
  if (routine) {
    const key = `workbooks/${routine.id}`;
    const editNumber = createEditNumber();
    const notes = new NotesDraft(store, routine.id);
    notes.saveVersion();
    notes.setDocument(
      `<p>${formatEditLabel(editNumber)}</p>${formatPictureHtml(name)}`,
      1,
    );
    notes.close();
    await expectations.confirmEdit(store, key, editNumber);
  }
}

function saveSnapshot({persistence}) {
  return persistence.saveSnapshot();
}

export const LIBRARY_EDITS = [
  addSet,
  deleteSavedSet,
  addRoutine,
  addRoutine,
  replaceMusic,
  deleteSavedRoutine,
  pasteWorkbookPicture,
  saveSnapshot,
];
