import type {HandTrackingService} from '../../src/services/handTracking';

export function createBrowserHandTracking(): HandTrackingService {
  return {};
}
