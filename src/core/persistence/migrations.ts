import type {RootState} from '../rootReducer';
import {INITIAL_STATE} from './format';

export type StoredSlices = Record<string, Record<string, unknown>>;

/** The function at index N converts format version N + 1 to version N + 2. */
const MIGRATIONS: Array<(slices: StoredSlices) => StoredSlices> = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function isVersionNumber(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 1;
}

/** Converts `slices` from format `version`, and fills in missing defaults. */
export function migrateState(slices: StoredSlices, version: number): RootState {
  const migrated = MIGRATIONS.slice(version - 1).reduce(
    (current, migrate) => migrate(current),
    slices,
  );
  return {
    ...INITIAL_STATE,
    ...migrated,
    settings: {...INITIAL_STATE.settings, ...migrated.settings},
  };
}
