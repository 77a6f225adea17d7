import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {TimeRange} from '../../clock/types';
import type {CountNote} from '../../routine/types';
import type {SheetGrid} from './grid';
import {listWrittenNotes, type PositionedNote} from './notes';

/** Keeps a note on the last count of an eight readable. */
const MIN_DISPLAY_DURATION_MS = 1500;

/** The text of the notes on one step, and the span in which it is current. */
export interface ScheduledNote extends TimeRange {
  text: string;
}

function getDisplayStartMs({note, row, step}: PositionedNote): number {
  return note.scope === 'row' ? row.startMs : (step?.atMs ?? note.atMs);
}

/** Sorted. A note is current until the next note, or the end of its row. */
export function scheduleNotes(
  grid: SheetGrid,
  notes: readonly CountNote[],
): ScheduledNote[] {
  const groups = groupBy(listWrittenNotes(grid, notes), getDisplayStartMs);
  const scheduledNotes = Object.values(groups).map(group => {
    const startMs = getDisplayStartMs(group[0]);
    return {
      startMs,
      endMs: Math.max(group[0].row.endMs, startMs + MIN_DISPLAY_DURATION_MS),
      text: group.map(({note}) => note.text.trim()).join(' · '),
    };
  });
  return sortBy(scheduledNotes, note => note.startMs);
}
