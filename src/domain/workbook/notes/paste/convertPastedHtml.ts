import {DomUtils, parseDocument} from 'htmlparser2';
import escape from 'lodash/escape';
import uniq from 'lodash/uniq';
import {NON_TEXT_TAGS} from '../../cleanWorkbookHtml';
import {formatPictureHtml} from '../markup';
import {
  createCssReader,
  type CssDeclarations,
  type HtmlElement,
  type HtmlNode,
} from './htmlTree';
import {
  isWordListMarker,
  readWordListItem,
  takeListItem,
  type OpenList,
} from './listItems';
import {renderLines, type ListItem, type PastedLine} from './renderLines';
import {
  inferBlockTag,
  inheritTextStyle,
  PLAIN_STYLE,
  wrapInMarks,
  type TextStyle,
} from './textStyle';

const BLOCK_TAG =
  /^(p|div|h[1-6]|ul|ol|li|blockquote|pre|tr|hr|dt|dd|caption|figcaption|section|article)$/;
const HEADING_TAG = /^h[1-6]$/;
const WEB_SCHEME = /^https?:\/\//i;
const CELL_SEPARATOR = ' | ';

/** What a node inherits from its ancestors. */
interface Context {
  style: TextStyle;
  headingTag?: string;
  list?: OpenList;
  item?: ListItem;
  isQuote?: boolean;
  isInCell?: boolean;
  preservesLineBreaks?: boolean;
}

interface TextRun {
  /** A line feed is a hard break. */
  text: string;
  style: TextStyle;
}

/** A cell that is alone in its row is only layout, as in an email. */
function isTableCell(element: HtmlElement): boolean {
  return (
    (element.name === 'td' || element.name === 'th') &&
    Boolean(
      DomUtils.prevElementSibling(element) ??
      DomUtils.nextElementSibling(element),
    )
  );
}

/** Google Docs draws each check box as an image. */
function isPicture({name, attribs}: HtmlElement): boolean {
  return name === 'img' && attribs['aria-roledescription'] !== 'checkbox';
}

/** Ignores the parts of a web address that its link text often omits. */
function shortenUrl(url: string): string {
  return url.replace(WEB_SCHEME, '').replace(/^www\.|\/$/g, '');
}

/** Empty unless `link` has a web address that its text does not show. */
function formatLinkSuffix(link: HtmlElement): string {
  const url = link.attribs.href?.trim() ?? '';
  const text = DomUtils.textContent(link).trim();
  return WEB_SCHEME.test(url) && text && shortenUrl(text) !== shortenUrl(url)
    ? ` (${url})`
    : '';
}

function inheritContext(
  parent: Context,
  element: HtmlElement,
  css: CssDeclarations,
): Context {
  const {name, attribs} = element;
  const context: Context = {
    ...parent,
    style: inheritTextStyle(parent.style, name, css),
    isQuote: parent.isQuote || name === 'blockquote',
    isInCell: parent.isInCell || isTableCell(element),
    preservesLineBreaks:
      parent.preservesLineBreaks ||
      name === 'pre' ||
      css['white-space']?.startsWith('pre'),
  };
  if (HEADING_TAG.test(name)) {
    context.headingTag = name;
  } else if (name === 'ul' || name === 'ol') {
    context.list = {
      isOrdered: name === 'ol',
      level: (parent.list?.level ?? 0) + 1,
      nextNumber: Number(attribs.start) || 1,
    };
  } else if (name === 'li') {
    context.item = parent.list
      ? takeListItem(element, parent.list)
      : {kind: 'bullet', level: 1};
  } else if (name === 'p') {
    context.item = readWordListItem(element, css) ?? parent.item;
  }
  return context;
}

/** Returns null when `runs` hold only white space. */
function formatBlock(
  runs: readonly TextRun[],
  {headingTag, item}: Context,
): string | null {
  const styles = runs.filter(run => run.text.trim()).map(run => run.style);
  if (styles.length === 0) {
    return null;
  }
  const tagName = item ? 'p' : (headingTag ?? inferBlockTag(styles));
  const content = runs
    .map(({text, style}) =>
      wrapInMarks(escape(text), {
        ...style,
        strong: style.strong && tagName === 'p',
      }),
    )
    .join('')
    .trim()
    .replace(/\n/g, '<br>');
  return `<${tagName}>${content}</${tagName}>`;
}

export function listPastedPictureSources(html: string): string[] {
  const pictures = DomUtils.findAll(isPicture, parseDocument(html).children);
  return uniq(pictures.map(({attribs}) => attribs.src).filter(Boolean));
}

/**
 * Rewrites another app's HTML as Workbook HTML, keeping only its structure. A
 * table row becomes a line, and a link becomes text followed by its address.
 * A picture is kept if `pictureNames` has its `src`.
 */
export function convertPastedHtml(
  html: string,
  pictureNames: ReadonlyMap<string, string> = new Map(),
): string {
  const {children: rootNodes} = parseDocument(html);
  const readCss = createCssReader(rootNodes);
  const lines: PastedLine[] = [];
  let runs: TextRun[] = [];

  function addLine(lineHtml: string | null, {item, isQuote}: Context): void {
    if (lineHtml) {
      lines.push({html: lineHtml, item, isQuote});
    }
  }

  function endLine(context: Context): void {
    addLine(formatBlock(runs, context), context);
    runs = [];
  }

  function visitElement(element: HtmlElement, parent: Context): void {
    const {name, attribs, children} = element;
    const context = inheritContext(parent, element, readCss(element));
    const pictureName = pictureNames.get(attribs.src) ?? attribs['data-media'];
    if (isPicture(element) && pictureName) {
      endLine(parent);
      addLine(formatPictureHtml(pictureName, attribs.alt), parent);
    } else if (name === 'br') {
      runs.push({text: '\n', style: PLAIN_STYLE});
    } else if (name === 'a') {
      visitNodes(children, context);
      const suffix = formatLinkSuffix(element);
      if (suffix) {
        runs.push({text: suffix, style: parent.style});
      }
    } else if (isTableCell(element) && DomUtils.prevElementSibling(element)) {
      runs.push({text: CELL_SEPARATOR, style: PLAIN_STYLE});
      visitNodes(children, context);
    } else if (!BLOCK_TAG.test(name)) {
      visitNodes(children, context);
    } else if (context.isInCell) {
      visitNodes(children, context);
      runs.push({text: element.next ? ' ' : '', style: PLAIN_STYLE});
    } else {
      endLine(parent);
      visitNodes(children, context);
      endLine(context);
    }
  }

  function visitNodes(nodes: readonly HtmlNode[], context: Context): void {
    for (const node of nodes) {
      if (DomUtils.isText(node)) {
        const text = context.preservesLineBreaks
          ? node.data.replace(/\r\n?/g, '\n')
          : node.data.replace(/[ \t\r\n]+/g, ' ');
        runs.push({text, style: context.style});
      } else if (
        DomUtils.isTag(node) &&
        !NON_TEXT_TAGS.has(node.name) &&
        !isWordListMarker(node)
      ) {
        visitElement(node, context);
      }
    }
  }

  visitNodes(rootNodes, {style: PLAIN_STYLE});
  endLine({style: PLAIN_STYLE});
  return renderLines(lines);
}
