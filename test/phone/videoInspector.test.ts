import {moveFile} from '@dr.pogodin/react-native-fs';
import {File} from 'expo-file-system';
import {createThumbnail} from 'react-native-create-thumbnail';
import {phoneVideoInspector} from '../../src/services/phone/videoInspector';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  FileMode: {ReadOnly: 'r'},
}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(async () => ({path: '/cache/thumb.jpeg'})),
}));
jest.mock('react-native-device-info', () => ({}));

const REQUEST = {videoPath: 'media/a.mp4', atMs: 3400.4, maxEdgePx: 240};

function mockFileHandle(readBytes) {
  const handle = {offset: 0, readBytes, close: jest.fn()};
  File.mockImplementation(() => ({open: () => handle}));
  return handle;
}

test('extractFrame asks for the exact frame, not a keyframe', async () => {
  await phoneVideoInspector.extractFrame(REQUEST, 'staging/b.jpg');

  expect(createThumbnail).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///documents/media/a.mp4',
      timeStamp: 3400,
      onlySyncedFrames: false,
    }),
  );
});

test("extractFrame moves the frame out of the library's cache", async () => {
  await phoneVideoInspector.extractFrame(REQUEST, 'staging/b.jpg');

  expect(moveFile).toHaveBeenCalledWith(
    '/cache/thumb.jpeg',
    '/documents/staging/b.jpg',
  );
});

test('readByteRange reads only the requested bytes', async () => {
  const bytes = Uint8Array.of(10, 11, 12, 13, 14);
  const handle = mockFileHandle(length =>
    bytes.slice(handle.offset, handle.offset + length),
  );

  expect(await phoneVideoInspector.readByteRange('media/a.mp4', 1, 3)).toEqual(
    Uint8Array.of(11, 12),
  );
});

test('readByteRange closes the file after a failed read', async () => {
  const handle = mockFileHandle(() => {
    throw new Error('EIO');
  });

  await expect(
    phoneVideoInspector.readByteRange('media/a.mp4', 0, 8),
  ).rejects.toThrow('EIO');
  expect(handle.close).toHaveBeenCalled();
});
