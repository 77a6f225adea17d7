import type {HandTrackingService} from '../handTracking';

export const phoneHandTracking: HandTrackingService = {};
