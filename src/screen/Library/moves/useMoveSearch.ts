import {useMemo, useState} from 'react';
import {
  EMPTY_MOVE_FILTER,
  filterMoves,
  sortMoves,
  type MoveFilter,
  type MoveSortOrder,
} from '../../../domain/move/searchMoves';
import {listLibraryTags} from '../../../domain/move/tags';
import type {Move} from '../../../domain/move/types';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';

export interface MoveSearch {
  matches: readonly Move[];
  moveCount: number;
  libraryTags: string[];
  filter: MoveFilter;
  sortOrder: MoveSortOrder;
  updateFilter(changes: Partial<MoveFilter>): void;
  clearFilter(): void;
  setSortOrder(order: MoveSortOrder): void;
}

export function useMoveSearch(): MoveSearch {
  const movesById = useFocusedSelector(state => state.moves);
  const [filter, setFilter] = useState(EMPTY_MOVE_FILTER);
  const [sortOrder, setSortOrder] = useState<MoveSortOrder>('newest');

  const moves = useMemo(() => Object.values(movesById), [movesById]);
  const libraryTags = useMemo(() => listLibraryTags(moves), [moves]);
  const sortedMoves = useMemo(
    () => sortMoves(moves, sortOrder),
    [moves, sortOrder],
  );
  const matches = useMemo(
    () => filterMoves(sortedMoves, filter),
    [sortedMoves, filter],
  );

  return {
    matches,
    moveCount: moves.length,
    libraryTags,
    filter,
    sortOrder,
    updateFilter: changes => setFilter(current => ({...current, ...changes})),
    clearFilter: () => setFilter(EMPTY_MOVE_FILTER),
    setSortOrder,
  };
}
