import type {RecordChange} from './diffStates';
import {
  CHUNK_COUNT_PREFIX,
  getChunkKey,
  HEADER_KEY,
  TOMBSTONE,
  type Header,
} from './format';
import {FORMAT_VERSION} from './migrations';

/** In UTF-16 code units: at most 750 kB. Android cannot read a 2 MB row. */
const MAX_VALUE_LENGTH = 250_000;

export interface Batch {
  entries: Record<string, string>;
  /** The chunk counts that apply once `entries` is written. */
  chunkCounts: Map<string, number>;
}

function splitIntoChunks(json: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < json.length) {
    let end = start + MAX_VALUE_LENGTH;
    // Half a surrogate pair would not survive the native UTF-8 conversion.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) {
      end -= 1;
    }
    chunks.push(json.slice(start, end));
    start = end;
  }
  return chunks;
}

export function encodeBatch(
  changes: RecordChange[],
  revision: number,
  storedChunkCounts: ReadonlyMap<string, number> = new Map(),
): Batch {
  const header: Header = {version: FORMAT_VERSION, revision};
  const entries: Batch['entries'] = {[HEADER_KEY]: JSON.stringify(header)};
  const chunkCounts = new Map(storedChunkCounts);

  for (const {key, next} of changes) {
    const storedChunkCount = storedChunkCounts.get(key) ?? 0;
    for (let index = 0; index < storedChunkCount; index++) {
      entries[getChunkKey(key, index)] = TOMBSTONE;
    }
    const value = next ? JSON.stringify(next) : TOMBSTONE;
    if (value.length <= MAX_VALUE_LENGTH) {
      entries[key] = value;
      chunkCounts.delete(key);
    } else {
      const chunks = splitIntoChunks(value);
      chunks.forEach((chunk, index) => {
        entries[getChunkKey(key, index)] = chunk;
      });
      entries[key] = CHUNK_COUNT_PREFIX + chunks.length;
      chunkCounts.set(key, chunks.length);
    }
  }
  return {entries, chunkCounts};
}
