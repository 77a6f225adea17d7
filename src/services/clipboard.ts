export interface ClipboardService {}
