import findLast from 'lodash/findLast';
import type {TimeRange} from '../clock/types';
import {getBeatPosition, getStepTimeMs} from '../count/beatMath';
import {listEights} from '../count/eights';
import type {CountSection, Eight} from '../count/types';

export type StepDirection = 'previous' | 'next';

/** The eights with at least half a beat inside `range`, cut to fit it. */
export function listEightsInRange(
  sections: readonly CountSection[],
  range: TimeRange,
): Eight[] {
  if (!Number.isFinite(range.endMs)) {
    return [];
  }
  return listEights(sections, range.endMs)
    .map(eight => ({...eight, startMs: Math.max(eight.startMs, range.startMs)}))
    .filter(
      ({sectionIndex, startMs, endMs}) =>
        getBeatPosition({...sections[sectionIndex], startMs}, endMs) >= 0.5,
    );
}

export function listCountPositions(
  sections: readonly CountSection[],
  eights: readonly Eight[],
): number[] {
  return eights.flatMap(eight =>
    Array.from({length: eight.beatCount}, (_value, index) =>
      getStepTimeMs(sections[eight.sectionIndex], eight.firstBeatIndex + index),
    ).filter(positionMs => positionMs >= eight.startMs),
  );
}

/** The nearest of the sorted `targetsMs` that lies in `direction`. */
export function findStepTarget(
  targetsMs: readonly number[],
  positionMs: number,
  direction: StepDirection,
): number | undefined {
  return direction === 'next'
    ? targetsMs.find(targetMs => targetMs > positionMs)
    : findLast(targetsMs, targetMs => targetMs < positionMs);
}
