import type {TimeRange} from './types';

export const UNBOUNDED_RANGE: TimeRange = {startMs: 0, endMs: Infinity};

export function isInRange(range: TimeRange, positionMs: number): boolean {
  return positionMs >= range.startMs && positionMs < range.endMs;
}

/** `endMs` belongs to the next count, so the last position is 1 ms before it. */
export function clampToRange(range: TimeRange, positionMs: number): number {
  return Math.max(range.startMs, Math.min(positionMs, range.endMs - 1));
}

/** Null when the ranges do not overlap. */
export function intersectRanges(
  first: TimeRange,
  second: TimeRange,
): TimeRange | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? {startMs, endMs} : null;
}

/** Ends `range` with the media. A `durationMs` of 0 means unknown. */
export function limitRange(range: TimeRange, durationMs: number): TimeRange {
  return {...range, endMs: Math.min(range.endMs, durationMs || Infinity)};
}
