import type {VideoTrimmerService} from '../../src/services/videoTrimmer';
import type {BrowserFiles} from './files';

export function createBrowserVideoTrimmer(_files: BrowserFiles): VideoTrimmerService {
  return {};
}
