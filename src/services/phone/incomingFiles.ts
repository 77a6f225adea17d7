import type {IncomingFilesService} from '../incomingFiles';

export const phoneIncomingFiles: IncomingFilesService = {};
