import type {IncomingFilesService} from '../../src/services/incomingFiles';

export function createBrowserIncomingFiles(): IncomingFilesService {
  return {};
}
