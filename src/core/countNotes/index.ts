import type {CountNote, Routine} from '../../domain/routine/types';
import {
  findNearestPosition,
  getSheetGrid,
} from '../../domain/workbook/sheet/grid';
import {updateRoutine} from '../slices/routines.slice';
import type {AppThunk} from '../store';

/**
 * Adds notes or updates their text. An emptied count note is kept, because a
 * chip in the Workbook, its undo history or an earlier version may point to it.
 */
export function saveCountNotes(
  routineId: string,
  changedNotes: readonly CountNote[],
): AppThunk {
  return (dispatch, getState) => {
    const routine: Routine | undefined = getState().routines[routineId];
    if (!routine) {
      return;
    }
    const notesById = new Map(routine.countNotes.map(note => [note.id, note]));
    for (const note of changedNotes) {
      // A stored note keeps its time, which a count correction may have moved.
      notesById.set(note.id, {
        ...(notesById.get(note.id) ?? note),
        text: note.text,
      });
    }
    const countNotes = [...notesById.values()].filter(
      note => note.scope === 'count' || note.text !== '',
    );
    dispatch(updateRoutine(routineId, {countNotes}));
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
