import {
  getBeatDurationMs,
  getBeatOffset,
  getBeatPosition,
  getCountNumber,
} from './beatMath';
import {
  getMinStartMs,
  replaceSection,
  type CountGrid,
  type SectionEdit,
} from './sectionEdits';
import type {CountSection} from './types';

export interface Alignment {
  bpm: number;
  /** The time of any count 1. May be fractional, or outside the section. */
  countOneMs: number;
  /** A beat at most this far before the earliest allowed start moves onto it. */
  toleranceMs?: number;
  isCorrection?: boolean;
}

/** Where the section's opening cycle has, or would have had, its count 1. */
export function getCountOneMs(section: CountSection): number {
  return (
    section.startMs - getBeatOffset(section) * getBeatDurationMs(section.bpm)
  );
}

/** Beat indexes are counted from `alignment.countOneMs`. */
function chooseStartBeat(
  sections: readonly CountSection[],
  index: number,
  {bpm, countOneMs, toleranceMs = 0.5}: Alignment,
): number {
  const {startMs, beatsPerCount, firstCount = 1} = sections[index];
  const beatMs = getBeatDurationMs(bpm);
  const currentBeat = (startMs - countOneMs) / beatMs;
  const minBeat = Math.ceil(
    (getMinStartMs(sections, index) - toleranceMs - countOneMs) / beatMs,
  );
  const nearestBeat = Math.max(minBeat, Math.round(currentBeat));
  if (sections[index - 1]?.kind === 'counted') {
    return nearestBeat;
  }
  // After a rest, counting starts on a 1 and the lead-in covers the pickup.
  // Of two equally near, the earlier leaves less music uncounted.
  const nearestOne =
    Math.ceil(Math.round(currentBeat) / beatsPerCount - 0.5) * beatsPerCount;
  if (firstCount > 1) {
    const isOneAdjacent = Math.abs(nearestOne - nearestBeat) <= 1;
    return isOneAdjacent && nearestOne === minBeat ? nearestOne : nearestBeat;
  }
  // An eight that has lost only its 1 is kept, and starts on 2.
  return nearestOne >= minBeat - 1
    ? Math.max(nearestOne, minBeat)
    : nearestOne + beatsPerCount;
}

/** Gives a section a new tempo and phase, and starts it on a beat near its old start. */
export function alignSection(
  grid: CountGrid,
  index: number,
  alignment: Alignment,
): SectionEdit {
  const {bpm, countOneMs, isCorrection = false} = alignment;
  const original = grid.sections[index];
  const startBeat = chooseStartBeat(grid.sections, index, alignment);
  const section: CountSection = {
    ...original,
    bpm,
    startMs: Math.max(
      getMinStartMs(grid.sections, index),
      Math.round(countOneMs + startBeat * getBeatDurationMs(bpm)),
    ),
    firstCount: getCountNumber({...original, firstCount: 1}, startBeat),
  };
  const edit = replaceSection(grid, index, section);
  if (!edit.ok) {
    return edit;
  }
  const firstBeatIndex = -Math.round(
    getBeatPosition(section, original.startMs),
  );
  return {
    ...edit,
    beatChange: {sectionIndex: index, section, firstBeatIndex, isCorrection},
  };
}
