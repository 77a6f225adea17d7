import type {ExternalDisplayService} from '../externalDisplay';

export const phoneExternalDisplay: ExternalDisplayService = {};
