import type {ExternalDisplayService} from '../../src/services/externalDisplay';

export function createBrowserExternalDisplay(): ExternalDisplayService {
  return {};
}
