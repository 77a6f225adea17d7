import type {TFunction} from 'i18next';
import escape from 'lodash/escape';
import range from 'lodash/range';
import {createTextBlock} from '../../document/textBlock';
import type {DocumentBlock} from '../../document/types';
import {formatDuration} from '../../formatDuration';
import {getTrackName} from '../../routine/labels';
import {getStepsPerCount, type SheetRow} from '../sheet/grid';
import {splitSpansByTrack} from '../sheet/timelineItems';
import type {RowEntry, RowLayout} from './rowLayout';

export function renderLine(
  labelHtml: string,
  columnCount: number,
  cellsHtml: readonly string[],
): string {
  const columns = `grid-template-columns: repeat(${columnCount}, minmax(0, 1fr))`;
  return `<div class="line"><div class="line-label">${labelHtml}</div><div class="cells" style="${columns}">${cellsHtml.join('')}</div></div>`;
}

function renderCellEntry({kind, step, label, text}: RowEntry): string {
  const prefix = step?.subdivisionIndex ? `<b>${escape(label)}</b> ` : '';
  const className = kind === 'cue' ? ' class="cue"' : '';
  return `<div>${prefix}<bdi${className}>${escape(text)}</bdi></div>`;
}

function renderCountLine(
  row: SheetRow,
  {cells}: RowLayout,
  t: TFunction,
): string {
  const {eight, section} = row;
  const labelHtml = `<b>${eight?.number ?? escape(t('countSheet.rest'))}</b>${formatDuration(row.startMs)}`;
  if (!eight) {
    return renderLine(labelHtml, 1, ['<div class="cell"></div>']);
  }
  const cellsHtml = range(1, section.beatsPerCount + 1).map(count => {
    const cell = cells.find(candidate => candidate.count === count);
    if (!cell) {
      return '<div class="missing"></div>';
    }
    const className = section.silentCounts?.includes(count)
      ? 'cell silent'
      : 'cell';
    const overflowHtml = cell.hasOverflow
      ? `<i>${escape(t('handout.seeBelow'))}</i>`
      : '';
    return `<div class="${className}">${cell.entries.map(renderCellEntry).join('')}${overflowHtml}</div>`;
  });
  return renderLine(labelHtml, section.beatsPerCount, cellsHtml);
}

function renderClipLines(
  {eight, section}: SheetRow,
  {clips}: RowLayout,
  trackNames: readonly string[],
  t: TFunction,
): string {
  const columnCount = eight
    ? section.beatsPerCount * getStepsPerCount(section)
    : 1;
  const linesHtml = splitSpansByTrack(clips).map(spans => {
    const {track} = spans[0];
    const trackName =
      trackNames.length > 1
        ? getTrackName(trackNames, track, t)
        : trackNames[track];
    const spansHtml = spans.map(span => {
      const className = span.isContinuation ? 'clip continuation' : 'clip';
      const columns = `grid-column: ${span.startColumn + 1} / ${span.endColumn + 1}`;
      const nameHtml = span.hasOverflow
        ? '↓'
        : `<bdi>${escape(span.name)}</bdi>`;
      return `<div class="${className}" style="${columns}">${nameHtml}</div>`;
    });
    return renderLine(
      `<bdi>${escape(trackName)}</bdi>`,
      columnCount,
      spansHtml,
    );
  });
  return linesHtml.join('');
}

function renderRowPart(html: string, isLast: boolean): string {
  return `<div class="${isLast ? 'row end' : 'row'}">${html}</div>`;
}

/**
 * The cells, which have a bounded height, then one block per long text. They
 * stay on one page unless together they are taller than a page.
 */
export function createRowBlocks(
  row: SheetRow,
  layout: RowLayout,
  trackNames: readonly string[],
  t: TFunction,
): DocumentBlock[] {
  const {overflowEntries} = layout;
  const gridHtml =
    renderCountLine(row, layout, t) +
    renderClipLines(row, layout, trackNames, t);
  const entryBlocks = overflowEntries.map(({kind, label, text}, index) => {
    const isLast = index === overflowEntries.length - 1;
    const block = createTextBlock(
      [{text, tagNames: kind === 'note' ? [] : ['b']}],
      textHtml =>
        renderRowPart(
          `<div class="line row-note"><div class="line-label">${escape(label)}</div>${textHtml}</div>`,
          isLast,
        ),
    );
    return {...block, keepWithNext: !isLast, avoidBreakInside: true};
  });
  const hasEntries = entryBlocks.length > 0;
  return [
    {html: renderRowPart(gridHtml, !hasEntries), keepWithNext: hasEntries},
    ...entryBlocks,
  ];
}
