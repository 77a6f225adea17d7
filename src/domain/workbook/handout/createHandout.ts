import type {TFunction} from 'i18next';
import escape from 'lodash/escape';
import {PAGE_MARGIN_PX} from '../../document/pageCss';
import {convertPtToPx, getPageSize} from '../../document/pageSetup';
import type {DocumentBlock, PrintDocument} from '../../document/types';
import {BLANK_SHEET_CSS, HANDOUT_CSS} from './handoutCss';
import {createMoveBlocks} from './moveBlocks';
import {createNotesBlocks} from './notesBlocks';
import {createSheetBlocks} from './sheetBlocks';
import {
  createSectionTableBlocks,
  createTitleBlock,
  formatPrintDate,
} from './summaryBlocks';
import {
  HANDOUT_PARTS,
  type HandoutContent,
  type HandoutOptions,
  type HandoutPart,
} from './types';

/** A blank sheet fixes every part but the table of sections. */
export function listPrintedParts({
  parts,
  isBlank,
}: HandoutOptions): HandoutPart[] {
  return HANDOUT_PARTS.filter(part =>
    isBlank && part !== 'sections'
      ? part === 'countSheet'
      : parts.includes(part),
  );
}

function createPartBlocks(
  part: HandoutPart,
  content: HandoutContent,
  options: HandoutOptions,
  t: TFunction,
): DocumentBlock[] {
  const widthPx =
    convertPtToPx(getPageSize(options).widthPt) - 2 * PAGE_MARGIN_PX;
  switch (part) {
    case 'sections':
      return createSectionTableBlocks(content, t);
    case 'countSheet': {
      const routine = options.isBlank
        ? {...content.routine, clips: [], cues: [], countNotes: []}
        : content.routine;
      return createSheetBlocks({...content, routine}, widthPx, t);
    }
    case 'notes':
      return createNotesBlocks(content, t);
    case 'moves':
      return createMoveBlocks(content, widthPx, t);
  }
}

/** A part with nothing in it is left out. */
export function createHandout(
  content: HandoutContent,
  options: HandoutOptions,
  t: TFunction,
): PrintDocument {
  const {name} = content.routine;
  const {paper, orientation, isBlank} = options;
  const partBlocks = listPrintedParts(options).flatMap(part => {
    const blocks = createPartBlocks(part, content, options, t);
    const heading = {
      html: `<h2>${escape(t(`handout.parts.${part}`))}</h2>`,
      keepWithNext: true,
    };
    return blocks.length > 0 ? [heading, ...blocks] : [];
  });
  return {
    title: name,
    subtitle: formatPrintDate(content.printedAt),
    footer: content.routine.musicName ?? '',
    fileName: t(isBlank ? 'handout.blankFileName' : 'handout.fileName', {name}),
    pageSetup: {paper, orientation},
    css: isBlank ? HANDOUT_CSS + BLANK_SHEET_CSS : HANDOUT_CSS,
    blocks: [createTitleBlock(content, t), ...partBlocks],
  };
}
