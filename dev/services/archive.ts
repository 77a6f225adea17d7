import type {ArchiveService} from '../../src/services/archive';
import type {BrowserFiles} from './files';

export function createBrowserArchive(_files: BrowserFiles): ArchiveService {
  return {};
}
