import minBy from 'lodash/minBy';
import type {Routine} from '../../routine/types';
import {findRow, getSheetGrid, type RoutineTiming} from '../sheet/grid';
import type {ChipReference} from './markup';

/** Past this share of a row, "previous" returns to the row's own start. */
const RESTART_THRESHOLD = 0.25;

export interface SeekTarget {
  atMs: number;
  /** A track that has a clip at `atMs`. */
  track?: number;
}

/** A count note's time, or a move's first clip. Null when there is neither. */
export function findChipTarget(
  {countNotes, clips}: Routine,
  {type, id}: ChipReference,
): SeekTarget | null {
  if (type === 'count') {
    const note = countNotes.find(candidate => candidate.id === id);
    if (!note) {
      return null;
    }
    const {atMs} = note;
    const activeClips = clips.filter(
      clip => clip.startMs <= atMs && atMs < clip.endMs,
    );
    return {atMs, track: minBy(activeClips, 'track')?.track};
  }
  const firstClip = minBy(
    clips.filter(clip => clip.moveId === id),
    clip => clip.startMs,
  );
  return firstClip ? {atMs: firstClip.startMs, track: firstClip.track} : null;
}

export function findPreviousRowStartMs(
  routine: RoutineTiming,
  positionMs: number,
): number {
  const grid = getSheetGrid(routine);
  const {index, startMs, endMs} = findRow(grid, positionMs);
  return positionMs - startMs > (endMs - startMs) * RESTART_THRESHOLD
    ? startMs
    : grid.rowStartsMs[Math.max(0, index - 1)];
}

/** Returns `positionMs` in the last row. */
export function findNextRowStartMs(
  routine: RoutineTiming,
  positionMs: number,
): number {
  const grid = getSheetGrid(routine);
  return grid.rowStartsMs[findRow(grid, positionMs).index + 1] ?? positionMs;
}
