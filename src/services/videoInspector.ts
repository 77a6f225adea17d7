export interface VideoInspectorService {}
