import type {TFunction} from 'i18next';
import escape from 'lodash/escape';
import uniq from 'lodash/uniq';
import {FONT_FACE_CSS} from '../../assets/fontFaces.generated';
import {MEASURE_SCRIPT} from './measureScript';
import {createPageCss, PAGE_MARGIN_PX} from './pageCss';
import {convertPtToPx, getPageSize} from './pageSetup';
import {paginateBlocks} from './paginate';
import type {DocumentBlock, DocumentMeasurement, PrintDocument} from './types';

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'";

export interface PaginatedDocument {
  html: string;
  pageCount: number;
}

interface HtmlOptions {
  contentPolicy: string;
  bodyHeightPx: number;
  content: string;
}

function renderHtml(
  {fileName, pageSetup, css}: PrintDocument,
  {contentPolicy, bodyHeightPx, content}: HtmlOptions,
): string {
  const {widthPt, heightPt} = getPageSize(pageSetup);
  const widthPx = convertPtToPx(widthPt);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentPolicy}">
<meta name="viewport" content="width=${widthPx}">
<title>${escape(fileName)}</title>
<style>
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
${FONT_FACE_CSS}${createPageCss(widthPx, bodyHeightPx)}${css}
</style>
</head>
<body>${content}</body>
</html>`;
}

function renderPage(
  {title, subtitle, footer}: PrintDocument,
  blocksHtml: readonly string[],
  pageLabel: string,
): string {
  const blocks = blocksHtml.map(html => `<div class="block">${html}</div>`);
  return `<section class="page">
<header><b dir="auto">${escape(title)}</b><span dir="auto">${escape(subtitle)}</span></header>
<main>${blocks.join('')}</main>
<footer><span dir="auto">${escape(footer)}</span><span class="page-number">${escape(pageLabel)}</span></footer>
</section>`;
}

/** The blocks, followed by their distinct continuation headers. */
export function listMeasuredBlocks({blocks}: PrintDocument): DocumentBlock[] {
  const headers = blocks.flatMap(block => block.continuationHeader ?? []);
  return uniq([...blocks, ...headers]);
}

/**
 * One unbounded page of every block. Only the measuring script may run in it,
 * so `nonce` must be unpredictable.
 */
export function renderMeasuringPage(
  printDocument: PrintDocument,
  nonce: string,
): string {
  const blocksHtml = listMeasuredBlocks(printDocument).map(block => block.html);
  return renderHtml(printDocument, {
    contentPolicy: `${CONTENT_POLICY}; script-src 'nonce-${nonce}'`,
    bodyHeightPx: 0,
    content: `${renderPage(printDocument, blocksHtml, '1')}<script nonce="${nonce}">${MEASURE_SCRIPT}</script>`,
  });
}

/** The printable pages, which have no script and can load nothing. */
export function renderPaginatedDocument(
  printDocument: PrintDocument,
  measurement: DocumentMeasurement,
  t: TFunction,
): PaginatedDocument {
  const measurements = new Map(
    listMeasuredBlocks(printDocument).map((block, index) => [
      block,
      measurement.blocks[index],
    ]),
  );
  const bodyHeightPx =
    convertPtToPx(getPageSize(printDocument.pageSetup).heightPt) -
    2 * PAGE_MARGIN_PX -
    measurement.frameHeightPx;
  const pages = paginateBlocks(
    printDocument.blocks,
    block => {
      const blockMeasurement = measurements.get(block);
      if (!blockMeasurement) {
        throw new Error('measurement has fewer blocks than printDocument');
      }
      return blockMeasurement;
    },
    bodyHeightPx,
  );
  const pagesHtml = pages.map((blocksHtml, index) =>
    renderPage(
      printDocument,
      blocksHtml,
      t('handout.document.pageNumber', {
        number: index + 1,
        total: pages.length,
      }),
    ),
  );
  return {
    pageCount: pages.length,
    html: renderHtml(printDocument, {
      contentPolicy: CONTENT_POLICY,
      bodyHeightPx,
      content: pagesHtml.join(''),
    }),
  };
}
