import sortBy from 'lodash/sortBy';
import {getBeatPosition, getCountNumber, getStepTimeMs} from './beatMath';
import {createSection} from './section';
import {MAX_BPM, MIN_BPM, type CountSection} from './types';

const MAX_CORRECTION_PERCENT = 10;

/** Each reason has a message under `countEditor.refusal`. */
export type SectionRefusal =
  | 'bpmOutOfRange'
  | 'startOutOfRange'
  | 'startTaken'
  | 'crossesSection'
  | 'onlySection'
  | 'openingRestRequired';

export interface CountGrid {
  sections: readonly CountSection[];
  durationMs: number;
}

/** How the beats of one counted section moved. */
export interface BeatChange {
  /** The section's index before the edit. */
  sectionIndex: number;
  section: CountSection;
  /** The index that the edited section's first beat had before the edit. */
  firstBeatIndex: number;
  /** The same beats, placed more exactly, so the choreography follows them. */
  isCorrection: boolean;
}

export interface AcceptedEdit {
  ok: true;
  sections: CountSection[];
  beatChange?: BeatChange;
}

export type SectionEdit = AcceptedEdit | {ok: false; reason: SectionRefusal};

export function isBpmCorrection(oldBpm: number, newBpm: number): boolean {
  const changeInHundredths = Math.round(Math.abs(newBpm - oldBpm) * 100);
  return changeInHundredths <= oldBpm * MAX_CORRECTION_PERCENT;
}

/** Omits defaults, and counts that the cycle no longer has. */
function normalizeSection({
  name = '',
  firstCount = 1,
  silentCounts = [],
  ...section
}: CountSection): CountSection {
  const isInCycle = (count: number): boolean => count <= section.beatsPerCount;
  const remainingSilentCounts = sortBy(silentCounts.filter(isInCycle));
  return {
    ...section,
    ...(name.trim() !== '' && {name: name.trim()}),
    ...(firstCount > 1 && isInCycle(firstCount) && {firstCount}),
    ...(remainingSilentCounts.length > 0 && {
      silentCounts: remainingSilentCounts,
    }),
  };
}

function validateSection(
  {bpm, startMs}: CountSection,
  durationMs: number,
): SectionRefusal | null {
  if (bpm < MIN_BPM || bpm > MAX_BPM) {
    return 'bpmOutOfRange';
  }
  return startMs < 0 || startMs >= durationMs ? 'startOutOfRange' : null;
}

/** A section may replace the whole rest before it, but not a counted section. */
export function getMinStartMs(
  sections: readonly CountSection[],
  index: number,
): number {
  if (index === 0) {
    return 0;
  }
  const previous = sections[index - 1];
  return previous.kind === 'rest' ? previous.startMs : previous.startMs + 1;
}

/** Adds or removes an opening rest, so that the first section starts at 0. */
export function replaceSection(
  {sections, durationMs}: CountGrid,
  index: number,
  section: CountSection,
): SectionEdit {
  const reason = validateSection(section, durationMs);
  if (reason) {
    return {ok: false, reason};
  }
  const following = sections.slice(index + 1);
  if (
    section.startMs < getMinStartMs(sections, index) ||
    section.startMs >= (following[0]?.startMs ?? Infinity)
  ) {
    return {ok: false, reason: 'crossesSection'};
  }
  const preceding =
    index === 0
      ? [createSection({kind: 'rest', bpm: section.bpm})]
      : sections.slice(0, index);
  return {
    ok: true,
    sections: [
      ...preceding.filter(({startMs}) => startMs < section.startMs),
      normalizeSection(section),
      ...following,
    ],
  };
}

export function addSection(
  {sections, durationMs}: CountGrid,
  section: CountSection,
): SectionEdit {
  const reason = sections.some(({startMs}) => startMs === section.startMs)
    ? 'startTaken'
    : validateSection(section, durationMs);
  return reason
    ? {ok: false, reason}
    : {
        ok: true,
        sections: sortBy([...sections, normalizeSection(section)], 'startMs'),
      };
}

/**
 * The beats move with `startMs`, and stretch from it with `bpm`. A section that
 * moves by half a beat or more starts on count 1.
 */
export function updateSection(
  grid: CountGrid,
  index: number,
  changes: Partial<CountSection>,
): SectionEdit {
  const original = grid.sections[index];
  const startMs = changes.startMs ?? original.startMs;
  const isMoved = Math.abs(getBeatPosition(original, startMs)) >= 0.5;
  const section = {...original, ...(isMoved && {firstCount: 1}), ...changes};
  const edit = replaceSection(grid, index, section);
  if (!edit.ok || original.kind === 'rest' || section.kind === 'rest') {
    return edit;
  }
  const isCorrection = !isMoved && isBpmCorrection(original.bpm, section.bpm);
  return {
    ...edit,
    beatChange: {sectionIndex: index, section, firstBeatIndex: 0, isCorrection},
  };
}

/** Starts `section` as early in the piece as it can without moving a beat. */
function extendToStart(section: CountSection): CountSection {
  if (section.kind === 'rest') {
    return {...section, startMs: 0};
  }
  // A beat within a millisecond before 0 is at 0, since start times are rounded.
  const beatIndex = Math.floor(getBeatPosition(section, -1)) + 1;
  return {
    ...section,
    startMs: getStepTimeMs(section, beatIndex),
    firstCount: getCountNumber(section, beatIndex),
  };
}

/** The previous section fills the gap or, at the start, the next one does. */
export function deleteSection(grid: CountGrid, index: number): SectionEdit {
  const sections = grid.sections.filter(
    section => section !== grid.sections[index],
  );
  if (sections.length === 0) {
    return {ok: false, reason: 'onlySection'};
  }
  if (index > 0) {
    return {ok: true, sections};
  }
  const extended = extendToStart(sections[0]);
  const isUnchanged =
    grid.sections[0].kind === 'rest' &&
    extended.startMs === sections[0].startMs;
  return isUnchanged
    ? {ok: false, reason: 'openingRestRequired'}
    : replaceSection({...grid, sections}, 0, extended);
}
