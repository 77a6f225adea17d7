export interface HtmlViewService {}
