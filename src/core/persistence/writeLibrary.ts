import type {KeyValueStore} from '../../services/keyValueStore';
import type {RootState} from '../rootReducer';
import {diffStates} from './diffStates';
import {encodeBatch} from './encodeBatch';
import {INITIAL_STATE, TOMBSTONE} from './format';
import type {StoredLibrary} from './types';

/** Replaces the contents of `keyValueStore` with `state`, in one batch. */
export async function writeLibrary(
  keyValueStore: KeyValueStore,
  state: RootState,
  revision = 1,
): Promise<StoredLibrary> {
  const changes = diffStates(INITIAL_STATE, state);
  const {entries, chunkCounts} = encodeBatch(changes, revision);
  for (const key of await keyValueStore.getAllKeys()) {
    entries[key] ??= TOMBSTONE;
  }
  await keyValueStore.setMany(entries);
  return {state, revision, chunkCounts, releasedPaths: []};
}
