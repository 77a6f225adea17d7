import type {AudioDecoderService} from '../../src/services/audioDecoder';

export function createBrowserAudioDecoder(): AudioDecoderService {
  return {};
}
