export interface ExternalDisplayService {}
