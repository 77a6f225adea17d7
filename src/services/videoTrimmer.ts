export interface VideoTrimmerService {}
