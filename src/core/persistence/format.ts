import {rootReducer, type RootState} from '../rootReducer';

export type SliceName = keyof RootState;

export const INITIAL_STATE = rootReducer(undefined, {type: 'library/init'});
export const SLICE_NAMES = Object.keys(INITIAL_STATE) as SliceName[];

export const HEADER_KEY = 'header';
export const RELEASED_KEY_PREFIX = 'released/';
/** Marks a deleted key, so that one `setMany` holds writes and deletions. */
export const TOMBSTONE = 'deleted';
/** A chunked record's own key holds this prefix and its chunk count. */
export const CHUNK_COUNT_PREFIX = 'chunks:';

export interface Header {
  version: number;
  revision: number;
}

/** A singleton slice is one record. Every other slice holds records by id. */
export function isSingleton(
  sliceName: string,
): sliceName is 'settings' | 'entitlement' {
  return sliceName === 'settings' || sliceName === 'entitlement';
}

export function getRecordKey(sliceName: SliceName, id: string): string {
  return `${sliceName}/${id}`;
}

export function getChunkKey(recordKey: string, index: number): string {
  return `chunk/${index}/${recordKey}`;
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns undefined unless `json` is a valid JSON object. */
export function parseJsonObject(
  json: string | null | undefined,
): Record<string, unknown> | undefined {
  try {
    const value: unknown = JSON.parse(json ?? '');
    return isJsonObject(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
