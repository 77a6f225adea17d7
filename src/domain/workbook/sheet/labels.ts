import type {TFunction} from 'i18next';
import {getSectionEndMs} from '../../count/eights';
import {formatDuration} from '../../formatDuration';
import {
  findNearestPosition,
  getSheetGrid,
  type RoutineTiming,
  type SheetGrid,
  type SheetPosition,
  type SheetRow,
  type SheetStep,
} from './grid';

/** "Eight 5", or "Rest". */
export function formatRowLabel({eight}: SheetRow, t: TFunction): string {
  return eight
    ? t('countSheet.eight', {number: eight.number})
    : t('countSheet.rest');
}

/** "Eight 5 · 3&", or the row's label for a position without a step. */
export function formatPositionLabel(
  {row, step}: SheetPosition,
  t: TFunction,
): string {
  const rowLabel = formatRowLabel(row, t);
  return step ? `${rowLabel} · ${step.label}` : rowLabel;
}

/** Labels an item at `position`, adding `atMs` where there is no step. */
export function formatItemLabel(
  position: SheetPosition,
  atMs: number,
  t: TFunction,
): string {
  return `${formatRowLabel(position.row, t)} · ${formatStepLabel(position.step, atMs)}`;
}

/** "Eight 5 · 3&" for the step nearest `atMs`, or "Rest · 0:03". */
export function formatCountLabel(
  routine: RoutineTiming,
  atMs: number,
  t: TFunction,
): string {
  const position = findNearestPosition(getSheetGrid(routine), atMs);
  return formatItemLabel(position, atMs, t);
}

/** The stored name, "Rest", or "Section 2" for the second counted section. */
export function formatSectionName(
  {sections}: Pick<SheetGrid, 'sections'>,
  sectionIndex: number,
  t: TFunction,
): string {
  const {name, kind} = sections[sectionIndex];
  if (name) {
    return name;
  }
  if (kind === 'rest') {
    return t('countSheet.rest');
  }
  const number = sections
    .slice(0, sectionIndex + 1)
    .filter(section => section.kind === 'counted').length;
  return t('countSheet.section', {number});
}

export function formatSectionTime(
  {sections, durationMs}: SheetGrid,
  sectionIndex: number,
): string {
  const endMs = getSectionEndMs(sections, sectionIndex, durationMs);
  return `${formatDuration(sections[sectionIndex].startMs)}–${formatDuration(endMs)}`;
}

/** "120 BPM · 0:16–0:48". A rest has no tempo. */
export function formatSectionDetails(
  grid: SheetGrid,
  sectionIndex: number,
  t: TFunction,
): string {
  const {kind, bpm} = grid.sections[sectionIndex];
  const time = formatSectionTime(grid, sectionIndex);
  return kind === 'rest' ? time : `${t('common.bpmValue', {bpm})} · ${time}`;
}

/** "3&", or the time of an item that lies in a rest. */
export function formatStepLabel(step: SheetStep | null, atMs: number): string {
  return step?.label ?? formatDuration(atMs);
}
