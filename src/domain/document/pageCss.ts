import {TEXT_CLASS} from './textBlock';

/** Documents are black on white under every theme. */
export const PRINT_COLORS = {
  text: '#000',
  textMuted: '#444',
  rule: '#999',
  fill: '#eee',
  highlight: '#d9d9d9',
  paper: '#fff',
} as const;

export const PAGE_MARGIN_PX = 44;

/**
 * WebKit and Chromium print at different scales, but both shrink a page of a
 * fixed width to the paper. A page has no fixed height and clips nothing, and
 * its bottom margin is left open to absorb their rounding.
 */
export function createPageCss(widthPx: number, bodyHeightPx: number): string {
  return `
* { box-sizing: border-box; margin: 0; }
html { color-scheme: only light; -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  width: ${widthPx}px;
  color: ${PRINT_COLORS.text};
  font: 13px/20px Poppins, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  text-rendering: geometricPrecision;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1, h2, h3, h4, h5, b, strong { font-weight: 600; }
.page { padding: ${PAGE_MARGIN_PX}px ${PAGE_MARGIN_PX}px 0; background: ${PRINT_COLORS.paper}; }
.page + .page { break-before: page; }
header, footer { display: flex; justify-content: space-between; gap: 24px; font-size: 10px; line-height: 16px; }
header { padding-bottom: 12px; }
header span { flex: none; max-width: 50%; }
footer { padding-top: 10px; color: ${PRINT_COLORS.textMuted}; }
.page-number { flex: 0 0 120px; text-align: right; }
main { min-height: ${bodyHeightPx}px; }
.block { display: flow-root; }
.${TEXT_CLASS} { white-space: pre-wrap; }
`;
}
