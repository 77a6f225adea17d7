import throttle from 'lodash/throttle';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {saveCountNotes} from '../../../core/countNotes';
import type {CountNote} from '../../../domain/routine/types';
import {
  getSheetGrid,
  type SheetPosition,
} from '../../../domain/workbook/sheet/grid';
import {createNoteAt, findNotesAt} from '../../../domain/workbook/sheet/notes';
import {useAppStore} from '../../../hooks/useStore';
import {useServices} from '../../../services/ServicesContext';
import {useFlushOnLeave} from '../useFlushOnLeave';

/** Each save rewrites the routine, so keystrokes are batched. */
const SAVE_INTERVAL_MS = 500;

interface NoteEditorState {
  /** The note as it was opened. A new one is stored only once it is edited. */
  openedNote: CountNote | null;
  /** False after `openNote`: the keyboard would hide the player, which shows its moment. */
  shouldFocus: boolean;
  openPosition(position: SheetPosition): void;
  openNote(noteId: string): void;
  closeEditor(): void;
  saveNote(note: CountNote): void;
}

export function useNoteEditor(routineId: string): NoteEditorState {
  const store = useAppStore();
  const {createId} = useServices();
  const [openedNote, setOpenedNote] = useState<CountNote | null>(null);
  const [shouldFocus, setShouldFocus] = useState(false);

  const saveNote = useMemo(
    () =>
      throttle(
        (note: CountNote) => store.dispatch(saveCountNotes(routineId, [note])),
        SAVE_INTERVAL_MS,
        {leading: false},
      ),
    [routineId, store],
  );
  useEffect(() => saveNote.flush, [saveNote]);
  useFlushOnLeave(saveNote);

  const openPosition = useCallback(
    (position: SheetPosition) => {
      saveNote.flush();
      const routine = store.getState().routines[routineId];
      const [note = createNoteAt(position, createId())] = findNotesAt(
        getSheetGrid(routine),
        routine.countNotes,
        position,
      );
      setOpenedNote(note);
      setShouldFocus(true);
    },
    [createId, routineId, saveNote, store],
  );

  const openNote = useCallback(
    (noteId: string) => {
      saveNote.flush();
      const {countNotes} = store.getState().routines[routineId];
      setOpenedNote(countNotes.find(note => note.id === noteId) ?? null);
      setShouldFocus(false);
    },
    [routineId, saveNote, store],
  );

  const closeEditor = useCallback(() => {
    saveNote.flush();
    setOpenedNote(null);
  }, [saveNote]);

  return {
    openedNote,
    shouldFocus,
    openPosition,
    openNote,
    closeEditor,
    saveNote,
  };
}
