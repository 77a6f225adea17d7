import {HOUR_MS} from './timeUnits';

export const MAX_NAME_LENGTH = 80;
export const MAX_MEDIA_BYTES = 4 * 1024 ** 3;
export const MAX_MEDIA_DURATION_MS = 2 * HOUR_MS;
