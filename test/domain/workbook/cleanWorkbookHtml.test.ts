import fc from 'fast-check';
import {cleanWorkbookHtml} from '../../../src/domain/workbook/cleanWorkbookHtml';
import cases from '../../fixtures/cases/html.json';

test.each(cases)('$why', ({args, has, lacks}) => {
  const html = cleanWorkbookHtml(args[0]);
  has.forEach(text => expect(html).toContain(text));
  lacks.forEach(text => expect(html).not.toContain(text));
});

test.each([
  [
    'a link leaves its text',
    '<p><a href="https://example.org">song</a></p>',
    '<p>song</p>',
  ],
  [
    'styles are removed',
    '<style>p{color:red}</style><p style="color:red">a</p>',
    '<p>a</p>',
  ],
  [
    'a redirect is removed',
    '<meta http-equiv="refresh" content="0;url=x"><p>a</p>',
    '<p>a</p>',
  ],
  [
    'open tags are closed',
    '<ul><li><p><b>a',
    '<ul><li><p><strong>a</strong></p></li></ul>',
  ],
  ['stray closing tags are removed', '</div></table><p>a</p>', '<p>a</p>'],
  [
    'a picture outside media/ is removed',
    '<img data-media="../snapshots/1.jpg">',
    '',
  ],
  ['a video is not a picture', '<img data-media="take.mp4">', ''],
  [
    'an embedded picture is removed',
    '<img src="data:image/png;base64,AAAA">',
    '',
  ],
  [
    'a list keeps its first number',
    '<ol start="5"><li>a</li></ol>',
    '<ol start="5"><li>a</li></ol>',
  ],
  [
    'a chip holds only text',
    '<span data-id="m" data-type="move"><b>Jack</b></span>',
    '<span data-type="move" data-id="m">Jack</span>',
  ],
  [
    'typed text is no media reference',
    '<p>data-media="a.mp4"</p>',
    '<p>data-media=&quot;a.mp4&quot;</p>',
  ],
  [
    'every script and emoji survives',
    '<p>回転 دوران घूमना 👯‍♀️ &#x1F483;</p>',
    '<p>回転 دوران घूमना 👯‍♀️ 💃</p>',
  ],
])('%s', (_title, html, expected) => {
  expect(cleanWorkbookHtml(html)).toBe(expected);
});

test('extreme nesting is refused', () => {
  expect(() => cleanWorkbookHtml('<b>'.repeat(300_000))).toThrow(RangeError);
});

describe('on malformed markup', () => {
  const fragments =
    '<p>|</p>|<li>|</ul>|<ul>|<b|>|<|"|&|&lt;|<!--|-->|<script>|</script>|<svg>|</svg>|<textarea>|</br>|<form>|<img | src=x| onerror=go()|<span data-type="move" data-id="m">|</span>|turn'.split(
      '|',
    );
  const markup = fc
    .array(fc.constantFrom(...fragments), {maxLength: 30, size: 'max'})
    .map(parts => parts.join(''));
  const options = {seed: 8, numRuns: 1000};

  test('only allowed tags remain', () => {
    const allowedTag =
      /<\/?(p|ul|li|br|strong|span)>|<span data-type="move" data-id="m">/g;
    fc.assert(
      fc.property(markup, html => {
        expect(cleanWorkbookHtml(html).replace(allowedTag, '')).not.toMatch(
          /[<>"]/,
        );
      }),
      options,
    );
  });

  test('every element is closed', () => {
    fc.assert(
      fc.property(markup, html => {
        const cleanHtml = cleanWorkbookHtml(html);
        expect(cleanHtml.match(/<\//g)?.length).toBe(
          cleanHtml.match(/<(?!br|\/)/g)?.length,
        );
      }),
      options,
    );
  });
});
