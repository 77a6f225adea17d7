import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {CountNote} from '../../routine/types';
import {
  findNearestPosition,
  findRow,
  type SheetGrid,
  type SheetPosition,
} from './grid';

export const MAX_COUNT_NOTE_LENGTH = 500;

export interface PositionedNote extends SheetPosition {
  note: CountNote;
}

/** Items by row index. A row without items has no entry. */
export type ItemsByRow<Item> = Partial<Record<number, Item[]>>;

export function hasText(note: CountNote): boolean {
  return note.text.trim() !== '';
}

export function positionNote(grid: SheetGrid, note: CountNote): PositionedNote {
  if (note.scope === 'row') {
    return {note, row: findRow(grid, note.atMs), step: null};
  }
  const {row, step} = findNearestPosition(grid, note.atMs);
  return {note, row, step};
}

/** The notes that have text, in time order. */
export function listWrittenNotes(
  grid: SheetGrid,
  notes: readonly CountNote[],
): PositionedNote[] {
  return notes
    .filter(hasText)
    .sort((first, second) => first.atMs - second.atMs)
    .map(note => positionNote(grid, note));
}

export function groupNotesByRow(
  grid: SheetGrid,
  notes: readonly CountNote[],
): ItemsByRow<PositionedNote> {
  return groupBy(listWrittenNotes(grid, notes), ({row}) => row.index);
}

/** The notes at one position, those with text first. */
export function findNotesAt(
  grid: SheetGrid,
  notes: readonly CountNote[],
  {row, step}: SheetPosition,
): CountNote[] {
  const matchingNotes = notes.filter(note => {
    const position = positionNote(grid, note);
    return (
      note.scope === (step ? 'count' : 'row') &&
      position.row.index === row.index &&
      position.step?.index === step?.index
    );
  });
  return sortBy(matchingNotes, [note => !hasText(note), note => note.atMs]);
}

export function createNoteAt(
  {row, step}: SheetPosition,
  id: string,
): CountNote {
  return step
    ? {id, atMs: step.atMs, scope: 'count', text: ''}
    : {id, atMs: row.startMs, scope: 'row', text: ''};
}
