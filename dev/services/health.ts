import type {HealthService} from '../../src/services/health';

export function createBrowserHealth(): HealthService {
  return {};
}
