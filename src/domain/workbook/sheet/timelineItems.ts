import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {Move} from '../../move/types';
import type {Cue, TimelineClip} from '../../routine/types';
import {
  findNearestPosition,
  findNearestStepBoundary,
  getStepsPerCount,
  type SheetGrid,
  type SheetPosition,
  type SheetRow,
} from './grid';
import type {ItemsByRow} from './notes';

export interface PositionedCue extends SheetPosition {
  cue: Cue;
}

/** The part of a clip within one row. Columns are steps from count 1. */
export interface ClipSpan {
  track: number;
  /** Several names when clips shorter than a step share one. */
  name: string;
  startColumn: number;
  /** Exclusive. */
  endColumn: number;
  /** The clip began in an earlier row. */
  isContinuation: boolean;
}

export function groupCuesByRow(
  grid: SheetGrid,
  cues: readonly Cue[],
): ItemsByRow<PositionedCue> {
  const positionedCues = sortBy(cues, cue => cue.atMs).map(cue => ({
    cue,
    ...findNearestPosition(grid, cue.atMs),
  }));
  return groupBy(positionedCues, ({row}) => row.index);
}

/** Non-zero in an eight that begins in mid-phrase. */
export function getFirstColumn({section, eight}: SheetRow): number {
  return eight ? (eight.firstCount - 1) * getStepsPerCount(section) : 0;
}

/** Sorted by track, then time. Spans on one track never overlap. */
export function groupClipsByRow(
  grid: SheetGrid,
  clips: readonly TimelineClip[],
  moves: Partial<Record<string, Pick<Move, 'name'>>>,
): ItemsByRow<ClipSpan> {
  const spansByRow: ItemsByRow<ClipSpan> = {};

  function addSpan(rowIndex: number, span: ClipSpan): void {
    const spans = (spansByRow[rowIndex] ??= []);
    const previous: ClipSpan | undefined = spans[spans.length - 1];
    if (
      previous?.track === span.track &&
      previous.endColumn > span.startColumn
    ) {
      previous.name += `, ${span.name}`;
      previous.endColumn = Math.max(previous.endColumn, span.endColumn);
    } else {
      spans.push(span);
    }
  }

  for (const clip of sortBy(clips, ['track', 'startMs'])) {
    const start = findNearestPosition(grid, clip.startMs);
    for (let index = start.row.index; index < grid.rows.length; index += 1) {
      const row = grid.rows[index];
      const isContinuation = row !== start.row;
      const startIndex = isContinuation ? 0 : (start.step?.index ?? 0);
      const endIndex = findNearestStepBoundary(row, clip.endMs);
      if (isContinuation && endIndex === 0) {
        break;
      }
      addSpan(index, {
        track: clip.track,
        name: moves[clip.moveId]?.name ?? '',
        startColumn: getFirstColumn(row) + startIndex,
        endColumn: getFirstColumn(row) + Math.max(endIndex, startIndex + 1),
        isContinuation,
      });
    }
  }
  return spansByRow;
}

/** One list of spans per track that has any, in track order. */
export function splitSpansByTrack<Span extends ClipSpan>(
  spans: readonly Span[],
): Span[][] {
  return Object.values(groupBy(spans, span => span.track));
}
