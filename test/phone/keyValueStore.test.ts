import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {phoneKeyValueStore} from '../../src/services/phone/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => {
  const {
    createMemoryKeyValueStore,
  } = require('../support/services/keyValueStore');
  return {createAsyncStorage: jest.fn(() => createMemoryKeyValueStore())};
});
jest.mock('../../src/services/phone/files', () => ({
  phoneFiles: require('../support/services/files').createMemoryFiles(),
}));

test("getMany stays within SQLite's parameter limit", async () => {
  const keys = Array.from({length: 2000}, (_value, index) => `moves/${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, '{}']));
  await phoneKeyValueStore.setMany(entries);
  const database = createAsyncStorage.mock.results.at(-1).value;
  const getMany = jest.spyOn(database, 'getMany');

  expect(await phoneKeyValueStore.getMany(keys)).toEqual(entries);
  expect(getMany.mock.calls.map(([batch]) => batch.length)).toEqual([
    900, 900, 200,
  ]);
});

test('replaceDatabase switches to a database with a new name', async () => {
  await phoneKeyValueStore.replaceDatabase();
  await phoneKeyValueStore.getAllKeys();

  expect(createAsyncStorage).toHaveBeenLastCalledWith('library-1');
});
