import type {ShareService} from '../share';

export const phoneShare: ShareService = {};
