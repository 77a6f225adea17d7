import type {MediaPickerService} from '../../src/services/mediaPicker';
import type {BrowserFiles} from './files';

export function createBrowserMediaPicker(
  _files: BrowserFiles,
): MediaPickerService {
  return {};
}
