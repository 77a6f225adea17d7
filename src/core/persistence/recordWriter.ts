import type {Services} from '../../services';
import {findReleasedPaths} from '../media/references';
import type {RootState} from '../rootReducer';
import {diffStates} from './diffStates';
import {encodeBatch} from './encodeBatch';
import {RELEASED_KEY_PREFIX} from './format';
import {classifyWriteError} from './storageFull';
import type {StoredLibrary} from './types';

export interface RecordWriter {
  /**
   * Writes the records that differ from the stored state, and resolves to the
   * media paths that they no longer reference. Calls must not overlap.
   */
  writeState(state: RootState): Promise<string[]>;
  /** The state that is being written or, between writes, the stored state. */
  getPendingState(): RootState;
  getStoredState(): RootState;
  getRevision(): number;
}

export function createRecordWriter(
  {files, keyValueStore}: Services,
  library: StoredLibrary,
): RecordWriter {
  let stored = library;
  let pendingState: RootState | null = null;

  async function writeState(state: RootState): Promise<string[]> {
    const changes = diffStates(stored.state, state);
    if (changes.length === 0) {
      stored = {...stored, state};
      return [];
    }
    // The entitlement is refreshed on every launch, and is in no snapshot.
    const isEdit = changes.some(({sliceName}) => sliceName !== 'entitlement');
    const revision = isEdit ? stored.revision + 1 : stored.revision;
    const {entries, chunkCounts} = encodeBatch(
      changes,
      revision,
      stored.chunkCounts,
    );
    const releasedPaths = changes.flatMap(findReleasedPaths);
    for (const path of releasedPaths) {
      entries[RELEASED_KEY_PREFIX + path] = 'true';
    }
    pendingState = state;
    try {
      await keyValueStore.setMany(entries);
    } catch (error) {
      throw await classifyWriteError(files, error);
    } finally {
      pendingState = null;
    }
    stored = {state, revision, chunkCounts, releasedPaths};
    return releasedPaths;
  }

  return {
    writeState,
    getPendingState: () => pendingState ?? stored.state,
    getStoredState: () => stored.state,
    getRevision: () => stored.revision,
  };
}
