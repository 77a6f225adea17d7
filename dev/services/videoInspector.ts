import type {VideoInspectorService} from '../../src/services/videoInspector';
import type {BrowserFiles} from './files';

export function createBrowserVideoInspector(
  _files: BrowserFiles,
): VideoInspectorService {
  return {};
}
