import {alignSection, getCountOneMs} from './alignSection';
import {findSectionIndex, getBeatDurationMs} from './beatMath';
import {countAt} from './countAt';
import {roundBpm} from './parseBpm';
import {
  addSection,
  updateSection,
  type CountGrid,
  type SectionEdit,
} from './sectionEdits';
import {suggestSection} from './suggestSection';
import type {CountSection} from './types';

export const NUDGE_MS = 10;
/** How far a careful tap may be from the beat that it means. */
export const TAP_TOLERANCE_MS = 50;

export interface EditableGrid extends CountGrid {
  /** The sections are a placeholder, so their tempo and phase mean nothing. */
  isPlaceholder: boolean;
  /** No sound plays, so the counts have a tempo but no phase to match. */
  isFreeClock: boolean;
}

/** The section at `positionMs` or, in a lead-in, the one being counted in. */
export function findEditedIndex(
  sections: readonly CountSection[],
  positionMs: number,
): number {
  'worklet';
  return (
    countAt(sections, positionMs)?.sectionIndex ??
    Math.max(0, findSectionIndex(sections, positionMs))
  );
}

/** Halves or doubles the tempo. The section's first 1 does not move. */
export function scaleTempo(
  grid: EditableGrid,
  index: number,
  factor: 0.5 | 2,
): SectionEdit {
  const section = grid.sections[index];
  const bpm = roundBpm(section.bpm * factor);
  const openingOneMs = getCountOneMs(section);
  if (grid.isFreeClock || openingOneMs === section.startMs) {
    return updateSection(grid, index, {bpm});
  }
  const cycleMs = section.beatsPerCount * getBeatDurationMs(section.bpm);
  return alignSection(grid, index, {bpm, countOneMs: openingOneMs + cycleMs});
}

export function shiftBeats(
  grid: CountGrid,
  index: number,
  offsetMs: number,
): SectionEdit {
  const section = grid.sections[index];
  return alignSection(grid, index, {
    bpm: section.bpm,
    countOneMs: getCountOneMs(section) + offsetMs,
    isCorrection: Math.abs(offsetMs) < getBeatDurationMs(section.bpm) / 2,
  });
}

/** Moves every count onto its "&". */
export function shiftToOffBeat(grid: CountGrid, index: number): SectionEdit {
  const beatMs = getBeatDurationMs(grid.sections[index].bpm);
  return shiftBeats(grid, index, beatMs / 2);
}

/** Makes the beats that are now called `count` the 1. */
export function renumberFromCount(
  grid: CountGrid,
  index: number,
  count: number,
): SectionEdit {
  const beatMs = getBeatDurationMs(grid.sections[index].bpm);
  return shiftBeats(grid, index, (count - 1) * beatMs);
}

/** Puts a 1 exactly at `positionMs`. In a rest, counting starts there. */
export function setCountOne(
  grid: EditableGrid,
  positionMs: number,
): SectionEdit {
  const countOneMs = Math.floor(positionMs);
  // A press just before a section means that section's first beat.
  const index = findEditedIndex(grid.sections, countOneMs + TAP_TOLERANCE_MS);
  const section = grid.sections[index];
  if (section.kind === 'rest' && countOneMs > section.startMs) {
    return addSection(grid, suggestSection(grid.sections, countOneMs));
  }
  if (
    section.kind === 'rest' ||
    grid.isPlaceholder ||
    countOneMs < section.startMs
  ) {
    return updateSection(grid, index, {
      kind: 'counted',
      startMs: countOneMs,
      firstCount: 1,
    });
  }
  const {bpm, beatsPerCount} = section;
  const beat = (countOneMs - getCountOneMs(section)) / getBeatDurationMs(bpm);
  const nearestOne = Math.round(beat / beatsPerCount) * beatsPerCount;
  return alignSection(grid, index, {
    bpm,
    countOneMs,
    isCorrection: Math.abs(beat - nearestOne) < 0.5,
  });
}
