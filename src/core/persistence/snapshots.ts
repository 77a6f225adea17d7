import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import type {Services} from '../../services';
import type {FileService} from '../../services/files';
import {getFileName} from '../media/paths';
import {writeFileAtomically} from '../media/staging';
import type {RootState} from '../rootReducer';
import {
  isJsonObject,
  isSingleton,
  parseJsonObject,
  SLICE_NAMES,
} from './format';
import {
  FORMAT_VERSION,
  isVersionNumber,
  migrateState,
  type StoredSlices,
} from './migrations';

const SNAPSHOT_DIRECTORY = 'snapshots';
const SNAPSHOT_FILE_NAME = /^\d+\.json$/;
const MAX_SNAPSHOT_COUNT = 3;
/** Only the billing service may grant an entitlement. */
const SNAPSHOT_SLICE_NAMES = SLICE_NAMES.filter(name => name !== 'entitlement');

export interface SnapshotFile {
  path: string;
  revision: number;
}

export interface Snapshot extends SnapshotFile {
  savedAt: string;
  state: RootState;
}

type SnapshotResult =
  {status: 'valid'; snapshot: Snapshot} | {status: 'damaged' | 'newerVersion'};

/** Newest first. */
export async function listSnapshotFiles(
  files: FileService,
): Promise<SnapshotFile[]> {
  const entries = await files.listFiles(SNAPSHOT_DIRECTORY);
  return entries
    .filter(({path}) => SNAPSHOT_FILE_NAME.test(getFileName(path)))
    .map(({path}) => ({path, revision: parseInt(getFileName(path), 10)}))
    .sort((first, second) => second.revision - first.revision);
}

/** Does nothing when a snapshot of `revision` or later exists. */
export async function writeSnapshot(
  services: Services,
  state: RootState,
  revision: number,
): Promise<void> {
  const existingFiles = await listSnapshotFiles(services.files);
  if (revision <= (existingFiles[0]?.revision ?? 0)) {
    return;
  }
  const json = JSON.stringify({
    version: FORMAT_VERSION,
    savedAt: new Date().toISOString(),
    state: {
      ...pick(state, SNAPSHOT_SLICE_NAMES),
      // Snapshots reach the phone's backup, which must hold no health data.
      practices: mapValues(state.practices, practice =>
        omit(practice, 'health'),
      ),
    },
  });
  const targetPath = `${SNAPSHOT_DIRECTORY}/${revision}.json`;
  await writeFileAtomically(services, targetPath, json, 'utf8');
  for (const {path} of existingFiles.slice(MAX_SNAPSHOT_COUNT - 1)) {
    await services.files.deletePath(path);
  }
}

function isValidSlice(sliceName: string, slice: unknown): boolean {
  return (
    isJsonObject(slice) &&
    (isSingleton(sliceName) ||
      Object.entries(slice).every(
        ([id, record]) => isJsonObject(record) && record.id === id,
      ))
  );
}

function isValidState(state: unknown): state is StoredSlices {
  return (
    isJsonObject(state) &&
    Object.entries(state).every(([name, slice]) => isValidSlice(name, slice))
  );
}

export async function readSnapshot(
  files: FileService,
  file: SnapshotFile,
): Promise<SnapshotResult> {
  const json = await files.readFile(file.path, 'utf8').catch(() => null);
  const {version, savedAt, state} = parseJsonObject(json) ?? {};
  if (!isVersionNumber(version)) {
    return {status: 'damaged'};
  }
  if (version > FORMAT_VERSION) {
    return {status: 'newerVersion'};
  }
  if (typeof savedAt !== 'string' || !isValidState(state)) {
    return {status: 'damaged'};
  }
  const migrated = migrateState(omit(state, 'entitlement'), version);
  return {status: 'valid', snapshot: {...file, savedAt, state: migrated}};
}

/** The newest snapshot that this version of the app can read. */
export async function findRestorableSnapshot(
  files: FileService,
): Promise<Snapshot | undefined> {
  for (const file of await listSnapshotFiles(files)) {
    const result = await readSnapshot(files, file);
    if (result.status === 'valid') {
      return result.snapshot;
    }
  }
  return undefined;
}
