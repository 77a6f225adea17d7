import type {ExternalLinksService} from '../../src/services/externalLinks';

export function createBrowserExternalLinks(): ExternalLinksService {
  return {};
}
