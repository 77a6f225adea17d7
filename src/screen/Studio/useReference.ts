import {useMemo} from 'react';
import type {CountSection} from '../../domain/count/types';
import type {Move} from '../../domain/move/types';
import type {Routine} from '../../domain/routine/types';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {RootStackParams} from '../../utils/routes';
import {
  getMoveRange,
  getMoveSource,
  getRoutineSource,
  type PlaybackSource,
  type TimeRange,
} from '../../widgets/Player';
import type {SetQueue} from './useSetQueue';

/** A page link has no known length, so a set gives it this turn. */
const SET_PAGE_LINK_RANGE: TimeRange = {startMs: 0, endMs: 30_000};

/** The move or routine that the Studio is playing. */
export type Reference = (
  {type: 'move'; move: Move} | {type: 'routine'; routine: Routine}
) & {
  id: string;
  name: string;
  sections: CountSection[];
  source: PlaybackSource;
  range?: TimeRange;
};

/** A set resolves to the current move of `queue`. Null when there is nothing to play. */
export function useReference(
  {refType, refId}: RootStackParams['Studio'],
  queue: SetQueue | null,
): Reference | null {
  const routine = useFocusedSelector(state =>
    refType === 'routine' ? state.routines[refId] : undefined,
  );
  const moveId = refType === 'move' ? refId : queue?.moveId;
  const move = useFocusedSelector(state =>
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
      const source = getMoveSource(move);
      const range =
        refType === 'set' && source.kind === 'silent'
          ? SET_PAGE_LINK_RANGE
          : getMoveRange(move);
      return {type: 'move', move, id, name, sections, source, range};
    }
    return null;
  }, [move, refType, routine]);
}
