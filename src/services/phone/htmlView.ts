import type {HtmlViewService} from '../htmlView';

export const phoneHtmlView: HtmlViewService = {};
