import type {KeyValueStore} from '../../services/keyValueStore';
import {
  CHUNK_COUNT_PREFIX,
  getChunkKey,
  HEADER_KEY,
  isSingleton,
  parseJsonObject,
  RELEASED_KEY_PREFIX,
  SLICE_NAMES,
  TOMBSTONE,
  type Header,
} from './format';
import {
  FORMAT_VERSION,
  isVersionNumber,
  migrateState,
  type StoredSlices,
} from './migrations';
import type {StoredLibrary} from './types';

type Entries = Record<string, string | null>;

export interface ReadResult extends StoredLibrary {
  /** When `damaged`, `state` holds the readable records. */
  status: 'valid' | 'empty' | 'damaged' | 'newerVersion';
  /** Absent when the header is missing or damaged. */
  version?: number;
  entries: Entries;
  damagedKeys: string[];
  tombstoneKeys: string[];
}

interface DecodedRecords extends Pick<
  ReadResult,
  'chunkCounts' | 'releasedPaths' | 'damagedKeys' | 'tombstoneKeys'
> {
  slices: StoredSlices;
}

function parseHeader(json: string | null | undefined): Header | undefined {
  const {version, revision} = parseJsonObject(json) ?? {};
  return isVersionNumber(version)
    ? {version, revision: typeof revision === 'number' ? revision : 0}
    : undefined;
}

/** Returns null when a chunk is missing. */
function joinChunks(
  entries: Entries,
  key: string,
  chunkCount: number,
): string | null {
  let json = '';
  for (let index = 0; index < chunkCount; index++) {
    const chunk = entries[getChunkKey(key, index)];
    if (!chunk || chunk === TOMBSTONE) {
      return null;
    }
    json += chunk;
  }
  return json;
}

function decodeRecords(keys: string[], entries: Entries): DecodedRecords {
  const decoded: DecodedRecords = {
    slices: {},
    chunkCounts: new Map(),
    releasedPaths: [],
    damagedKeys: [],
    tombstoneKeys: [],
  };
  const sliceNames = new Set<string>(SLICE_NAMES);

  function decodeRecord(key: string, sliceName: string): void {
    let json = entries[key];
    if (json?.startsWith(CHUNK_COUNT_PREFIX)) {
      const chunkCount = Number(json.slice(CHUNK_COUNT_PREFIX.length));
      decoded.chunkCounts.set(key, chunkCount);
      json = joinChunks(entries, key, chunkCount);
    }
    const record = parseJsonObject(json);
    const id = key.slice(sliceName.length + 1);
    if (record && isSingleton(sliceName)) {
      decoded.slices[sliceName] = record;
    } else if (record?.id === id) {
      decoded.slices[sliceName] ??= {};
      decoded.slices[sliceName][id] = record;
    } else {
      decoded.damagedKeys.push(key);
    }
  }

  for (const key of keys) {
    const keyPrefix = key.split('/', 1)[0];
    if (entries[key] === TOMBSTONE) {
      decoded.tombstoneKeys.push(key);
    } else if (sliceNames.has(keyPrefix)) {
      decodeRecord(key, keyPrefix);
    } else if (key.startsWith(RELEASED_KEY_PREFIX)) {
      decoded.releasedPaths.push(key.slice(RELEASED_KEY_PREFIX.length));
    }
  }
  return decoded;
}

/** Reads, checks and migrates the stored library. Writes nothing. */
export async function readLibrary(
  keyValueStore: KeyValueStore,
): Promise<ReadResult> {
  const keys = await keyValueStore.getAllKeys();
  const entries = await keyValueStore.getMany(keys);
  const header = parseHeader(entries[HEADER_KEY]);
  const version = header?.version ?? FORMAT_VERSION;
  const isNewerVersion = version > FORMAT_VERSION;
  const {slices, ...decoded} = decodeRecords(
    isNewerVersion ? [] : keys,
    entries,
  );

  let status: ReadResult['status'] = 'valid';
  if (keys.length === 0) {
    status = 'empty';
  } else if (isNewerVersion) {
    status = 'newerVersion';
  } else if (!header || decoded.damagedKeys.length > 0) {
    status = 'damaged';
  }
  return {
    ...decoded,
    status,
    entries,
    state: migrateState(slices, version),
    version: header?.version,
    revision: header?.revision ?? 0,
  };
}
