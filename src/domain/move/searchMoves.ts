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

interface SearchEntry {
  text: string;
  tagKeys: string[];
  bpm?: number;
}

// Hermes builds a new collator on each `localeCompare` call.
const nameCollator = new Intl.Collator(undefined, {
  sensitivity: 'base',
  numeric: true,
});

// Records are immutable, so an edit invalidates only the entry of that move.
const searchEntryCache = new WeakMap<Move, SearchEntry>();

function getSearchEntry(move: Move): SearchEntry {
  let entry = searchEntryCache.get(move);
  if (!entry) {
    entry = {
      text: [move.name, ...move.tags, move.notes].map(toSearchText).join('\n'),
      tagKeys: move.tags.map(getTagKey),
      bpm: getMoveBpm(move),
    };
    searchEntryCache.set(move, entry);
  }
  return entry;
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
    .trim()
    .split(/\s+/)
    .map(word => word.replace(/^#/, ''));
  return moves.filter(move => {
    const entry = getSearchEntry(move);
    return (
      words.every(word => entry.text.includes(word)) &&
      tagKeys.every(key => entry.tagKeys.includes(key)) &&
      (!bpmRange || isBpmInRange(entry.bpm, bpmRange))
    );
  });
}
