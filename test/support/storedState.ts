import {readLibrary} from '../../src/core/persistence/readLibrary';
import type {RootState} from '../../src/core/rootReducer';
import type {Services} from '../../src/services';

/** The persisted state, without side effects. Rejects unless it is intact. */
export async function readStoredState({
  keyValueStore,
}: Pick<Services, 'keyValueStore'>): Promise<RootState> {
  const {status, state} = await readLibrary(keyValueStore);
  if (status === 'damaged' || status === 'newerVersion') {
    throw new Error(`Cannot read a stored library with status "${status}"`);
  }
  return state;
}
