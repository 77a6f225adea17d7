export interface ViewCaptureService {}
