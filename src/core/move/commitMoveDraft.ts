import type {UnknownAction} from '@reduxjs/toolkit';
import {normalizeName} from '../../domain/move/moveName';
import {getRemainingQuota} from '../../domain/plan/access';
import {assertFreeSpace} from '../media';
import {commitDerivedAction} from '../persistence/confirmSaved';
import type {RootState} from '../rootReducer';
import {selectIsPro} from '../slices/entitlement.slice';
import {saveMove} from '../slices/moves.slice';
import type {AppThunk} from '../store';
import {refreshAutomaticCover} from './draftCover';

export class MoveLimitError extends Error {
  override name = 'MoveLimitError';
}

function selectMoveQuota(state: RootState): number {
  return getRemainingQuota(
    'moves',
    Object.keys(state.moves).length,
    selectIsPro(state),
  );
}

function hasUnsavedTake(
  {moveDrafts, moves}: RootState,
  draftId: string,
): boolean {
  const draft = moveDrafts[draftId];
  return (
    draft?.sourceType === 'recorded' &&
    !Object.values(moves).some(move => move.videoPath === draft.videoPath)
  );
}

/** Returns null once the draft is saved or discarded. */
function createSaveAction(
  state: RootState,
  draftId: string,
): UnknownAction | null {
  const draft = state.moveDrafts[draftId];
  if (!draft) {
    return null;
  }
  const savedMove = state.moves[draftId];
  if (!savedMove && selectMoveQuota(state) === 0) {
    throw new MoveLimitError(`No move quota is left for draft ${draftId}`);
  }
  const timestamp = new Date().toISOString();
  return saveMove({
    ...draft,
    name: normalizeName(draft.name),
    createdAt: savedMove?.createdAt ?? timestamp,
    updatedAt: timestamp,
  });
}

/**
 * Replaces a draft with its move in one write. Keeps the draft when it rejects,
 * with `MoveLimitError`, `StorageFullError` or the storage engine's error.
 */
export function commitMoveDraft(draftId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    if (hasUnsavedTake(getState(), draftId)) {
      await assertFreeSpace(services.files);
    }
    if (!getState().moveDrafts[draftId]?.coverPath) {
      await dispatch(refreshAutomaticCover(draftId));
    }
    await dispatch(
      commitDerivedAction(state => createSaveAction(state, draftId)),
    );
  };
}
