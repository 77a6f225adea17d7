import type {TFunction} from 'i18next';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import escape from 'lodash/escape';
import sortBy from 'lodash/sortBy';
import toArray from 'lodash/toArray';
import uniqBy from 'lodash/uniqBy';
import type {DocumentBlock} from '../../document/types';
import {getMoveBpm} from '../../move/moveBpm';
import type {Move} from '../../move/types';
import {formatCountLabel} from '../sheet/labels';
import type {HandoutContent} from './types';

const MIN_CARD_WIDTH_PX = 230;

interface UsedMove {
  move: Move;
  firstStartMs: number;
}

/** Each move of the routine once, in order of appearance. */
export function listUsedMoves({
  routine,
  moves,
}: Pick<HandoutContent, 'routine' | 'moves'>): UsedMove[] {
  return uniqBy(
    sortBy(routine.clips, ['startMs', 'track']),
    clip => clip.moveId,
  )
    .filter(clip => clip.moveId in moves)
    .map(clip => ({move: moves[clip.moveId], firstStartMs: clip.startMs}));
}

function renderMoveCard(
  {routine, coverUris}: HandoutContent,
  {move, firstStartMs}: UsedMove,
  t: TFunction,
): string {
  const coverUri = move.coverPath && coverUris.get(move.coverPath);
  const coverHtml = coverUri
    ? `<img class="cover" src="${escape(coverUri)}" alt="">`
    : `<div class="cover">${escape(toArray(move.name)[0])}</div>`;
  const bpm = getMoveBpm(move);
  const detailsHtml = compact([
    bpm && t('common.bpmValue', {bpm}),
    t('handout.firstUse', {
      position: formatCountLabel(routine, firstStartMs, t),
    }),
  ]).map(text => `<div>${escape(text)}</div>`);
  return `<div class="move">${coverHtml}<div><b dir="auto">${escape(move.name)}</b>${detailsHtml.join('')}</div></div>`;
}

export function createMoveBlocks(
  content: HandoutContent,
  widthPx: number,
  t: TFunction,
): DocumentBlock[] {
  const columnCount = Math.floor(widthPx / MIN_CARD_WIDTH_PX);
  const columns = `grid-template-columns: repeat(${columnCount}, minmax(0, 1fr))`;
  const cardsHtml = listUsedMoves(content).map(usedMove =>
    renderMoveCard(content, usedMove, t),
  );
  return chunk(cardsHtml, columnCount).map(line => ({
    html: `<div class="moves" style="${columns}">${line.join('')}</div>`,
  }));
}
