import type {ExternalLinksService} from '../../src/services/externalLinks';

export function createBrowserExternalLinks(): ExternalLinksService {
  return {
    async openUrl(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
    },
  };
}
