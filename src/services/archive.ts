export interface ArchiveService {}
