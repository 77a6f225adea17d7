import {releaseCapture} from 'react-native-view-shot';
import {phoneFiles} from '../../src/services/phone/files';
import {phoneViewCapture} from '../../src/services/phone/viewCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'file:///capture.png',
  releaseCapture: jest.fn(),
}));
jest.mock('../../src/services/phone/files', () => ({
  phoneFiles: {copyFromUri: jest.fn()},
}));

beforeEach(() => jest.clearAllMocks());

test('copies the capture to targetPath', async () => {
  await phoneViewCapture.writePng({}, 'cache/cv.png');

  expect(phoneFiles.copyFromUri).toHaveBeenCalledWith(
    'file:///capture.png',
    'cache/cv.png',
  );
});

test('releases the capture when the copy fails', async () => {
  phoneFiles.copyFromUri.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(phoneViewCapture.writePng({}, 'cache/cv.png')).rejects.toThrow(
    'ENOSPC',
  );

  expect(releaseCapture).toHaveBeenCalledWith('file:///capture.png');
});
