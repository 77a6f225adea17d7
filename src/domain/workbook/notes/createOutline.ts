import type {TFunction} from 'i18next';
import escape from 'lodash/escape';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {findSectionIndex} from '../../count/beatMath';
import type {Move} from '../../move/types';
import type {Routine} from '../../routine/types';
import {getSheetGrid, type SheetRow} from '../sheet/grid';
import {formatCountLabel, formatSectionName} from '../sheet/labels';
import {formatChipHtml} from './markup';

interface OutlineSource {
  routine: Routine;
  moves: Readonly<Record<string, Move>>;
  t: TFunction;
  getCountNoteId(atMs: number): string;
}

function formatSection(
  {sectionIndex, startMs}: SheetRow,
  {routine, moves, t, getCountNoteId}: OutlineSource,
): string {
  // By its midpoint, because a clip may start in the rest or pickup before its section.
  const clips = routine.clips.filter(
    clip =>
      findSectionIndex(routine.sections, (clip.startMs + clip.endMs) / 2) ===
      sectionIndex,
  );
  const moveChips = uniq(sortBy(clips, 'startMs').map(clip => clip.moveId)).map(
    id => formatChipHtml({type: 'move', id, label: moves[id].name}),
  );
  const countChip = formatChipHtml({
    type: 'count',
    id: getCountNoteId(startMs),
    label: formatCountLabel(routine, startMs, t),
  });
  const heading = escape(formatSectionName(routine, sectionIndex, t));
  return `<h2>${heading}</h2><p>${[countChip, ...moveChips].join(' ')} </p><ul><li><p></p></li></ul>`;
}

/** A heading for each counted or named section, with its first count and its moves. */
export function createOutline(source: OutlineSource): string {
  const {routine, t} = source;
  const firstRows = getSheetGrid(routine).rows.filter(
    row => row.startsSection && (row.eight || row.section.name),
  );
  return [
    `<h2>${t('workbook.notes.outlineIdea')}</h2><p></p>`,
    ...firstRows.map(row => formatSection(row, source)),
    `<h2>${t('workbook.notes.outlineChecklist')}</h2>`,
    '<ul data-type="taskList"><li data-type="taskItem" data-checked="false"><p></p></li></ul>',
  ].join('');
}
