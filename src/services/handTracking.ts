export interface HandTrackingService {}
