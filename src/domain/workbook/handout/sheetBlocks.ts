import type {TFunction} from 'i18next';
import escape from 'lodash/escape';
import range from 'lodash/range';
import type {DocumentBlock} from '../../document/types';
import {getSheetGrid, type SheetGrid} from '../sheet/grid';
import {formatSectionDetails, formatSectionName} from '../sheet/labels';
import {groupNotesByRow} from '../sheet/notes';
import {groupClipsByRow, groupCuesByRow} from '../sheet/timelineItems';
import {ROW_LABEL_WIDTH_PX} from './handoutCss';
import {createRowBlocks, renderLine} from './rowBlocks';
import {layOutRow} from './rowLayout';
import type {HandoutContent} from './types';

function createSectionHeader(
  grid: SheetGrid,
  sectionIndex: number,
  name: string,
  t: TFunction,
): DocumentBlock {
  const {kind, beatsPerCount, silentCounts} = grid.sections[sectionIndex];
  const details = formatSectionDetails(grid, sectionIndex, t);
  const headingHtml = `<div class="sheet-heading"><h3 dir="auto">${escape(name)}</h3><span>${escape(details)}</span></div>`;
  const countsHtml = renderLine(
    escape(t('handout.columns.eight')),
    beatsPerCount,
    range(1, beatsPerCount + 1).map(
      count =>
        `<div>${silentCounts?.includes(count) ? `(${count})` : count}</div>`,
    ),
  );
  return {
    html:
      kind === 'rest'
        ? `${headingHtml}<div class="row end"></div>`
        : `${headingHtml}<div class="counts">${countsHtml}</div>`,
    keepWithNext: true,
  };
}

export function createSheetBlocks(
  {routine, moves}: Pick<HandoutContent, 'routine' | 'moves'>,
  widthPx: number,
  t: TFunction,
): DocumentBlock[] {
  const grid = getSheetGrid(routine);
  const notesByRow = groupNotesByRow(grid, routine.countNotes);
  const cuesByRow = groupCuesByRow(grid, routine.cues);
  const clipsByRow = groupClipsByRow(grid, routine.clips, moves);
  const blocks: DocumentBlock[] = [];
  let continuationHeader: DocumentBlock | undefined;

  for (const row of grid.rows) {
    const {index, sectionIndex} = row;
    if (row.startsSection) {
      const name = formatSectionName(grid, sectionIndex, t);
      blocks.push(createSectionHeader(grid, sectionIndex, name, t));
      continuationHeader = createSectionHeader(
        grid,
        sectionIndex,
        t('handout.continued', {name}),
        t,
      );
    }
    const content = {
      notes: notesByRow[index] ?? [],
      cues: cuesByRow[index] ?? [],
      clips: clipsByRow[index] ?? [],
    };
    const layout = layOutRow(row, content, widthPx - ROW_LABEL_WIDTH_PX, t);
    for (const block of createRowBlocks(row, layout, routine.trackNames, t)) {
      blocks.push({...block, continuationHeader});
    }
  }
  return blocks;
}
