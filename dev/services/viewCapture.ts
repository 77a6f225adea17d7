import type {ViewCaptureService} from '../../src/services/viewCapture';
import type {BrowserFiles} from './files';

export function createBrowserViewCapture(_files: BrowserFiles): ViewCaptureService {
  return {};
}
