import * as fs from '@dr.pogodin/react-native-fs';
import {File} from 'expo-file-system';
import {getFreeDiskStorage} from 'react-native-device-info';
import {phoneFiles} from '../../src/services/phone/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My App/Documents',
  CachesDirectoryPath: '/My App/Caches',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => ({File: jest.fn()}));
jest.mock('react-native-device-info', () => ({getFreeDiskStorage: jest.fn()}));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['media/a.mp4', 'file:///My%20App/Documents/media/a.mp4'],
  ['cache/Solo #1.pdf', 'file:///My%20App/Caches/cache/Solo%20%231.pdf'],
])('getUri maps %s to %s', (path, expectedUri) => {
  expect(phoneFiles.getUri(path)).toBe(expectedUri);
});

test.each([
  ['file:///tmp/Pli%C3%A9%201.mov', '/tmp/Plié 1.mov'],
  ['file:///tmp/100% full out.mov', '/tmp/100% full out.mov'],
  ['content://media/video%3A1', 'content://media/video%3A1'],
])('copyFromUri reads %s from %s', async (uri, expectedSource) => {
  await phoneFiles.copyFromUri(uri, 'staging/a.mov');

  expect(fs.copyFile).toHaveBeenCalledWith(
    expectedSource,
    '/My App/Documents/staging/a.mov',
  );
});

test("moveFile creates the target's directory", async () => {
  await phoneFiles.moveFile('staging/a.mov', 'media/a.mov');

  expect(fs.mkdir).toHaveBeenCalledWith('/My App/Documents/media');
});

test.each(['', 'media/..', '/media'])('deletePath rejects "%s"', async path => {
  await expect(phoneFiles.deletePath(path)).rejects.toThrow('relative');
});

test('deletePath ignores a missing file', async () => {
  fs.exists.mockResolvedValue(false);
  await phoneFiles.deletePath('media/a.mp4');

  expect(fs.unlink).not.toHaveBeenCalled();
});

test('listFiles treats a missing directory as empty', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await phoneFiles.listFiles('media')).toEqual([]);
});

test('listFiles returns the relative paths of files', async () => {
  fs.exists.mockResolvedValue(true);
  fs.readDir.mockResolvedValue([
    {name: 'a.mp4', size: 7, isFile: () => true},
    {name: 'nested', size: 0, isFile: () => false},
  ]);

  expect(await phoneFiles.listFiles('media')).toEqual([
    {path: 'media/a.mp4', sizeBytes: 7},
  ]);
});

test('getFreeBytes includes the space that iOS frees on demand', async () => {
  getFreeDiskStorage.mockImplementation(async type =>
    type === 'important' ? 500 : 100,
  );

  expect(await phoneFiles.getFreeBytes()).toBe(500);
});

test.each([0, -1])(
  'getFreeBytes does not trust a result of %i',
  async result => {
    getFreeDiskStorage.mockResolvedValue(result);
    fs.getFSInfo.mockResolvedValue({freeSpace: 300});

    expect(await phoneFiles.getFreeBytes()).toBe(300);
  },
);

test('writeFile hands text to native code unconverted', async () => {
  const write = jest.fn();
  File.mockImplementation(() => ({write}));

  await phoneFiles.writeFile('staging/a', 'Plié', 'utf8');

  expect(File).toHaveBeenCalledWith('file:///My%20App/Documents/staging/a');
  expect(write).toHaveBeenCalledWith('Plié', {encoding: 'utf8'});
});

test.each([
  ['utf8', 'Plié'],
  ['base64', 'UGxpw6k='],
])('readFile reads %s', async (encoding, expected) => {
  File.mockImplementation(() => ({
    text: async () => 'Plié',
    base64: async () => 'UGxpw6k=',
  }));

  expect(await phoneFiles.readFile('staging/a', encoding)).toBe(expected);
});
