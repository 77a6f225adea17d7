import orderBy from 'lodash/orderBy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../domain/formatDuration';
import {filterMoves, sortMoves} from '../../domain/move/searchMoves';
import {toSearchText} from '../../domain/move/searchText';
import type {ReferenceType} from '../../domain/progress/practice';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {MoveCoverProps} from '../../widgets/MoveCover/MoveCover';
import {formatMoveDetails} from '../../widgets/MovePicker';

export interface ReferenceOption {
  id: string;
  name: string;
  /** Deferred, so that only visible rows are translated. */
  formatDetails(): string;
  cover: MoveCoverProps['move'];
}

function filterByName<Item extends {name: string}>(
  items: Item[],
  query: string,
): Item[] {
  const words = toSearchText(query).split(/\s+/);
  return items.filter(item =>
    words.every(word => toSearchText(item.name).includes(word)),
  );
}

/** The records of `refType` that match `query`, newest first. */
export function useReferenceOptions(
  refType: ReferenceType,
  query: string,
): ReferenceOption[] {
  const {t} = useTranslation();
  const moves = useFocusedSelector(state => state.moves);
  const sets = useFocusedSelector(state => state.sets);
  const routines = useFocusedSelector(state => state.routines);

  return useMemo(() => {
    switch (refType) {
      case 'move':
        return sortMoves(
          filterMoves(Object.values(moves), {query, tags: []}),
          'newest',
        ).map(move => ({
          id: move.id,
          name: move.name,
          formatDetails: () => formatMoveDetails(move, t),
          cover: move,
        }));
      case 'set':
        return filterByName(
          orderBy(sets, set => set.createdAt, 'desc'),
          query,
        ).map(set => ({
          id: set.id,
          name: set.name,
          formatDetails: () =>
            t('studio.picker.moveCount', {count: set.items.length}),
          cover: set.coverPath ? set : (moves[set.items[0]?.moveId] ?? set),
        }));
      case 'routine':
        return filterByName(
          orderBy(routines, routine => routine.updatedAt, 'desc'),
          query,
        ).map(routine => ({
          id: routine.id,
          name: routine.name,
          formatDetails: () =>
            `${formatDuration(routine.musicDurationMs)} · ${t('studio.picker.moveCount', {count: routine.clips.length})}`,
          cover: moves[routine.clips[0]?.moveId] ?? routine,
        }));
    }
  }, [moves, query, refType, routines, sets, t]);
}
