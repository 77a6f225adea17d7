import type {ClipboardService} from '../clipboard';

export const phoneClipboard: ClipboardService = {};
