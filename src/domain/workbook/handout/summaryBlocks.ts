import type {TFunction} from 'i18next';
import escape from 'lodash/escape';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import moment from 'moment';
import type {DocumentBlock} from '../../document/types';
import {formatDuration} from '../../formatDuration';
import {getSheetGrid, type SheetGrid, type SheetRow} from '../sheet/grid';
import {formatSectionName, formatSectionTime} from '../sheet/labels';
import type {HandoutContent} from './types';

const SECTION_COLUMNS = [
  'section',
  'time',
  'tempo',
  'counts',
  'eights',
] as const;

export function formatPrintDate(date: Date): string {
  return moment(date).format('D MMMM YYYY');
}

export function createTitleBlock(
  {routine, printedAt}: HandoutContent,
  t: TFunction,
): DocumentBlock {
  const eightCount = getSheetGrid(routine).rows.filter(row => row.eight).length;
  const factsHtml = [
    [t('handout.summary.music'), routine.musicName],
    [t('handout.summary.length'), formatDuration(routine.musicDurationMs)],
    [t('handout.summary.eights'), String(eightCount)],
    [t('handout.summary.date'), formatPrintDate(printedAt)],
  ]
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        `<div><dt>${escape(label)}</dt><dd dir="auto">${escape(value)}</dd></div>`,
    );
  return {
    html: `<h1 dir="auto">${escape(routine.name)}</h1><dl class="summary">${factsHtml.join('')}</dl>`,
  };
}

function renderTableRow(cells: readonly string[], className = ''): string {
  const cellsHtml = cells.map(text => `<div><bdi>${escape(text)}</bdi></div>`);
  return `<div class="section-row ${className}">${cellsHtml.join('')}</div>`;
}

function listSectionCells(
  grid: SheetGrid,
  rows: readonly SheetRow[],
  t: TFunction,
): string[] {
  const {section, sectionIndex, eight} = rows[0];
  const cells = [
    formatSectionName(grid, sectionIndex, t),
    formatSectionTime(grid, sectionIndex),
  ];
  return eight
    ? [
        ...cells,
        t('common.bpmValue', {bpm: section.bpm}),
        `1–${section.beatsPerCount}`,
        uniq([eight.number, eight.number + rows.length - 1]).join('–'),
      ]
    : cells;
}

export function createSectionTableBlocks(
  {routine}: HandoutContent,
  t: TFunction,
): DocumentBlock[] {
  const grid = getSheetGrid(routine);
  const header: DocumentBlock = {
    html: renderTableRow(
      SECTION_COLUMNS.map(column => t(`handout.columns.${column}`)),
      'columns',
    ),
    keepWithNext: true,
  };
  const rowsBySection = Object.values(
    groupBy(grid.rows, row => row.sectionIndex),
  );
  return [
    header,
    ...rowsBySection.map(rows => ({
      html: renderTableRow(listSectionCells(grid, rows, t)),
      continuationHeader: header,
    })),
  ];
}
