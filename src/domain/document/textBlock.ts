import escape from 'lodash/escape';
import type {DocumentBlock, TextDirection} from './types';

/** The class of the element whose lines are measured. */
export const TEXT_CLASS = 'text';

export interface TextRun {
  /** Plain text. */
  text: string;
  /** Names of the inline elements around `text`, outermost first. */
  tagNames?: readonly string[];
}

/** The HTML parser rewrites or drops these, which would shift line offsets. */
const CONTROL_CHARACTERS = /[\0\r\n]/g;

function renderRuns(
  runs: readonly TextRun[],
  startOffset: number,
  endOffset: number,
): string {
  let html = '';
  let runOffset = 0;
  for (const {text, tagNames = []} of runs) {
    const includedText = text
      .substring(startOffset - runOffset, endOffset - runOffset)
      .replace(CONTROL_CHARACTERS, ' ');
    runOffset += text.length;
    if (includedText !== '') {
      html += tagNames.reduceRight(
        (content, tagName) => `<${tagName}>${content}</${tagName}>`,
        escape(includedText),
      );
    }
  }
  return html;
}

/**
 * One paragraph of any length, which may break between lines. `wrapHtml` adds
 * its container, and must add nothing in a continuation that the start lacks.
 */
export function createTextBlock(
  runs: readonly TextRun[],
  wrapHtml: (textHtml: string, isContinuation: boolean) => string,
): DocumentBlock {
  function sliceHtml(
    startOffset: number,
    endOffset: number,
    direction: TextDirection,
  ): string {
    const content = renderRuns(runs, startOffset, endOffset) || '<br>';
    return wrapHtml(
      `<div class="${TEXT_CLASS}" dir="${direction}">${content}</div>`,
      startOffset > 0,
    );
  }
  return {html: sliceHtml(0, Infinity, 'auto'), sliceHtml};
}
