import times from 'lodash/times';
import {decodeAudioData} from 'react-native-audio-api';
import type {AudioDecoderService} from '../audioDecoder';
import {phoneFiles} from './files';

export const phoneAudioDecoder: AudioDecoderService = {
  async decodeChannels(path, sampleRate) {
    // An Android release build takes a path without `file://` for a bundled asset.
    const buffer = await decodeAudioData(phoneFiles.getUri(path), sampleRate);
    return times(buffer.numberOfChannels, channelIndex =>
      buffer.getChannelData(channelIndex),
    );
  },
};
