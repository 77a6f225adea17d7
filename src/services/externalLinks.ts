export interface ExternalLinksService {}
