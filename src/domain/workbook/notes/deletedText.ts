import difference from 'lodash/difference';
import {findChangedRange} from './findChangedRange';

// These functions take clean HTML, and return text with its entities intact.

const BLOCK_END_PATTERN = /<\/(?:p|h\d)>|<br>/;
const PICTURE_PATTERN = /<img data-media="([^"]+)"[^>]*>/g;
const TAG_PATTERN = /<[^>]*>/g;
/** U+FFFC, the object replacement character, starts the word for a picture. */
const PICTURE_PREFIX = '\uFFFC';

function extractText(html: string): string {
  return html
    .replace(PICTURE_PATTERN, ` ${PICTURE_PREFIX}$1 `)
    .replace(TAG_PATTERN, '');
}

function listWords(blocks: readonly string[]): string[] {
  return extractText(blocks.join(' ')).match(/\S+/g) ?? [];
}

export function isPictureWord(word: string): boolean {
  return word.startsWith(PICTURE_PREFIX);
}

/** The words and pictures of `html` that `laterHtml` no longer has, in order. */
export function listDeletedWords(html: string, laterHtml: string): string[] {
  const blocks = html.split(BLOCK_END_PATTERN);
  const laterBlocks = laterHtml.split(BLOCK_END_PATTERN);
  const remainingCounts = new Map<string, number>();
  for (const word of listWords(difference(laterBlocks, blocks))) {
    remainingCounts.set(word, (remainingCounts.get(word) ?? 0) + 1);
  }
  return listWords(difference(blocks, laterBlocks)).filter(word => {
    const remainingCount = remainingCounts.get(word) ?? 0;
    remainingCounts.set(word, remainingCount - 1);
    return remainingCount <= 0;
  });
}

/** The characters of text that one edit deletes and inserts. Formatting is neither. */
export function measureEdit(
  oldHtml: string,
  newHtml: string,
): {deletedLength: number; insertedLength: number} {
  const {start, oldEnd, newEnd} = findChangedRange(
    extractText(oldHtml),
    extractText(newHtml),
  );
  return {deletedLength: oldEnd - start, insertedLength: newEnd - start};
}
