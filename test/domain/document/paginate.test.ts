import fc from 'fast-check';
import range from 'lodash/range';
import {paginateBlocks} from '../../../src/domain/document/paginate';
import {createTextBlock} from '../../../src/domain/document/textBlock';

// Each character of a block's markup stands for one line, one pixel high.
const PAGE_HEIGHT_PX = 6;

function buildText(html, overrides = {}) {
  return {
    html,
    sliceHtml: (start, end) => html.slice(start, end),
    ...overrides,
  };
}

function measureBlock({html, sliceHtml}) {
  return {
    heightPx: html.length,
    lineOffsets: sliceHtml ? range(html.length) : [],
    lineHeightPx: 1,
  };
}

function listPages(blocks) {
  return paginateBlocks(blocks, measureBlock, PAGE_HEIGHT_PX).map(page =>
    page.join(''),
  );
}

test('moves a block that does not fit to the next page', () => {
  expect(listPages([{html: 'aaaa'}, {html: 'bbb'}])).toEqual(['aaaa', 'bbb']);
});

test('keeps a heading with the block after it', () => {
  expect(
    listPages([{html: 'aaaa'}, {html: 'H', keepWithNext: true}, {html: 'bb'}]),
  ).toEqual(['aaaa', 'Hbb']);
});

test('repeats a header above a block that opens a page', () => {
  const continuationHeader = {html: 'H'};
  const rows = ['aaa', 'bbb', 'ccc', 'ddd'].map(html => ({
    html,
    continuationHeader,
  }));
  expect(listPages(rows)).toEqual(['aaabbb', 'Hccc', 'Hddd']);
});

test('breaks a paragraph across several pages', () => {
  expect(listPages([{html: 'AAA'}, buildText('abcdefghijkl')])).toEqual([
    'AAAabc',
    'defghi',
    'jkl',
  ]);
});

test.each([
  ['first', 'AAAAA', ['AAAAA', 'abcd']],
  ['last', 'AAA', ['AAAab', 'cd']],
])("never leaves a paragraph's %s line alone", (_line, html, expected) => {
  expect(listPages([{html}, buildText('abcd')])).toEqual(expected);
});

test('moves a paragraph whole when it avoids breaks', () => {
  expect(
    listPages([{html: 'AAA'}, buildText('abcde', {avoidBreakInside: true})]),
  ).toEqual(['AAA', 'abcde']);
});

test('prints everything in order, on pages that are neither empty nor overfull', () => {
  const flags = fc.record({
    keepWithNext: fc.boolean(),
    avoidBreakInside: fc.boolean(),
  });
  const content = fc.oneof(
    fc.string({minLength: 1, maxLength: PAGE_HEIGHT_PX}).map(html => ({html})),
    fc.string({minLength: 1, maxLength: 30}).map(html => buildText(html)),
  );
  const block = fc
    .tuple(content, flags)
    .map(parts => Object.assign({}, ...parts));
  fc.assert(
    fc.property(fc.array(block, {minLength: 1}), blocks => {
      const pages = listPages(blocks);
      expect(pages.join('')).toBe(blocks.map(({html}) => html).join(''));
      expect(
        pages.filter(page => page === '' || page.length > PAGE_HEIGHT_PX),
      ).toEqual([]);
    }),
    {seed: 8, numRuns: 300},
  );
});

test('a slice of a text block keeps its formatting and escaping', () => {
  const block = createTextBlock(
    [{text: '5 & '}, {text: '6 <7>', tagNames: ['em', 'u']}],
    html => html,
  );
  expect(block.sliceHtml(2, 7, 'ltr')).toContain(
    '>&amp; <em><u>6 &lt;</u></em><',
  );
});

test("every slice keeps its paragraph's direction", () => {
  const block = createTextBlock([{text: 'abcdefخطوة'}], html => html);
  const measurement = {
    heightPx: 10,
    lineOffsets: range(10),
    lineHeightPx: 1,
    direction: 'ltr',
  };
  const pages = paginateBlocks([block], () => measurement, PAGE_HEIGHT_PX);
  expect(pages[1][0]).toContain('dir="ltr">خطوة');
});
