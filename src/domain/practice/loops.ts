import findLastIndex from 'lodash/findLastIndex';
import type {TimeRange} from '../clock/types';
import type {Eight} from '../count/types';
import type {StepDirection} from './stepping';

/** Inclusive indexes into a list of eights. */
export interface EightSpan {
  firstIndex: number;
  lastIndex: number;
}

/** The eight at `positionMs`; in a rest the next one, or else the last. */
function findEightIndex(eights: readonly Eight[], positionMs: number): number {
  const index = eights.findIndex(eight => eight.endMs > positionMs);
  return index === -1 ? eights.length - 1 : index;
}

/** The eights that `range` overlaps, at least one. `eights` must not be empty. */
export function findEightSpan(
  eights: readonly Eight[],
  range: TimeRange,
): EightSpan {
  const firstIndex = findEightIndex(eights, range.startMs);
  const lastIndex = findLastIndex(eights, eight => eight.startMs < range.endMs);
  return {firstIndex, lastIndex: Math.max(firstIndex, lastIndex)};
}

export function getSpanRange(
  eights: readonly Eight[],
  {firstIndex, lastIndex}: EightSpan,
): TimeRange {
  return {startMs: eights[firstIndex].startMs, endMs: eights[lastIndex].endMs};
}

/** A loop of the eight at `positionMs`. `eights` must not be empty. */
export function getEightLoop(
  eights: readonly Eight[],
  positionMs: number,
): TimeRange {
  const {startMs, endMs} = eights[findEightIndex(eights, positionMs)];
  return {startMs, endMs};
}

/** `loop` moved by one eight, or null if it would leave `eights`. */
export function shiftLoop(
  eights: readonly Eight[],
  loop: TimeRange,
  direction: StepDirection,
): TimeRange | null {
  const offset = direction === 'next' ? 1 : -1;
  const span = findEightSpan(eights, loop);
  const firstIndex = span.firstIndex + offset;
  const lastIndex = span.lastIndex + offset;
  return firstIndex >= 0 && lastIndex < eights.length
    ? getSpanRange(eights, {firstIndex, lastIndex})
    : null;
}
