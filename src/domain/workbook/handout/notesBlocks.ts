import type {TFunction} from 'i18next';
import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import escape from 'lodash/escape';
import {createTextBlock} from '../../document/textBlock';
import type {DocumentBlock} from '../../document/types';
import {getChipLabel} from '../notes/chipLabel';
import {inlinePictures, refreshChipLabels} from '../notes/references';
import {
  flattenNotes,
  type ListMarker,
  type NoteParagraph,
} from './flattenNotes';
import type {HandoutContent} from './types';

/** Deeper nesting would leave the text no width. */
const MAX_INDENT_DEPTH = 10;
/** The title and the part headings take the first two levels. */
const HEADING_LEVEL_OFFSET = 2;

function renderMarker(marker: ListMarker, depth: number): string {
  switch (marker.kind) {
    case 'bullet':
      return depth % 2 === 1 ? '•' : '–';
    case 'number':
      return `${marker.number}.`;
    case 'task': {
      const tick = marker.isChecked
        ? '<path d="M3 6l2 2.5 4-5" stroke-width="1.5"/>'
        : '';
      return `<svg width="12" height="12"><rect x="0.5" y="0.5" width="11" height="11" rx="2"/>${tick}</svg>`;
    }
  }
}

function wrapParagraph(
  {containers, marker, followsLineBreak}: NoteParagraph,
  contentHtml: string,
  isContinuation: boolean,
): string {
  const markerHtml =
    marker && !isContinuation
      ? `<span class="marker">${renderMarker(marker, containers.length)}</span>`
      : '';
  const className = followsLineBreak ? 'paragraph' : 'paragraph spaced';
  return containers
    .slice(0, MAX_INDENT_DEPTH)
    .reduceRight(
      (html, container) => `<div class="${container}">${html}</div>`,
      `<div class="${className}">${markerHtml}${contentHtml}</div>`,
    );
}

function createParagraphBlock(paragraph: NoteParagraph): DocumentBlock {
  const {picture, runs, headingLevel} = paragraph;
  if (picture) {
    const pictureHtml = `<img src="${escape(picture.src)}" alt="${escape(picture.alt)}">`;
    return {html: wrapParagraph(paragraph, pictureHtml, false)};
  }
  const tagName = headingLevel
    ? `h${headingLevel + HEADING_LEVEL_OFFSET}`
    : 'div';
  return createTextBlock(runs, (textHtml, isContinuation) =>
    wrapParagraph(
      paragraph,
      `<${tagName}>${textHtml}</${tagName}>`,
      isContinuation,
    ),
  );
}

function isEmpty({picture, runs}: NoteParagraph): boolean {
  return !picture && runs.every(run => run.text.trim() === '');
}

/** A bullet or check box that was never filled in, as the outline leaves them. */
function isUnusedItem(paragraph: NoteParagraph): boolean {
  const kind = paragraph.marker?.kind;
  return isEmpty(paragraph) && (kind === 'bullet' || kind === 'task');
}

/** Chips print as bold text, so neighbours would read as one name. */
function separateAdjacentChips(html: string): string {
  return html.replace(/<\/span>\s*<span/g, '</span>, <span');
}

export function createNotesBlocks(
  {routine, moves, workbookHtml, pictureUris}: HandoutContent,
  t: TFunction,
): DocumentBlock[] {
  const html = refreshChipLabels(workbookHtml, chip =>
    getChipLabel(chip, {routine, moves, t}),
  );
  const paragraphs = flattenNotes(
    inlinePictures(separateAdjacentChips(html), pictureUris),
  ).filter(paragraph => !isUnusedItem(paragraph));
  let keepWithNext = false;
  return dropRightWhile(dropWhile(paragraphs, isEmpty), isEmpty).map(
    paragraph => {
      // Empty lines under a heading do not count as its content.
      keepWithNext =
        paragraph.headingLevel !== undefined ||
        (keepWithNext && isEmpty(paragraph));
      return {...createParagraphBlock(paragraph), keepWithNext};
    },
  );
}
