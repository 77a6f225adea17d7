export interface IncomingFilesService {}
