export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export interface PageSetup {
  paper: Paper;
  orientation: Orientation;
}

export interface PageSize {
  widthPt: number;
  heightPt: number;
}

export type TextDirection = 'ltr' | 'rtl' | 'auto';

/** The unit of pagination. Without `sliceHtml`, it must fit on one page. */
export interface DocumentBlock {
  /** Trusted markup, in which all user text is escaped. */
  html: string;
  /** Forbids a page break after the block, unless the run exceeds a page. */
  keepWithNext?: boolean;
  /** Keeps a text block whole, unless it exceeds a page. */
  avoidBreakInside?: boolean;
  /** Printed above the block when it opens a page, such as a table header. */
  continuationHeader?: DocumentBlock;
  /** Allows a page break between lines. See `createTextBlock`. */
  sliceHtml?(
    startOffset: number,
    endOffset: number,
    direction: TextDirection,
  ): string;
}

export interface PrintDocument {
  /** Plain text, printed at the top of every page. */
  title: string;
  /** Plain text, printed beside `title`. */
  subtitle: string;
  /** Plain text, printed beside the page number. */
  footer: string;
  /** Without an extension. It is made safe before use. */
  fileName: string;
  pageSetup: PageSetup;
  /** Styles for the blocks, in px. */
  css: string;
  blocks: DocumentBlock[];
}

export interface BlockMeasurement {
  heightPx: number;
  /** The text offset of each line of a text block. Empty for other blocks. */
  lineOffsets: number[];
  lineHeightPx: number;
  /** Of the whole text, since a slice may begin in another script. */
  direction: TextDirection;
}

export interface DocumentMeasurement {
  /** The header and footer together. */
  frameHeightPx: number;
  /** In the order of `listMeasuredBlocks`. */
  blocks: BlockMeasurement[];
}
