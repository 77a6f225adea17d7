import type {CssDeclarations} from './htmlTree';

const MARK_TAGS = ['strong', 'em', 'u', 'mark'] as const;

export interface TextStyle extends Record<(typeof MARK_TAGS)[number], boolean> {
  fontSizePx: number;
}

export const PLAIN_STYLE: TextStyle = {
  strong: false,
  em: false,
  u: false,
  mark: false,
  fontSizePx: 16,
};

const PX_PER_POINT = 4 / 3;
const MIN_TITLE_SIZE_PX = 32;
const MIN_BOLD_TITLE_SIZE_PX = 26;
const MIN_BOLD_HEADING_SIZE_PX = 20;
/** The spread of RGB channels that separates a marker from a page colour. */
const MIN_HIGHLIGHT_CHROMA = 30;
const HIGHLIGHT_COLOR_NAME = /^(yellow|lime|aqua|cyan|fuchsia|magenta|red)$/;

function isHighlightColor(color = ''): boolean {
  const hexChannels = /^#(\w\w)(\w\w)(\w\w)$/.exec(color)?.slice(1);
  const rgbChannels = /^rgba?\((\d+), ?(\d+), ?(\d+)/.exec(color)?.slice(1);
  const channels =
    hexChannels?.map(hex => parseInt(hex, 16)) ?? rgbChannels?.map(Number);
  return channels
    ? Math.max(...channels) - Math.min(...channels) >= MIN_HIGHLIGHT_CHROMA
    : HIGHLIGHT_COLOR_NAME.test(color);
}

function parseFontSizePx(value = ''): number | undefined {
  const match = /([\d.]{1,12})(px|pt)/.exec(value);
  return match
    ? Number(match[1]) * (match[2] === 'pt' ? PX_PER_POINT : 1)
    : undefined;
}

/** CSS overrides the tag: Google Docs wraps each paste in a `b` of normal weight. */
export function inheritTextStyle(
  parent: TextStyle,
  tagName: string,
  css: CssDeclarations,
): TextStyle {
  const {'font-weight': weight, 'font-style': slant} = css;
  const decoration =
    css['text-decoration-line'] ?? css['text-decoration'] ?? '';
  const hasMarkerColor =
    tagName === 'span' &&
    isHighlightColor(css['background-color'] ?? css.background);
  return {
    strong: weight
      ? weight.startsWith('bold') || Number(weight) >= 600
      : parent.strong || tagName === 'b' || tagName === 'strong',
    em: slant
      ? slant === 'italic'
      : parent.em || tagName === 'i' || tagName === 'em',
    u: parent.u || tagName === 'u' || decoration.includes('underline'),
    mark: parent.mark || tagName === 'mark' || hasMarkerColor,
    fontSizePx:
      parseFontSizePx(css['font-size'] ?? css.font) ?? parent.fontSizePx,
  };
}

export function wrapInMarks(html: string, style: TextStyle): string {
  return MARK_TAGS.filter(tagName => style[tagName]).reduceRight(
    (content, tagName) => `<${tagName}>${content}</${tagName}>`,
    html,
  );
}

/** Apple Notes' headings, and the titles of Docs and Word, are only large text. */
export function inferBlockTag(styles: readonly TextStyle[]): string {
  const sizePx = styles.reduce(
    (minimum, style) => Math.min(minimum, style.fontSizePx),
    Infinity,
  );
  const isBold = styles.every(style => style.strong);
  if (sizePx >= (isBold ? MIN_BOLD_TITLE_SIZE_PX : MIN_TITLE_SIZE_PX)) {
    return 'h1';
  }
  return isBold && sizePx >= MIN_BOLD_HEADING_SIZE_PX ? 'h2' : 'p';
}
