import {useMemo} from 'react';
import type {CountSection} from '../../domain/count/types';
import type {Move} from '../../domain/move/types';
import type {ReferenceType} from '../../domain/progress/practice';
import type {Routine} from '../../domain/routine/types';
import {useAppSelector} from '../../hooks/useStore';
import {
  getMoveRange,
  getMoveSource,
  getRoutineSource,
  type PlaybackSource,
  type TimeRange,
} from '../../widgets/Player';

/** The move or routine that the Studio is playing. */
export type Reference = (
  {type: 'move'; move: Move} | {type: 'routine'; routine: Routine}
) & {
  id: string;
  name: string;
  /** The name of the set that the move was opened from. */
  setName?: string;
  sections: CountSection[];
  source: PlaybackSource;
  range?: TimeRange;
};

/** A set resolves to its first move. Null when there is nothing to play. */
export function useReference(
  refType: ReferenceType,
  refId: string,
): Reference | null {
  const routine = useAppSelector(state =>
    refType === 'routine' ? state.routines[refId] : undefined,
  );
  const set = useAppSelector(state =>
    refType === 'set' ? state.sets[refId] : undefined,
  );
  const moveId = refType === 'move' ? refId : set?.items[0]?.moveId;
  const move = useAppSelector(state =>
    moveId ? state.moves[moveId] : undefined,
  );

  return useMemo(() => {
    if (routine) {
      const {id, name, sections} = routine;
      return {
        type: 'routine',
        routine,
        id,
        name,
        sections,
        source: getRoutineSource(routine),
      };
    }
    if (move) {
      const {id, name, sections} = move;
      return {
        type: 'move',
        move,
        id,
        name,
        setName: set?.name,
        sections,
        source: getMoveSource(move),
        range: getMoveRange(move),
      };
    }
    return null;
  }, [move, routine, set]);
}
