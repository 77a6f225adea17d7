import {MINUTE_MS} from '../timeUnits';
import {alignSection} from './alignSection';
import {
  findEditedIndex,
  TAP_TOLERANCE_MS,
  type EditableGrid,
} from './beatEdits';
import {getBeatDurationMs, getBeatOffset} from './beatMath';
import {getSectionEndMs} from './eights';
import {estimateBeat, findMultiple, fitTaps, type TapRuns} from './fitTaps';
import {roundBpm} from './parseBpm';
import {
  addSection,
  getMinStartMs,
  isBpmCorrection,
  updateSection,
  type SectionEdit,
} from './sectionEdits';
import {suggestSection} from './suggestSection';
import type {TapLine} from './tapLine';
import type {CountSection} from './types';

/** Taps this far into a section say less about its start than its counts do. */
const MIN_REFINEMENT_BEATS = 32;
/** A first tap is the least exact, and may precede the section that it starts. */
const FIRST_TAP_TOLERANCE_MS = 150;

export function findTappedIndex(
  sections: readonly CountSection[],
  firstTapMs: number,
): number {
  return findEditedIndex(sections, firstTapMs + FIRST_TAP_TOLERANCE_MS);
}

/**
 * Prefers the current tempo, then a whole number, as most recordings have,
 * while it is within two standard errors of the measured one.
 */
function chooseBpm(
  beatMs: number,
  beatErrorMs: number,
  currentBpm: number | undefined,
): number {
  const bpm = MINUTE_MS / beatMs;
  const margin = (2 * bpm * beatErrorMs) / beatMs;
  const preferredBpm = [currentBpm, Math.round(bpm)].find(
    candidate => candidate !== undefined && Math.abs(candidate - bpm) <= margin,
  );
  return preferredBpm ?? roundBpm(bpm);
}

/** The tempo that joins the section's start to distant taps, if their counts agree. */
function refineBpm(section: CountSection, line: TapLine): number | undefined {
  const {beat, margin} = estimateBeat(line, section.startMs);
  const beatOffset = getBeatOffset(section);
  const openingOne = findMultiple(
    {beat: beat - beatOffset, margin},
    section.beatsPerCount,
  );
  if (openingOne === undefined || openingOne > -MIN_REFINEMENT_BEATS) {
    return undefined;
  }
  const beatCount = line.center.beatIndex - openingOne - beatOffset;
  return chooseBpm(
    (line.center.timeMs - section.startMs) / beatCount,
    line.jitterMs / Math.sqrt(line.tapCount) / beatCount,
    section.bpm,
  );
}

function getFirstTapMs({center}: TapLine, bpm: number): number {
  return center.timeMs - center.beatIndex * getBeatDurationMs(bpm);
}

/** Taps that begin in a rest, or in its lead-in, start the counts there. */
function startCountsAt(
  grid: EditableGrid,
  index: number,
  bpm: number,
  firstTapMs: number,
): SectionEdit {
  const {sections} = grid;
  const section = sections[index];
  const minStartMs =
    section.kind === 'rest' ? section.startMs : getMinStartMs(sections, index);
  const startMs = Math.max(minStartMs, Math.round(firstTapMs));
  return section.kind === 'rest' && startMs > section.startMs
    ? addSection(grid, {...suggestSection(sections, startMs), bpm, startMs})
    : updateSection(grid, index, {
        kind: 'counted',
        bpm,
        startMs,
        firstCount: 1,
      });
}

/**
 * Fits the section under the first tap to the taps inside it. Returns null
 * until there are enough steady taps.
 */
export function applyTaps(
  grid: EditableGrid,
  runs: TapRuns,
): SectionEdit | null {
  const {sections, isFreeClock, isPlaceholder} = grid;
  const index = findTappedIndex(sections, runs[0][0]);
  const section = sections[index];
  const endMs = isFreeClock
    ? Infinity
    : getSectionEndMs(sections, index, Infinity);
  const line = fitTaps(
    runs.map(run => run.filter(timeMs => timeMs < endMs)),
    section.beatsPerCount,
  );
  if (!line) {
    return null;
  }
  const hasTempo = !isPlaceholder && section.kind === 'counted';
  const bpm = chooseBpm(
    line.beatMs,
    line.jitterMs / line.beatSpread,
    hasTempo ? section.bpm : undefined,
  );
  if (isFreeClock && section.kind === 'counted') {
    return updateSection(grid, index, {bpm});
  }
  const firstTapMs = getFirstTapMs(line, bpm);
  const isInLeadIn = firstTapMs < section.startMs - getBeatDurationMs(bpm) / 2;
  if (section.kind === 'rest' || isInLeadIn) {
    return startCountsAt(grid, index, bpm, firstTapMs);
  }
  const refinedBpm = hasTempo ? refineBpm(section, line) : undefined;
  if (refinedBpm !== undefined && isBpmCorrection(section.bpm, refinedBpm)) {
    return updateSection(grid, index, {bpm: refinedBpm});
  }
  return alignSection(grid, index, {
    bpm,
    countOneMs: firstTapMs,
    toleranceMs: TAP_TOLERANCE_MS,
    isCorrection: isBpmCorrection(section.bpm, bpm),
  });
}
