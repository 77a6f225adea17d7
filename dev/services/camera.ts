import type {CameraService} from '../../src/services/camera';
import type {BrowserFiles} from './files';

export function createBrowserCamera(_files: BrowserFiles): CameraService {
  return {};
}
