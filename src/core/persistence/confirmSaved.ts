import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from '../store';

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
  return (_dispatch, _getState, {persistence}) =>
    persistence.commitAction(action);
}
