import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type {TimeRange} from '../../clock/types';
import {getBeatPosition, getStepTimeMs} from '../../count/beatMath';
import {SUBDIVISION_SYLLABLES} from '../../count/countAt';
import {getSectionEndMs, listEights} from '../../count/eights';
import {snapToCount} from '../../count/snapToCount';
import type {CountSection, Eight} from '../../count/types';
import type {Routine} from '../../routine/types';
import {findStartedIndex} from './findStartedIndex';

export type RoutineTiming = Pick<Routine, 'sections' | 'musicDurationMs'>;

export interface SheetRow extends TimeRange {
  index: number;
  section: CountSection;
  sectionIndex: number;
  startsSection: boolean;
  /** Null for a rest. */
  eight: Eight | null;
}

/** A count, or one of its subdivisions. */
export interface SheetStep {
  /** Zero-based within the row. */
  index: number;
  atMs: number;
  count: number;
  subdivisionIndex: number;
  /** "3", or "3&". */
  label: string;
}

export interface SheetPosition {
  row: SheetRow;
  /** Null in a rest, and for a note on the whole row. */
  step: SheetStep | null;
}

/** Has at least one row. */
export interface SheetGrid {
  sections: readonly CountSection[];
  durationMs: number;
  rows: SheetRow[];
  rowStartsMs: number[];
}

function createSheetGrid(
  sections: readonly CountSection[],
  durationMs: number,
): SheetGrid {
  const eights = listEights(sections, durationMs);
  const eightSpans = eights.map(eight => ({
    sectionIndex: eight.sectionIndex,
    startMs: eight.startMs,
    endMs: eight.endMs,
    eight,
  }));
  const sectionSpans = sections.map(({startMs}, sectionIndex) => ({
    sectionIndex,
    startMs,
    endMs: getSectionEndMs(sections, sectionIndex, durationMs),
    eight: null,
  }));
  const restSpans = sectionSpans.filter(
    span =>
      sections[span.sectionIndex].kind === 'rest' && span.startMs < durationMs,
  );
  const spans = sortBy([...eightSpans, ...restSpans], span => span.startMs);
  const rows = (spans.length > 0 ? spans : [sectionSpans[0]]).map(
    (span, index) => ({
      ...span,
      index,
      section: sections[span.sectionIndex],
      startsSection: span.startMs === sections[span.sectionIndex].startMs,
    }),
  );
  const rowStartsMs = rows.map(row => row.startMs);
  return {sections, durationMs, rows, rowStartsMs};
}

const gridCache = new WeakMap<readonly CountSection[], SheetGrid>();

/** Returns the same object until the sections or the duration change. */
export function getSheetGrid({
  sections,
  musicDurationMs,
}: RoutineTiming): SheetGrid {
  let grid = gridCache.get(sections);
  if (grid?.durationMs !== musicDurationMs) {
    grid = createSheetGrid(sections, musicDurationMs);
    gridCache.set(sections, grid);
  }
  return grid;
}

/** A section that displays whole counts still takes notes on the "&". */
function getSyllables({subdivision}: CountSection): readonly string[] {
  return SUBDIVISION_SYLLABLES[subdivision === 'none' ? 'eighth' : subdivision];
}

export function getStepsPerCount(section: CountSection): number {
  return getSyllables(section).length + 1;
}

function countSteps(section: CountSection, eight: Eight): number {
  const stepsPerCount = getStepsPerCount(section);
  const lastStepIndex = Math.floor(
    getBeatPosition(section, eight.endMs - 1, stepsPerCount),
  );
  return Math.min(
    eight.beatCount * stepsPerCount,
    lastStepIndex + 1 - eight.firstBeatIndex * stepsPerCount,
  );
}

function createStep(
  section: CountSection,
  eight: Eight,
  index: number,
): SheetStep {
  const stepsPerCount = getStepsPerCount(section);
  const count = eight.firstCount + Math.floor(index / stepsPerCount);
  const subdivisionIndex = index % stepsPerCount;
  return {
    index,
    atMs: getStepTimeMs(
      section,
      eight.firstBeatIndex * stepsPerCount + index,
      stepsPerCount,
    ),
    count,
    subdivisionIndex,
    label: `${count}${getSyllables(section)[subdivisionIndex - 1] ?? ''}`,
  };
}

/** Every count and subdivision of `row`, in order. Empty for a rest. */
export function listSteps({section, eight}: SheetRow): SheetStep[] {
  return eight
    ? range(countSteps(section, eight)).map(index =>
        createStep(section, eight, index),
      )
    : [];
}

/** The first step of each count of `row`. */
export function listCounts(row: SheetRow): SheetStep[] {
  return listSteps(row).filter(step => step.subdivisionIndex === 0);
}

/** The row that contains `atMs`, or the first or last row outside the grid. */
export function findRow(grid: SheetGrid, atMs: number): SheetRow {
  return grid.rows[Math.max(0, findStartedIndex(grid.rowStartsMs, atMs))];
}

/** From 0 to the row's step count. A rest counts as a single step. */
export function findNearestStepBoundary(row: SheetRow, atMs: number): number {
  const {section, eight} = row;
  if (!eight) {
    return atMs > row.startMs ? 1 : 0;
  }
  const stepsPerCount = getStepsPerCount(section);
  return clamp(
    Math.round(getBeatPosition(section, atMs, stepsPerCount)) -
      eight.firstBeatIndex * stepsPerCount,
    0,
    countSteps(section, eight),
  );
}

/** The position nearest `atMs`. Every time has one, so no note is hidden. */
export function findNearestPosition(
  grid: SheetGrid,
  atMs: number,
): SheetPosition {
  const snappedMs = snapToCount(
    grid.sections,
    atMs,
    getStepsPerCount(findRow(grid, atMs).section),
  );
  const row = findRow(grid, snappedMs);
  const {section, eight} = row;
  if (!eight) {
    return {row, step: null};
  }
  const stepIndex = Math.min(
    findNearestStepBoundary(row, snappedMs),
    countSteps(section, eight) - 1,
  );
  return {row, step: createStep(section, eight, stepIndex)};
}
