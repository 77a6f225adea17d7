import type {Services} from '../../services';
import {findReleasedPaths} from '../media/references';
import type {RootState} from '../rootReducer';
import {diffStates} from './diffStates';
import {encodeBatch} from './encodeBatch';
import {RELEASED_KEY_PREFIX} from './format';
import {classifyWriteError} from './storageFull';
import type {StoredLibrary} from './types';

export interface RecordWriter {
  /** Writes the records that differ from the stored state. Calls must not overlap. */
  writeState(state: RootState): Promise<void>;
  /** The state that is being written or, between writes, the stored state. */
  getPendingState(): RootState;
  getStoredState(): RootState;
  getRevision(): number;
}

/**
 * `onWriteEnd` receives the media paths that a write released, or none if it
 * failed. It runs in the same tick in which the stored state changes.
 */
export function createRecordWriter(
  {files, keyValueStore}: Services,
  library: StoredLibrary,
  onWriteEnd: (releasedPaths: string[]) => void,
): RecordWriter {
  let stored = library;
  let pendingState = library.state;

  async function writeState(state: RootState): Promise<void> {
    pendingState = state;
    const changes = diffStates(stored.state, state);
    if (changes.length === 0) {
      stored = {...stored, state};
      onWriteEnd([]);
      return;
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
    try {
      await keyValueStore.setMany(entries);
    } catch (error) {
      pendingState = stored.state;
      onWriteEnd([]);
      throw await classifyWriteError(files, error);
    }
    stored = {state, revision, chunkCounts, releasedPaths};
    onWriteEnd(releasedPaths);
  }

  return {
    writeState,
    getPendingState: () => pendingState,
    getStoredState: () => stored.state,
    getRevision: () => stored.revision,
  };
}
