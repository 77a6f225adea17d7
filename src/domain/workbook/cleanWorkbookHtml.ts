import {Parser} from 'htmlparser2';
import escape from 'lodash/escape';
import {
  formatPictureHtml,
  isChipReference,
  isPictureName,
} from './notes/markup';

type Attributes = Record<string, string | undefined>;

/** What an element contributes to the output. */
interface OutputElement {
  openTag: string;
  closeTag: string;
  content: 'any' | 'text' | 'none';
}

const MAX_DEPTH = 256;

/** Allowed tags that take no attributes, each with its canonical name. */
const PLAIN_TAGS = new Map(
  Object.entries({
    p: 'p',
    h1: 'h1',
    h2: 'h2',
    h3: 'h3',
    h4: 'h3',
    h5: 'h3',
    h6: 'h3',
    blockquote: 'blockquote',
    strong: 'strong',
    b: 'strong',
    em: 'em',
    i: 'em',
    u: 'u',
    mark: 'mark',
  }),
);

/** Removed with their content. Any other unknown tag leaves its text. */
export const NON_TEXT_TAGS = new Set([
  'audio',
  'iframe',
  'math',
  'noscript',
  'object',
  'script',
  'select',
  'style',
  'svg',
  'template',
  'title',
  'video',
  'xml',
]);

function omitTags(content: OutputElement['content']): OutputElement {
  return {openTag: '', closeTag: '', content};
}

function createElement(tagName: string, attributes = ''): OutputElement {
  return {
    openTag: `<${tagName}${attributes}>`,
    closeTag: `</${tagName}>`,
    content: 'any',
  };
}

function filterElement(tagName: string, attributes: Attributes): OutputElement {
  const {'data-type': type, 'data-id': id, start = ''} = attributes;
  const {'data-media': pictureName = '', alt} = attributes;
  const isChecked = attributes['data-checked'] === 'true';
  switch (tagName) {
    case 'br':
      return {...omitTags('none'), openTag: '<br>'};
    case 'img':
      return isPictureName(pictureName)
        ? {...omitTags('none'), openTag: formatPictureHtml(pictureName, alt)}
        : omitTags('none');
    case 'span':
      return isChipReference({type, id})
        ? {
            ...createElement('span', ` data-type="${type}" data-id="${id}"`),
            content: 'text',
          }
        : omitTags('any');
    case 'ul':
      return type === 'taskList'
        ? createElement('ul', ' data-type="taskList"')
        : createElement('ul');
    case 'ol':
      return /^\d{1,9}$/.test(start) && start !== '1'
        ? createElement('ol', ` start="${start}"`)
        : createElement('ol');
    case 'li':
      return type === 'taskItem'
        ? createElement(
            'li',
            ` data-type="taskItem" data-checked="${isChecked}"`,
          )
        : createElement('li');
    default: {
      const canonicalName = PLAIN_TAGS.get(tagName);
      return canonicalName ? createElement(canonicalName) : omitTags('any');
    }
  }
}

/**
 * Reduces `html` to the Workbook's allow-list. No input markup is copied: tags
 * are written afresh and text is escaped, so the result is balanced and has one
 * spelling. Throws a `RangeError` when elements nest deeper than `MAX_DEPTH`.
 */
export function cleanWorkbookHtml(html: string): string {
  const output: string[] = [];
  const openElements = [omitTags('any')];
  const getAllowedContent = (): OutputElement['content'] =>
    openElements[openElements.length - 1].content;

  new Parser({
    onopentag(tagName, attributes) {
      if (openElements.length > MAX_DEPTH) {
        throw new RangeError(`html nests more than ${MAX_DEPTH} elements`);
      }
      const content = NON_TEXT_TAGS.has(tagName) ? 'none' : getAllowedContent();
      const element =
        content === 'any'
          ? filterElement(tagName, attributes)
          : omitTags(content);
      openElements.push(element);
      output.push(element.openTag);
    },
    ontext(text) {
      if (getAllowedContent() !== 'none') {
        output.push(escape(text));
      }
    },
    onclosetag() {
      output.push(openElements.pop()?.closeTag ?? '');
    },
  }).end(html);
  return output.join('');
}
