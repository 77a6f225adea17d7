import sortBy from 'lodash/sortBy';
import orderBy from 'lodash/orderBy';
import {isBpmInRange, type BpmRange} from './bpmRange';
import {getMoveBpm} from './moveBpm';
import {toSearchText} from './searchText';
import {getTagKey} from './tags';
import type {Move} from './types';

export const MOVE_SORT_ORDERS = ['newest', 'name', 'bpm'] as const;
export type MoveSortOrder = (typeof MOVE_SORT_ORDERS)[number];

export interface MoveFilter {
  query: string;
  /** A move must have all of them. */
  tags: string[];
  bpmRange?: BpmRange;
}

export const EMPTY_MOVE_FILTER: MoveFilter = {query: '', tags: []};

// Hermes builds a new collator on each `localeCompare` call.
const nameCollator = new Intl.Collator(undefined, {
  sensitivity: 'base',
  numeric: true,
});

// Records are immutable, so an edit invalidates only the entry of that move.
const searchTextCache = new WeakMap<Move, string>();

/** Has no hyphens, so that "warmup" finds "warm-up". */
function getSearchText(move: Move): string {
  let text = searchTextCache.get(move);
  if (text === undefined) {
    text = toSearchText(
      `${move.name}\n${move.tags.join('\n')}\n${move.notes}`,
    ).replaceAll('-', '');
    searchTextCache.set(move, text);
  }
  return text;
}

export function isFilterActive({query, tags, bpmRange}: MoveFilter): boolean {
  return query.trim() !== '' || tags.length > 0 || bpmRange !== undefined;
}

/** In `bpm` order, moves without a tempo come last. */
export function sortMoves(
  moves: readonly Move[],
  order: MoveSortOrder,
): Move[] {
  switch (order) {
    case 'newest':
      return orderBy(moves, move => move.createdAt, 'desc');
    case 'name':
      return [...moves].sort((a, b) => nameCollator.compare(a.name, b.name));
    case 'bpm':
      return sortBy(
        sortMoves(moves, 'newest'),
        move => getMoveBpm(move) ?? Infinity,
      );
  }
}

/** Keeps the order of `moves`. Every word of the query must match. */
export function filterMoves(
  moves: readonly Move[],
  filter: MoveFilter,
): readonly Move[] {
  if (!isFilterActive(filter)) {
    return moves;
  }
  const {bpmRange} = filter;
  const tagKeys = filter.tags.map(getTagKey);
  const words = toSearchText(filter.query)
    .split(/[\s-]+/)
    .map(word => word.replace(/^#/, ''))
    .filter(word => word !== '');
  return moves.filter(
    move =>
      words.every(word => getSearchText(move).includes(word)) &&
      tagKeys.every(key => move.tags.some(tag => getTagKey(tag) === key)) &&
      (!bpmRange || isBpmInRange(getMoveBpm(move), bpmRange)),
  );
}
