import type {KeyValueStore} from '../../../src/services/keyValueStore';
import {createFaults} from './faults';

export type MemoryKeyValueStore = ReturnType<typeof createMemoryKeyValueStore>;

export function createMemoryKeyValueStore({reads, writes} = createFaults()) {
  const entries = new Map<string, string>();
  /** The argument of each successful `setMany`. */
  const batches: Array<Record<string, string>> = [];
  const replacedDatabases: Array<Map<string, string>> = [];

  const service: KeyValueStore = {
    async getAllKeys() {
      await reads.beginOperation();
      return Array.from(entries.keys());
    },
    async getMany(keys) {
      await reads.beginOperation();
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async setMany(batch) {
      await writes.beginOperation();
      batches.push(batch);
      Object.entries(batch).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      await writes.beginOperation();
      keys.forEach(key => entries.delete(key));
    },
    async replaceDatabase() {
      await writes.beginOperation();
      replacedDatabases.push(new Map(entries));
      entries.clear();
      reads.clearFaults();
    },
  };

  return {...service, reads, writes, entries, batches, replacedDatabases};
}
