import {lruMemoize} from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import pick from 'lodash/pick';
import {shallowEqual} from 'react-redux';
import {persistReducer, persistStore, type Storage} from 'redux-persist';
import type {Services} from '../../services';
import {createSoundJobs} from '../beat/soundJobs';
import {createMediaCollector} from '../media/mediaCollector';
import {rootReducer, type RootState} from '../rootReducer';
import {createAppStore, type AppStore} from '../store';
import {createTaskQueue} from '../taskQueue';
import {SLICE_NAMES} from './format';
import {createRecordWriter} from './recordWriter';
import {writeSnapshot} from './snapshots';
import type {ActionFactory, Persistence, StoredLibrary} from './types';

export interface PersistedStore {
  store: AppStore;
  persistence: Persistence;
}

const PERSIST_OPTIONS = {
  key: 'library',
  serialize: false,
  deserialize: false,
  // After any other timeout, redux-persist writes the initial state.
  timeout: 0,
};

/** Takes a loaded `library`, so redux-persist never sees a failed read. */
export async function createPersistedStore(
  services: Services,
  library: StoredLibrary,
): Promise<PersistedStore> {
  const writer = createRecordWriter(services, library, releasedPaths =>
    mediaCollector.collectMedia(releasedPaths),
  );
  // A commit reduces before its write, and the dispatch reuses that result.
  const memoizedReducer = lruMemoize(rootReducer, shallowEqual);
  const enqueueWrite = createTaskQueue();
  const enqueueSnapshot = createTaskQueue();
  const errorListeners = new Set<() => void>();
  let writeError: Error | null = null;

  function setWriteError(error: Error | null): void {
    if (error !== writeError) {
      writeError = error;
      errorListeners.forEach(listener => listener());
    }
  }

  function confirmSaved(): Promise<void> {
    return enqueueWrite(async () => {
      try {
        await writer.writeState(store.getState());
        setWriteError(null);
      } catch (error) {
        setWriteError(error as Error);
        throw error;
      }
    });
  }

  function commitDerivedAction(createAction: ActionFactory): Promise<void> {
    const getAction = lruMemoize(createAction);
    return enqueueWrite(async () => {
      const action = getAction(store.getState());
      if (!action) {
        return;
      }
      const nextState = memoizedReducer(getSlices(store.getState()), action);
      await writer.writeState(nextState);
      const latestAction = getAction(store.getState());
      if (latestAction) {
        store.dispatch(latestAction);
      }
      setWriteError(null);
      // Until the dispatch, the store still referenced the released media.
      mediaCollector.collectMedia([]);
    });
  }

  function saveSnapshot(): Promise<void> {
    return enqueueSnapshot(async () => {
      await confirmSaved().catch(noop);
      await writeSnapshot(
        services,
        writer.getStoredState(),
        writer.getRevision(),
      );
    });
  }

  const persistence: Persistence = {
    confirmSaved,
    commitDerivedAction,
    saveSnapshot,
    getWriteError: () => writeError,
    subscribeToWriteError(listener) {
      errorListeners.add(listener);
      return () => errorListeners.delete(listener);
    },
  };
  const storage: Storage = {
    getItem: async () => library.state,
    // The state is read when the write starts, because the value passed here
    // may predate a queued commit. `writeError` reports a failure.
    setItem: () => confirmSaved().catch(noop),
    removeItem: () => Promise.reject(new Error('purge is not supported')),
  };
  const mediaCollector = createMediaCollector(services, {
    getCurrentState: () => store.getState(),
    getPendingState: writer.getPendingState,
    getStoredState: writer.getStoredState,
  });
  const reducer = persistReducer(
    {...PERSIST_OPTIONS, storage},
    memoizedReducer,
  );
  const store: AppStore = createAppStore(reducer, {
    services,
    persistence,
    mediaCollector,
    soundJobs: createSoundJobs(),
  });

  await new Promise<void>(resolve => persistStore(store, null, resolve));
  mediaCollector.collectMedia(library.releasedPaths);
  return {store, persistence};
}

/** Drops redux-persist's `_persist` key, which `rootReducer` does not accept. */
function getSlices(state: RootState): RootState {
  return pick(state, SLICE_NAMES);
}
