import type {Routine} from '../routine/types';
import type {MoveSet} from '../set/types';

export interface MoveUsage {
  setItemCount: number;
  clipCount: number;
}

export function countMoveUsage(
  moveId: string,
  sets: readonly MoveSet[],
  routines: readonly Routine[],
): MoveUsage {
  const setItems = sets.flatMap(set => set.items);
  const clips = routines.flatMap(routine => routine.clips);
  return {
    setItemCount: setItems.filter(item => item.moveId === moveId).length,
    clipCount: clips.filter(clip => clip.moveId === moveId).length,
  };
}
