import type {Services} from '../../services';
import {writeFileAtomically} from '../media/staging';
import {rejectOnTimeout} from '../rejectOnTimeout';
import type {RootState} from '../rootReducer';
import {INITIAL_STATE} from './format';
import {readLibrary, type ReadResult} from './readLibrary';
import {mergeSnapshot, repairReferences} from './repairState';
import {
  findRestorableSnapshot,
  listSnapshotFiles,
  type Snapshot,
} from './snapshots';
import {writeLibrary} from './writeLibrary';

const DAMAGED_DIRECTORY = 'damaged';
export const RECOVERY_READ_TIMEOUT_MS = 15_000;

export interface RecoveryOptions {
  /** Without this consent, recovery rejects unless a snapshot can be read. */
  isSnapshotOptional?: boolean;
}

function getRecoveredState(
  stored: ReadResult | null,
  snapshot: Snapshot | undefined,
): RootState {
  if (stored && stored.status !== 'newerVersion') {
    return snapshot ? mergeSnapshot(stored, snapshot.state) : stored.state;
  }
  return snapshot?.state ?? INITIAL_STATE;
}

async function archiveStoredData(
  services: Services,
  stored: ReadResult | null,
): Promise<void> {
  if (stored) {
    const path = `${DAMAGED_DIRECTORY}/library-${services.createId()}.json`;
    const json = JSON.stringify(stored.entries);
    await writeFileAtomically(services, path, json, 'utf8');
  } else {
    await services.keyValueStore.replaceDatabase();
  }
}

/** Keeps the unusable snapshots after `revision` from being rotated out. */
async function archiveSnapshotsAfter(
  {files, createId}: Services,
  revision: number,
): Promise<void> {
  for (const file of await listSnapshotFiles(files)) {
    if (file.revision > revision) {
      const targetPath = `${DAMAGED_DIRECTORY}/snapshot-${createId()}.json`;
      await files.moveFile(file.path, targetPath);
    }
  }
}

/**
 * Rebuilds a library that failed to open from its readable records and the
 * newest valid snapshot, after archiving the original. Call `openLibrary` next.
 */
export async function recoverLibrary(
  services: Services,
  {isSnapshotOptional = false}: RecoveryOptions = {},
): Promise<void> {
  const {files, keyValueStore} = services;
  const stored = await rejectOnTimeout(
    readLibrary(keyValueStore),
    RECOVERY_READ_TIMEOUT_MS,
  ).catch(() => null);
  if (stored?.status === 'valid') {
    return;
  }
  const snapshot = await findRestorableSnapshot(files);
  if (!snapshot && (!isSnapshotOptional || stored?.status === 'newerVersion')) {
    throw new Error('Recovery requires a valid snapshot');
  }
  const state = await repairReferences(
    files,
    getRecoveredState(stored, snapshot),
  );
  const snapshotRevision = snapshot?.revision ?? 0;
  await archiveStoredData(services, stored);
  await archiveSnapshotsAfter(services, snapshotRevision);
  await writeLibrary(keyValueStore, state, snapshotRevision + 1);
}
