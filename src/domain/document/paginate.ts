import sumBy from 'lodash/sumBy';
import type {BlockMeasurement, DocumentBlock} from './types';

/** The fewest lines of a paragraph on either side of a page break. */
const MIN_LINE_COUNT = 2;

type GetMeasurement = (block: DocumentBlock) => BlockMeasurement;

/** Splits `blocks` wherever a page break is allowed. */
function groupKeptBlocks(blocks: readonly DocumentBlock[]): DocumentBlock[][] {
  const groups: DocumentBlock[][] = [];
  blocks.forEach((block, index) => {
    if (!blocks[index - 1]?.keepWithNext) {
      groups.push([]);
    }
    groups[groups.length - 1].push(block);
  });
  return groups;
}

/** The height of the block when it holds only `lineCount` of its lines. */
function getSliceHeightPx(
  {heightPx, lineOffsets, lineHeightPx}: BlockMeasurement,
  lineCount: number,
): number {
  return heightPx - (lineOffsets.length - lineCount) * lineHeightPx;
}

/** Returns the markup of each page's blocks. There is at least one page. */
export function paginateBlocks(
  blocks: readonly DocumentBlock[],
  getMeasurement: GetMeasurement,
  pageHeightPx: number,
): string[][] {
  const pages: string[][] = [[]];
  let freeHeightPx = pageHeightPx;
  let isPageEmpty = true;

  function getHeightPx(block: DocumentBlock | undefined): number {
    return block ? getMeasurement(block).heightPx : 0;
  }

  /** The least of `block` that may end a page. */
  function getMinHeightPx(block: DocumentBlock): number {
    const measurement = getMeasurement(block);
    const canBreak =
      !block.avoidBreakInside &&
      measurement.lineOffsets.length >= 2 * MIN_LINE_COUNT;
    return canBreak
      ? getSliceHeightPx(measurement, MIN_LINE_COUNT)
      : measurement.heightPx;
  }

  function appendHtml(html: string, heightPx: number): void {
    pages[pages.length - 1].push(html);
    freeHeightPx -= heightPx;
    isPageEmpty = false;
  }

  function breakPageBefore({continuationHeader}: DocumentBlock): void {
    pages.push(continuationHeader ? [continuationHeader.html] : []);
    freeHeightPx = pageHeightPx - getHeightPx(continuationHeader);
    isPageEmpty = true;
  }

  function reserveHeight(block: DocumentBlock, heightPx: number): void {
    if (heightPx > freeHeightPx && !isPageEmpty) {
      breakPageBefore(block);
    }
  }

  function appendBlock(block: DocumentBlock): void {
    const measurement = getMeasurement(block);
    const {heightPx, lineOffsets, lineHeightPx} = measurement;
    reserveHeight(block, getMinHeightPx(block));
    if (!block.sliceHtml || heightPx <= freeHeightPx) {
      appendHtml(block.html, heightPx);
      return;
    }
    let lineIndex = 0;
    while (lineIndex < lineOffsets.length) {
      if (lineIndex > 0) {
        breakPageBefore(block);
      }
      const remainingLineCount = lineOffsets.length - lineIndex;
      const fittingLineCount = Math.floor(
        (freeHeightPx - getSliceHeightPx(measurement, 0)) / lineHeightPx,
      );
      const lineCount =
        fittingLineCount >= remainingLineCount
          ? remainingLineCount
          : Math.max(
              1,
              Math.min(fittingLineCount, remainingLineCount - MIN_LINE_COUNT),
            );
      appendHtml(
        block.sliceHtml(
          lineOffsets[lineIndex],
          lineOffsets[lineIndex + lineCount] ?? Infinity,
          measurement.direction,
        ),
        getSliceHeightPx(measurement, lineCount),
      );
      lineIndex += lineCount;
    }
  }

  for (const group of groupKeptBlocks(blocks)) {
    const keptHeightPx =
      sumBy(group.slice(0, -1), getHeightPx) +
      getMinHeightPx(group[group.length - 1]);
    reserveHeight(group[0], keptHeightPx);
    group.forEach(appendBlock);
  }
  return pages;
}
