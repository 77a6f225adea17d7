import type {HtmlViewService} from '../../src/services/htmlView';

export function createBrowserHtmlView(): HtmlViewService {
  return {};
}
