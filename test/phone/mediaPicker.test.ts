import {unlink} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {phoneMediaPicker} from '../../src/services/phone/mediaPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  unlink: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {allFiles: '*/*', audio: 'audio/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

afterEach(() => jest.clearAllMocks());

test.each([
  [3, 3],
  [Infinity, 0],
])(
  'a maxCount of %d is a selectionLimit of %d',
  async (maxCount, selectionLimit) => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await phoneMediaPicker.pickVideos('photos', maxCount);

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({selectionLimit}),
    );
  },
);

test('a video that Photos could not export has a null uri', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{}, {uri: 'content://media/7', fileName: '7.mp4', fileSize: -1}],
  });

  expect(await phoneMediaPicker.pickVideos('photos', 2)).toEqual([
    {uri: null, name: '', sizeBytes: null},
    {uri: 'content://media/7', name: '7.mp4', sizeBytes: null},
  ]);
});

test('an errorCode from Photos rejects', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(phoneMediaPicker.pickVideos('photos', 1)).rejects.toThrow(
    'others',
  );
});

test('a cancelled Photos picker gives no photo', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await phoneMediaPicker.pickPhoto(1600)).toBeNull();
});

test('a cancelled Files picker gives no document', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await phoneMediaPicker.pickDocument('audio')).toBeNull();
});

test('releaseFile deletes a temporary copy by its decoded path', async () => {
  await phoneMediaPicker.releaseFile(
    'file:///var/app/tmp/take%20%231%20100%25.mov',
  );

  expect(unlink).toHaveBeenCalledWith('/var/app/tmp/take #1 100%.mov');
});

test.each([
  'content://media/7',
  'file:///sdcard/DCIM/clip.mp4',
  'file:///var/app/tmp/',
])('releaseFile leaves %s alone', async uri => {
  await phoneMediaPicker.releaseFile(uri);

  expect(unlink).not.toHaveBeenCalled();
});
