import isEqual from 'lodash/isEqual';
import type {Move} from '../../domain/move/types';
import type {Routine} from '../../domain/routine/types';
import type {RootState} from '../rootReducer';
import {saveMoveDraft} from '../slices/moveDrafts.slice';
import {saveMove} from '../slices/moves.slice';
import {updateRoutine} from '../slices/routines.slice';
import type {AppThunk} from '../store';

export interface CountOwner {
  ownerType: 'moveDraft' | 'move' | 'routine';
  ownerId: string;
}

export type CountedRecord = Move | Routine;
export type Counts = Pick<CountedRecord, 'sections' | 'countSource'>;

export function isRoutine(record: CountedRecord): record is Routine {
  return 'clips' in record;
}

/** The stored file whose sound the counts follow. */
export function getSoundPath(
  record: CountedRecord | undefined,
): string | undefined {
  return record && (isRoutine(record) ? record.musicPath : record.videoPath);
}

/** A draft that has been saved resolves to its move. */
export function selectCountedRecord(
  {moveDrafts, moves, routines}: RootState,
  {ownerType, ownerId}: CountOwner,
): CountedRecord | undefined {
  switch (ownerType) {
    case 'moveDraft':
      return moveDrafts[ownerId] ?? moves[ownerId];
    case 'move':
      return moves[ownerId];
    case 'routine':
      return routines[ownerId];
  }
}

function updateMoveCounts(move: Move, counts: Counts): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().moveDrafts[move.id];
    dispatch(
      saveMove({...move, ...counts, updatedAt: new Date().toISOString()}),
    );
    // `saveMove` deletes the draft, which may hold unsaved edits.
    if (draft) {
      const hasOwnCounts =
        draft.videoPath !== move.videoPath ||
        !isEqual(draft.sections, move.sections);
      dispatch(saveMoveDraft(hasOwnCounts ? draft : {...draft, ...counts}));
    }
  };
}

/** Does nothing when the owner is gone. */
export function updateCounts(
  {ownerType, ownerId}: CountOwner,
  counts: Counts,
): AppThunk {
  return (dispatch, getState) => {
    const {moveDrafts, moves} = getState();
    if (ownerType === 'routine') {
      dispatch(updateRoutine(ownerId, counts));
    } else if (ownerType === 'moveDraft' && moveDrafts[ownerId]) {
      dispatch(saveMoveDraft({...moveDrafts[ownerId], ...counts}));
    } else if (moves[ownerId]) {
      dispatch(updateMoveCounts(moves[ownerId], counts));
    }
  };
}
