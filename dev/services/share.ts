import type {ShareService} from '../../src/services/share';
import type {BrowserFiles} from './files';

export function createBrowserShare(_files: BrowserFiles): ShareService {
  return {};
}
