import type {Move} from '../move/types';
import type {MoveSet} from './types';

/** The record whose cover stands for `set`: the set itself, or its first move. */
export function getSetCover(
  set: Pick<MoveSet, 'id' | 'coverPath' | 'items'>,
  movesById: Record<string, Move>,
): Pick<Move, 'id' | 'coverPath' | 'linkUrl'> {
  const [firstItem] = set.items;
  return set.coverPath || !firstItem
    ? set
    : (movesById[firstItem.moveId] ?? set);
}
