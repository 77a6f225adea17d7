import {decodeAudioData} from 'react-native-audio-api';
import {phoneAudioDecoder} from '../../src/services/phone/audioDecoder';

jest.mock('react-native-audio-api', () => ({decodeAudioData: jest.fn()}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/data/App Files',
}));

const channels = [Float32Array.of(0.25), Float32Array.of(-0.5)];

beforeEach(() => {
  decodeAudioData.mockResolvedValue({
    numberOfChannels: channels.length,
    getChannelData: channelIndex => channels[channelIndex],
  });
});

test('requests the sample rate, with a file:// URI', async () => {
  await phoneAudioDecoder.decodeChannels('media/a.mp4', 11_025);
  expect(decodeAudioData).toHaveBeenCalledWith(
    'file:///data/App%20Files/media/a.mp4',
    11_025,
  );
});

test('returns every channel', async () => {
  expect(await phoneAudioDecoder.decodeChannels('media/a.mp4', 11_025)).toEqual(
    channels,
  );
});
