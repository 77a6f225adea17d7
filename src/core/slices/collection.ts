import type {PayloadAction} from '@reduxjs/toolkit';

/** Records by id. Each record is persisted under its own storage key. */
export type Collection<T> = Record<string, T>;

export function putRecords<T extends {id: string}>(
  collection: Collection<T>,
  records: readonly T[],
): void {
  for (const record of records) {
    collection[record.id] = record;
  }
}

export function putRecord<T extends {id: string}>(
  collection: Collection<T>,
  action: PayloadAction<T>,
): void {
  collection[action.payload.id] = action.payload;
}

export function deleteRecord(
  collection: Collection<unknown>,
  action: PayloadAction<string>,
): void {
  delete collection[action.payload];
}
