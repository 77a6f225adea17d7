import type {ArchiveService} from '../archive';

export const phoneArchive: ArchiveService = {};
