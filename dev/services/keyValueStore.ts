import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../../src/services/keyValueStore';

export interface BrowserKeyValueStoreOptions {
  installName: string;
  areReadsFailing?(): boolean;
  /** Separate from a full disk, where a phone still fits small writes. */
  areWritesFailing?(): boolean;
}

function getGenerationKey(installName: string): string {
  return `eightbook-${installName}-database-generation`;
}

function getGeneration(installName: string): number {
  return Number(localStorage.getItem(getGenerationKey(installName)));
}

function getDatabase(installName: string): AsyncStorage {
  return createAsyncStorage(
    `eightbook-${installName}-${getGeneration(installName)}`,
  );
}

export function createBrowserKeyValueStore({
  installName,
  areReadsFailing,
  areWritesFailing,
}: BrowserKeyValueStoreOptions): KeyValueStore {
  function getDatabaseUnless(isFailing?: () => boolean): AsyncStorage {
    if (isFailing?.()) {
      throw new Error('Simulated key-value store failure');
    }
    return getDatabase(installName);
  }

  return {
    getAllKeys: async () => getDatabaseUnless(areReadsFailing).getAllKeys(),
    getMany: async keys => getDatabaseUnless(areReadsFailing).getMany(keys),
    setMany: async entries =>
      getDatabaseUnless(areWritesFailing).setMany(entries),
    removeMany: async keys =>
      getDatabaseUnless(areWritesFailing).removeMany(keys),
    async replaceDatabase() {
      const generation = getGeneration(installName) + 1;
      localStorage.setItem(getGenerationKey(installName), String(generation));
    },
  };
}

export function eraseBrowserKeyValueStore(installName: string): Promise<void> {
  return getDatabase(installName).clear();
}
