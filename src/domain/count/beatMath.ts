import {MINUTE_MS} from '../timeUnits';
import type {CountSection} from './types';

// Tempo is handled in hundredths of a BPM so that a position exactly on a beat
// divides without floating-point error. The clock calls these on the UI thread.
const CENTI_BPM_PERIOD_MS = 6_000_000;

export function getBeatDurationMs(bpm: number): number {
  'worklet';
  return MINUTE_MS / bpm;
}

/** Fractional beats from the section's start; negative before it. */
export function getBeatPosition(
  section: CountSection,
  positionMs: number,
  stepsPerBeat: number = 1,
): number {
  'worklet';
  const stepRate = Math.round(section.bpm * 100) * stepsPerBeat;
  return ((positionMs - section.startMs) * stepRate) / CENTI_BPM_PERIOD_MS;
}

/** The first whole millisecond at or after step `stepIndex` of the section. */
export function getStepTimeMs(
  section: CountSection,
  stepIndex: number,
  stepsPerBeat: number = 1,
): number {
  'worklet';
  const stepRate = Math.round(section.bpm * 100) * stepsPerBeat;
  return (
    section.startMs + Math.ceil((stepIndex * CENTI_BPM_PERIOD_MS) / stepRate)
  );
}

/** Beats of the opening cycle that precede the section's start. */
export function getBeatOffset(section: CountSection): number {
  'worklet';
  return (section.firstCount ?? 1) - 1;
}

/** The one-based count of `beatIndex`, which is negative in a lead-in. */
export function getCountNumber(
  section: CountSection,
  beatIndex: number,
): number {
  'worklet';
  const cycleLength = section.beatsPerCount;
  const remainder = (beatIndex + getBeatOffset(section)) % cycleLength;
  return ((remainder + cycleLength) % cycleLength) + 1;
}

/** Index of the section active at `positionMs`, or -1 before the first. */
export function findSectionIndex(
  sections: readonly CountSection[],
  positionMs: number,
): number {
  'worklet';
  let index = sections.length - 1;
  while (index >= 0 && sections[index].startMs > positionMs) {
    index -= 1;
  }
  return index;
}

/** Beats before `endMs`, ignoring a final fragment under half a beat. */
export function countBeats(section: CountSection, endMs: number): number {
  'worklet';
  return section.kind === 'rest'
    ? 0
    : Math.max(0, Math.round(getBeatPosition(section, endMs)));
}

export function countEights(section: CountSection, endMs: number): number {
  'worklet';
  const beatCount = countBeats(section, endMs);
  return beatCount === 0
    ? 0
    : Math.ceil((beatCount + getBeatOffset(section)) / section.beatsPerCount);
}
