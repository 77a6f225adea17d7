import * as fs from '@dr.pogodin/react-native-fs';
import {File} from 'expo-file-system';
import {Linking} from 'react-native';
import * as zipArchive from 'react-native-zip-archive';
import {phoneArchive} from '../../src/services/phone/archive';
import {phoneIncomingFiles} from '../../src/services/phone/incomingFiles';
import {phoneVideoTrimmer} from '../../src/services/phone/videoTrimmer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Caches',
  exists: jest.fn(async () => true),
  stat: jest.fn(async () => ({size: 1})),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: {ReadWrite: 'rw'},
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  listContents: jest.fn(),
  subscribe: jest.fn(() => ({remove: jest.fn()})),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('archive', () => {
  test('zips absolute paths without compression', async () => {
    await phoneArchive.createArchive(['media/a.m4a'], 'cache/b.eightbook');

    expect(zipArchive.zip).toHaveBeenCalledWith(
      ['/app/Documents/media/a.m4a'],
      '/app/Caches/cache/b.eightbook',
      {compressionLevel: 0},
    );
  });

  test('stops listening for progress after a failure', async () => {
    zipArchive.zip.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(phoneArchive.createArchive([], 'cache/b')).rejects.toThrow(
      'ENOSPC',
    );
    expect(
      zipArchive.subscribe.mock.results[0].value.remove,
    ).toHaveBeenCalled();
  });

  test('lists only files, with forward slashes', async () => {
    zipArchive.listContents.mockResolvedValue([
      {path: 'Solo/', size: 0, isDirectory: true},
      {path: 'Solo\\a.mp4', size: 7, isDirectory: false},
    ]);

    expect(await phoneArchive.listEntries('staging/a.zip')).toEqual([
      {path: 'Solo/a.mp4', sizeBytes: 7},
    ]);
  });

  test('unpacks nothing for an empty selection', async () => {
    await phoneArchive.extractEntries('staging/a.zip', [], 'staging/b');

    expect(zipArchive.unzip).not.toHaveBeenCalled();
  });

  test('moves an entry that iOS unpacked with a backslash in its name', async () => {
    await phoneArchive.extractEntries(
      'staging/a.zip',
      ['Solo/a.mp4'],
      'staging/b',
    );

    expect(fs.moveFile).toHaveBeenCalledWith(
      '/app/Documents/staging/b/Solo\\a.mp4',
      '/app/Documents/staging/b/Solo/a.mp4',
    );
  });
});

describe('incomingFiles', () => {
  async function subscribeWithLaunchUrl(launchUrl) {
    const listener = jest.fn();
    Linking.getInitialURL.mockResolvedValue(launchUrl);
    phoneIncomingFiles.subscribeToFiles(listener);
    await Linking.getInitialURL();
    return listener;
  }

  test('reports the file of a cold start', async () => {
    expect(
      await subscribeWithLaunchUrl('content://messages/1'),
    ).toHaveBeenCalledWith('content://messages/1');
  });

  test('reports a file that arrives later', async () => {
    const listener = await subscribeWithLaunchUrl(null);

    Linking.addEventListener.mock.calls[0][1]({url: 'content://messages/2'});

    expect(listener.mock.calls).toEqual([['content://messages/2']]);
  });

  test('ignores a URL that is not a file', async () => {
    expect(
      await subscribeWithLaunchUrl('https://example.com/a.eightbook'),
    ).not.toHaveBeenCalled();
  });

  test("deletes iOS's Inbox copy by its decoded name", async () => {
    await phoneIncomingFiles.releaseFile(
      'file:///private/app/Documents/Inbox/Pli%C3%A9%202.eightbook',
    );

    expect(fs.unlink).toHaveBeenCalledWith(
      '/app/Documents/Inbox/Plié 2.eightbook',
    );
  });

  test.each([
    'content://files/Documents/Inbox/1',
    'file:///app/Documents/media/a.mp4',
  ])('never deletes %s', async uri => {
    await phoneIncomingFiles.releaseFile(uri);

    expect(fs.unlink).not.toHaveBeenCalled();
  });

  test('does not report the launch file again once it is deleted', async () => {
    const uri = 'file:///app/Documents/Inbox/a.eightbook';
    await phoneIncomingFiles.releaseFile(uri);

    expect(await subscribeWithLaunchUrl(uri)).not.toHaveBeenCalled();
  });
});

test('videoTrimmer writes at the requested offset', async () => {
  const offsets = [];
  const handle = {offset: 0, writeBytes: () => offsets.push(handle.offset)};
  File.mockImplementation(() => ({create: jest.fn(), open: () => handle}));
  const writer = await phoneVideoTrimmer.createWriter('staging/a/b.mp4');

  await writer.writeBytes(new Uint8Array(4), 64);
  await writer.writeBytes(new Uint8Array(4), 28);

  expect(offsets).toEqual([64, 28]);
});
