import type {AudioService} from '../../src/services/audio';

export function createBrowserAudio(): AudioService {
  return {};
}
