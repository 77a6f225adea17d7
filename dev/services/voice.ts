import type {VoiceService} from '../../src/services/voice';

export function createBrowserVoice(): VoiceService {
  return {};
}
