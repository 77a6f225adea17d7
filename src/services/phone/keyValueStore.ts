import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';
import type {KeyValueStore} from '../keyValueStore';
import {phoneFiles} from './files';

/** SQLite binds at most 999 parameters per query before Android 12. */
const MAX_KEYS_PER_QUERY = 900;
/** Holds one empty file per replaced database. Their count names the current one. */
const REPLACED_DIRECTORY = 'replaced-databases';

let database: AsyncStorage | undefined;

async function getDatabaseName(): Promise<string> {
  const markerFiles = await phoneFiles.listFiles(REPLACED_DIRECTORY);
  return `library-${markerFiles.length}`;
}

async function getDatabase(): Promise<AsyncStorage> {
  database ??= createAsyncStorage(await getDatabaseName());
  return database;
}

export const phoneKeyValueStore: KeyValueStore = {
  async getAllKeys() {
    return (await getDatabase()).getAllKeys();
  },

  async getMany(keys) {
    const storage = await getDatabase();
    const results = await Promise.all(
      chunk(keys, MAX_KEYS_PER_QUERY).map(batch => storage.getMany(batch)),
    );
    return Object.assign({}, ...results);
  },

  async setMany(entries) {
    await (await getDatabase()).setMany(entries);
  },

  async removeMany(keys) {
    const storage = await getDatabase();
    for (const batch of chunk(keys, MAX_KEYS_PER_QUERY)) {
      await storage.removeMany(batch);
    }
  },

  async replaceDatabase() {
    const markerPath = `${REPLACED_DIRECTORY}/${await getDatabaseName()}`;
    await phoneFiles.writeFile(markerPath, '', 'utf8');
    database = undefined;
  },
};
