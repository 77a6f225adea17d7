import type {ClipboardService} from '../../src/services/clipboard';

export function createBrowserClipboard(): ClipboardService {
  return {readText: () => navigator.clipboard.readText()};
}
