import type {ExternalLinksService} from '../externalLinks';

export const phoneExternalLinks: ExternalLinksService = {};
