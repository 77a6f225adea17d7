import type {CountNote} from '../../domain/routine/types';
import {
  findNearestPosition,
  getSheetGrid,
} from '../../domain/workbook/sheet/grid';
import {hasText} from '../../domain/workbook/sheet/notes';
import type {RootState} from '../rootReducer';
import {updateRoutine} from '../slices/routines.slice';
import type {AppThunk} from '../store';

/** Whether the Workbook, or an earlier version, has a chip for `noteId`. */
function isChipTarget(
  state: RootState,
  routineId: string,
  noteId: string,
): boolean {
  const versions = Object.values(state.workbookVersions).filter(
    version => version.routineId === routineId,
  );
  return [state.workbooks[routineId], ...versions].some(workbook =>
    workbook?.html.includes(`data-id="${noteId}"`),
  );
}

/** Adds or replaces notes by id. An empty note is kept only for a chip. */
export function saveCountNotes(
  routineId: string,
  changedNotes: readonly CountNote[],
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!(routineId in state.routines)) {
      return;
    }
    const notesById = new Map(
      state.routines[routineId].countNotes.map(note => [note.id, note]),
    );
    for (const note of changedNotes) {
      if (hasText(note)) {
        notesById.set(note.id, note);
      } else if (isChipTarget(state, routineId, note.id)) {
        notesById.set(note.id, {...note, text: ''});
      } else {
        notesById.delete(note.id);
      }
    }
    dispatch(updateRoutine(routineId, {countNotes: [...notesById.values()]}));
  };
}

/**
 * Returns the id of a count note on the step nearest `atMs`, for a chip to
 * point to. Adds an empty note when the step has none.
 */
export function ensureCountNote(
  routineId: string,
  atMs: number,
): AppThunk<string> {
  return (dispatch, getState, {services}) => {
    const routine = getState().routines[routineId];
    const grid = getSheetGrid(routine);
    const snapToStep = (timeMs: number): number =>
      findNearestPosition(grid, timeMs).step?.atMs ?? Math.round(timeMs);

    const stepMs = snapToStep(atMs);
    const existingNote = routine.countNotes.find(
      note => note.scope === 'count' && snapToStep(note.atMs) === stepMs,
    );
    if (existingNote) {
      return existingNote.id;
    }
    const id = services.createId();
    const note: CountNote = {id, atMs: stepMs, scope: 'count', text: ''};
    dispatch(
      updateRoutine(routineId, {countNotes: [...routine.countNotes, note]}),
    );
    return id;
  };
}
