import noop from 'lodash/noop';
import type {Services} from '../../services';
import {MEDIA_DIRECTORY, STAGING_DIRECTORY} from '../media/paths';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';
import {FORMAT_VERSION} from './migrations';
import {readLibrary, type ReadResult} from './readLibrary';
import {repairReferences} from './repairState';
import {listSnapshotFiles, readSnapshot} from './snapshots';
import type {FailureReason, StoredLibrary} from './types';
import {writeLibrary} from './writeLibrary';

export const SLOW_READ_MS = 5000;

export type OpenResult =
  | ({status: 'ready'} & PersistedStore)
  | {status: 'failed'; reason: FailureReason};

export interface OpenOptions {
  /** Called with true after `SLOW_READ_MS`, and with false when the read ends. */
  onSlowChange?(isSlow: boolean): void;
  /** Aborting during the read guarantees that this call writes nothing. */
  signal?: AbortSignal;
}

/** Reads the key-value store or, when that is empty, the newest snapshot. */
async function loadLibrary({
  files,
  keyValueStore,
}: Services): Promise<ReadResult> {
  const stored = await readLibrary(keyValueStore);
  if (stored.status !== 'empty') {
    return stored;
  }
  const [newestFile] = await listSnapshotFiles(files);
  if (!newestFile) {
    // The first launch writes a header, so media without one means data loss.
    const mediaFiles = await files.listFiles(MEDIA_DIRECTORY);
    return mediaFiles.length > 0 ? {...stored, status: 'damaged'} : stored;
  }
  const result = await readSnapshot(files, newestFile);
  if (result.status !== 'valid') {
    return {...stored, status: result.status};
  }
  const state = await repairReferences(files, result.snapshot.state);
  return {...stored, status: 'valid', state, revision: newestFile.revision};
}

/** Brings storage in line with `loaded`, before the store starts writing. */
async function prepareStorage(
  {files, keyValueStore}: Services,
  loaded: ReadResult,
): Promise<StoredLibrary> {
  // A cleanup that fails here runs again on the next launch.
  await files.deletePath(STAGING_DIRECTORY).catch(noop);
  if (loaded.tombstoneKeys.length > 0) {
    await keyValueStore.removeMany(loaded.tombstoneKeys).catch(noop);
  }
  if (loaded.status === 'empty') {
    // Writes only the header, which every later batch includes too.
    return writeLibrary(keyValueStore, loaded.state, 0).catch(() => loaded);
  }
  const isMigratedOrRestored = loaded.version !== FORMAT_VERSION;
  return isMigratedOrRestored
    ? writeLibrary(keyValueStore, loaded.state, loaded.revision)
    : loaded;
}

/** Writes and deletes nothing unless the load succeeds. Never rejects. */
export async function openLibrary(
  services: Services,
  {onSlowChange = noop, signal}: OpenOptions = {},
): Promise<OpenResult> {
  const slowTimer = setTimeout(() => onSlowChange(true), SLOW_READ_MS);
  const loaded = await loadLibrary(services).catch(() => null);
  clearTimeout(slowTimer);
  onSlowChange(false);

  if (signal?.aborted) {
    return {status: 'failed', reason: 'aborted'};
  }
  if (!loaded) {
    return {status: 'failed', reason: 'unreadable'};
  }
  if (loaded.status === 'damaged' || loaded.status === 'newerVersion') {
    return {status: 'failed', reason: loaded.status};
  }
  const library = await prepareStorage(services, loaded).catch(() => null);
  if (!library) {
    return {status: 'failed', reason: 'unwritable'};
  }
  return {status: 'ready', ...(await createPersistedStore(services, library))};
}
