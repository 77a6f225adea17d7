import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type {ReferenceType} from '../progress/practice';
import type {PackageItems} from './format';
import {listChips} from './references';

export type Library = {
  [Name in keyof PackageItems]: Record<string, PackageItems[Name][number]>;
};

/** The record `id`, its Workbook, and the moves that either of them uses. */
export function collectItems(
  library: Library,
  type: ReferenceType,
  id: string,
): PackageItems {
  const sets = type === 'set' ? [library.sets[id]] : [];
  const routines = type === 'routine' ? [library.routines[id]] : [];
  const workbooks = compact(
    routines.map(routine => library.workbooks[routine.id]),
  );
  const moveIds = [
    ...(type === 'move' ? [id] : []),
    ...sets.flatMap(set => set.items).map(item => item.moveId),
    ...routines.flatMap(routine => routine.clips).map(clip => clip.moveId),
    ...listChips(workbooks)
      .filter(chip => chip.type === 'move')
      .map(chip => chip.id),
  ];
  // A chip outlives a deleted move.
  const moves = compact(uniq(moveIds).map(moveId => library.moves[moveId]));
  return {moves, sets, routines, workbooks};
}
