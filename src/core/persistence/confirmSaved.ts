import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from '../store';
import type {ActionFactory} from './types';

export {StorageFullError} from './storageFull';

/**
 * Resolves once every action dispatched so far is written. If the write fails,
 * it rejects, and the changes stay in the store to be retried.
 */
export function confirmSaved(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {persistence}) => persistence.confirmSaved();
}

/**
 * Writes the result of `action`, and dispatches it only after that. If the
 * write fails, it rejects, and the store never sees `action`.
 */
export function commitAction(action: UnknownAction): AppThunk<Promise<void>> {
  return commitDerivedAction(() => action);
}

/**
 * Commits an action that copies from the state. `createAction` runs when the
 * write starts, and again if the state changes before it ends, so the dispatched
 * action never overwrites a newer change.
 */
export function commitDerivedAction(
  createAction: ActionFactory,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {persistence}) =>
    persistence.commitDerivedAction(createAction);
}
