import type {UnknownAction} from '@reduxjs/toolkit';
import type {RootState} from '../rootReducer';

/** Returns null when there is nothing to do. */
export type ActionFactory = (state: RootState) => UnknownAction | null;

export interface Persistence {
  /** See the `confirmSaved` thunk. Also retries a failed write. */
  confirmSaved(): Promise<void>;
  /** See the `commitDerivedAction` thunk. */
  commitDerivedAction(createAction: ActionFactory): Promise<void>;
  /** Writes a snapshot, unless the newest one is up to date. */
  saveSnapshot(): Promise<void>;
  /** Non-null from a failed write until its changes are written. */
  getWriteError(): Error | null;
  subscribeToWriteError(listener: () => void): () => void;
}

/** The decoded contents of the key-value store. */
export interface StoredLibrary {
  state: RootState;
  /** Incremented by each write that a snapshot should include. */
  revision: number;
  /** By record key. Contains only the records that are stored in chunks. */
  chunkCounts: Map<string, number>;
  /** Media that lost a reference and may not have been deleted yet. */
  releasedPaths: string[];
}

export type FailureReason =
  'unreadable' | 'unwritable' | 'damaged' | 'newerVersion' | 'aborted';
