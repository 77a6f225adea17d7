import times from 'lodash/times';
import type {AudioDecoderService} from '../../src/services/audioDecoder';
import type {BrowserFiles} from './files';

export function createBrowserAudioDecoder(
  files: BrowserFiles,
): AudioDecoderService {
  return {
    async decodeChannels(path, sampleRate) {
      const blob = await files.readBlob(path);
      // Decoding resamples to the rate of the context.
      const context = new OfflineAudioContext({length: 1, sampleRate});
      const buffer = await context.decodeAudioData(await blob.arrayBuffer());
      return times(buffer.numberOfChannels, channelIndex =>
        buffer.getChannelData(channelIndex),
      );
    },
  };
}
