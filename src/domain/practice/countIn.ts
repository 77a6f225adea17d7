import type {ActiveCountIn, CountIn} from '../clock/types';
import {
  findSectionIndex,
  getBeatDurationMs,
  getBeatPosition,
  getCountNumber,
  getStepTimeMs,
} from '../count/beatMath';
import type {CountSection} from '../count/types';

/** "5, 6, 7, 8" for eights; three counts for cycles in threes, such as a waltz. */
function getCountInLength({beatsPerCount}: CountSection): number {
  return beatsPerCount % 3 === 0 && beatsPerCount % 2 !== 0 ? 3 : 4;
}

/**
 * The counts that lead up to the count at `positionMs`, or to the first count
 * after a short rest. Null in a rest that is long enough for its own lead-in.
 */
export function planCountIn(
  sections: readonly CountSection[],
  positionMs: number,
): CountIn | null {
  const sectionIndex = findSectionIndex(sections, positionMs);
  const isCounted = sections[sectionIndex]?.kind === 'counted';
  const section: CountSection | undefined =
    sections[isCounted ? sectionIndex : sectionIndex + 1];
  if (section?.kind !== 'counted') {
    return null;
  }
  const beatIndex = Math.max(
    0,
    Math.floor(getBeatPosition(section, positionMs)),
  );
  const targetMs = getStepTimeMs(section, beatIndex);
  const startMs = Math.min(positionMs, targetMs);
  const length = getCountInLength(section);
  const beatMs = getBeatDurationMs(section.bpm);
  const delayMs = length * beatMs - (targetMs - startMs);
  const counts = Array.from({length}, (_value, index) =>
    getCountNumber(section, beatIndex - length + index),
  );
  return delayMs > 0 ? {counts, beatMs, startMs, delayMs} : null;
}

/** The count being called at `timeMs`, or null once the count-in is over. */
export function getCountInCount(
  countIn: ActiveCountIn | null,
  timeMs: number,
): number | null {
  'worklet';
  if (!countIn) {
    return null;
  }
  const index = Math.floor((timeMs - countIn.startTimeMs) / countIn.intervalMs);
  return countIn.counts[index] ?? null;
}
