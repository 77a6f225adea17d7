import {Parser} from 'htmlparser2';
import isEqual from 'lodash/isEqual';
import type {TextRun} from '../../document/textBlock';

export type Container = 'indent' | 'quote';
export type ListMarker =
  | {kind: 'bullet'}
  | {kind: 'number'; number: number}
  | {kind: 'task'; isChecked: boolean};

/** One paragraph, heading, line after a break, or picture. */
export interface NoteParagraph {
  /** The lists and quotes around it, outermost first. */
  containers: Container[];
  /** Set on the first paragraph of a list item. */
  marker?: ListMarker;
  headingLevel?: number;
  followsLineBreak: boolean;
  runs: TextRun[];
  picture?: {src: string; alt: string};
}

interface OpenElement {
  tagName: string;
  /** The number of an ordered list's next item. */
  nextNumber: number;
}

const CONTAINERS: Partial<Record<string, Container>> = {
  ul: 'indent',
  ol: 'indent',
  blockquote: 'quote',
};
const HEADING_LEVELS: Partial<Record<string, number>> = {h1: 1, h2: 2, h3: 3};
/** The printed element for each inline one. A chip is a `span`. */
const INLINE_TAGS: Partial<Record<string, string>> = {
  strong: 'strong',
  em: 'em',
  u: 'u',
  mark: 'mark',
  span: 'b',
};

/** The parser reports the text around an entity in pieces. */
function appendRun(runs: TextRun[], run: TextRun): void {
  const previous: TextRun | undefined = runs[runs.length - 1];
  if (previous && isEqual(previous.tagNames, run.tagNames)) {
    previous.text += run.text;
  } else {
    runs.push(run);
  }
}

/** Flattens clean Workbook HTML, so that a page can break inside any list. */
export function flattenNotes(html: string): NoteParagraph[] {
  const paragraphs: NoteParagraph[] = [];
  const openElements: OpenElement[] = [];
  let openParagraph: NoteParagraph | null = null;
  let pendingMarker: ListMarker | undefined;

  function mapOpenElements<Value>(
    values: Partial<Record<string, Value>>,
  ): Value[] {
    return openElements.flatMap(({tagName}) => values[tagName] ?? []);
  }

  function startParagraph(followsLineBreak = false): NoteParagraph {
    const paragraph = {
      containers: mapOpenElements(CONTAINERS),
      marker: pendingMarker,
      headingLevel: mapOpenElements(HEADING_LEVELS).pop(),
      followsLineBreak,
      runs: [],
    };
    pendingMarker = undefined;
    paragraphs.push(paragraph);
    return paragraph;
  }

  function createMarker(attributes: Record<string, string>): ListMarker {
    const list: OpenElement | undefined = openElements[openElements.length - 2];
    if (attributes['data-type'] === 'taskItem') {
      return {kind: 'task', isChecked: attributes['data-checked'] === 'true'};
    }
    return list?.tagName === 'ol'
      ? {kind: 'number', number: list.nextNumber++}
      : {kind: 'bullet'};
  }

  new Parser({
    onopentag(tagName, attributes) {
      openElements.push({tagName, nextNumber: Number(attributes.start ?? 1)});
      if (tagName in INLINE_TAGS) {
        return;
      }
      openParagraph = null;
      if (tagName === 'li') {
        pendingMarker = createMarker(attributes);
      } else if (tagName === 'img') {
        startParagraph().picture = {src: attributes.src, alt: attributes.alt};
      } else if (!(tagName in CONTAINERS)) {
        openParagraph = startParagraph(tagName === 'br');
      }
    },
    ontext(text) {
      if (openParagraph || text.trim() !== '') {
        openParagraph ??= startParagraph();
        appendRun(openParagraph.runs, {
          text,
          tagNames: mapOpenElements(INLINE_TAGS),
        });
      }
    },
    onclosetag(tagName) {
      openElements.pop();
      if (!(tagName in INLINE_TAGS) && tagName !== 'br') {
        openParagraph = null;
      }
    },
  }).end(html);
  return paragraphs;
}
