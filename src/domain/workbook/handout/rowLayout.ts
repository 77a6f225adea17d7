import type {TFunction} from 'i18next';
import sumBy from 'lodash/sumBy';
import {getCueText} from '../../routine/labels';
import {
  getStepsPerCount,
  listCounts,
  listSteps,
  type SheetRow,
  type SheetStep,
} from '../sheet/grid';
import {formatStepLabel} from '../sheet/labels';
import type {PositionedNote} from '../sheet/notes';
import {
  getFirstColumn,
  type ClipSpan,
  type PositionedCue,
} from '../sheet/timelineItems';

// These only choose between a cell and a line below it. Heights are measured.
const AVERAGE_CHARACTER_WIDTH_PX = 6.3;
const CELL_PADDING_PX = 9;
const MAX_CELL_LINE_COUNT = 4;
const MAX_CLIP_LINE_COUNT = 2;

export interface RowContent {
  notes: readonly PositionedNote[];
  cues: readonly PositionedCue[];
  clips: readonly ClipSpan[];
}

export interface RowEntry {
  kind: 'note' | 'cue' | 'clip';
  step: SheetStep | null;
  label: string;
  text: string;
}

export interface RowLayout {
  cells: {count: number; entries: RowEntry[]; hasOverflow: boolean}[];
  clips: (ClipSpan & {hasOverflow: boolean})[];
  /** Printed across the page, under the cells. */
  overflowEntries: RowEntry[];
}

/** Whether `texts` fit in `lineCount` lines, breaking only at spaces and hyphens. */
function canFitTexts(
  texts: readonly string[],
  widthPx: number,
  lineCount: number,
): boolean {
  const lineLength = Math.floor(
    (widthPx - CELL_PADDING_PX) / AVERAGE_CHARACTER_WIDTH_PX,
  );
  return (
    texts.every(text =>
      text.split(/[\s-]/).every(word => word.length <= lineLength),
    ) && sumBy(texts, text => Math.ceil(text.length / lineLength)) <= lineCount
  );
}

function listEntries({notes, cues}: RowContent, t: TFunction): RowEntry[] {
  return [
    ...cues.map(({cue, step}): RowEntry => ({
      kind: 'cue',
      step,
      label: formatStepLabel(step, cue.atMs),
      text: getCueText(cue, t),
    })),
    ...notes.map(({note, step}): RowEntry => ({
      kind: 'note',
      step,
      label:
        note.scope === 'row'
          ? t('handout.rowNote')
          : formatStepLabel(step, note.atMs),
      text: note.text.trim(),
    })),
  ];
}

/** Puts short text in its cell, and any other text on a line of its own. */
export function layOutRow(
  row: SheetRow,
  content: RowContent,
  cellsWidthPx: number,
  t: TFunction,
): RowLayout {
  const cellWidthPx = cellsWidthPx / row.section.beatsPerCount;
  const columnWidthPx = row.eight
    ? cellWidthPx / getStepsPerCount(row.section)
    : cellsWidthPx;
  const entries = listEntries(content, t);
  const overflowEntries = entries.filter(entry => !entry.step);

  const cells = listCounts(row).map(({count}) => {
    const cell: RowLayout['cells'][number] = {
      count,
      entries: [],
      hasOverflow: false,
    };
    for (const entry of entries.filter(({step}) => step?.count === count)) {
      const texts = [...cell.entries, entry].map(({text}) => text);
      if (canFitTexts(texts, cellWidthPx, MAX_CELL_LINE_COUNT)) {
        cell.entries.push(entry);
      } else {
        cell.hasOverflow = true;
        overflowEntries.push(entry);
      }
    }
    return cell;
  });

  const clips = content.clips.map(clip => {
    const widthPx = (clip.endColumn - clip.startColumn) * columnWidthPx;
    const hasOverflow = !canFitTexts([clip.name], widthPx, MAX_CLIP_LINE_COUNT);
    if (hasOverflow) {
      const step =
        listSteps(row)[clip.startColumn - getFirstColumn(row)] ?? null;
      const label = formatStepLabel(step, row.startMs);
      overflowEntries.push({kind: 'clip', step, label, text: clip.name});
    }
    return {...clip, hasOverflow};
  });

  return {cells, clips, overflowEntries};
}
