import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {cleanWorkbookHtml} from '../../../src/domain/workbook/cleanWorkbookHtml';
import {
  convertPastedHtml,
  listPastedPictureSources,
} from '../../../src/domain/workbook/notes/paste/convertPastedHtml';
import {convertPastedText} from '../../../src/domain/workbook/notes/paste/convertPastedText';

const readFixture = name =>
  readFileSync(path.join(__dirname, '../../fixtures/paste', name), 'utf8');

const NESTED_LIST =
  '<ul><li><p>Arms</p><ul><li><p>High V</p></li></ul></li></ul>';
const CHECK_LIST =
  '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>Spacing</p></li></ul>';

describe('pasted HTML', () => {
  test('Google Docs keeps headings, marks, nesting and check marks', () => {
    expect(convertPastedHtml(readFixture('googleDocs.html'))).toBe(
      `<h2>Chorus</h2><p>prep <strong>hit</strong><em><mark> plié</mark></em></p>${NESTED_LIST}${CHECK_LIST}`,
    );
  });

  test('Word lists nest, with no stray bullets', () => {
    expect(convertPastedHtml(readFixture('word.html'))).toBe(
      '<h1>Showcase</h1><ul><li><p>Arms</p><ul><li><p>High V</p></li></ul></li><li><p><mark>Plié</mark></p></li></ul><ol><li><p>Enter</p></li></ol>',
    );
  });

  test('Apple Notes keeps its title, marks and nesting', () => {
    expect(convertPastedHtml(readFixture('appleNotes.html'))).toBe(
      `<h1>Rehearsal 💃🏽</h1>${NESTED_LIST.replace('High V', '<u>High V</u>')}`,
    );
  });

  test.each([
    [
      'a bold tag of normal weight is not bold',
      '<b style="font-weight:normal">prep <span style="font-weight:700">hit</span></b>',
      '<p>prep <strong>hit</strong></p>',
    ],
    [
      'Word for the web lists nest',
      '<div><ul><li data-aria-level="1"><p>Arms</p></li></ul></div><div><ul><li data-aria-level="2"><p>High V</p></li></ul></div>',
      NESTED_LIST,
    ],
    [
      'a table row becomes a line',
      '<table><tr><td><p>5</p></td><td>hit</td></tr><tr><td>7</td><td>turn</td></tr></table>',
      '<p>5 | hit</p><p>7 | turn</p>',
    ],
    [
      'a layout table keeps its blocks',
      '<table><tr><td><h2>Verse</h2><p>hit</p></td></tr></table>',
      '<h2>Verse</h2><p>hit</p>',
    ],
    [
      'a link keeps its address as text',
      '<p>See <a href="https://example.org/v?id=1&amp;t=8"><b>the</b> video</a>.</p>',
      '<p>See <strong>the</strong> video (https://example.org/v?id=1&amp;t=8).</p>',
    ],
    [
      'a link that shows its address does not repeat it',
      '<a href="https://www.example.org/">example.org</a>',
      '<p>example.org</p>',
    ],
    [
      'a link without a web address or without text adds nothing',
      '<a href="#chorus">Chorus</a><a href="https://example.org"> </a>',
      '<p>Chorus</p>',
    ],
    [
      'each div is a paragraph',
      'a<div>b</div><div>c<br>d</div>',
      '<p>a</p><p>b</p><p>c<br>d</p>',
    ],
    [
      'a page background is not a highlight',
      '<span style="background-color: rgb(255, 255, 255)">a</span>',
      '<p>a</p>',
    ],
    [
      'an item keeps its paragraphs',
      '<ol start="5"><li><p>a</p><p>b</p></li></ol>',
      '<ol start="5"><li><p>a</p><p>b</p></li></ol>',
    ],
    [
      'an item keeps its own number',
      '<ol><li value="5">a</li><li value="7">b</li></ol>',
      '<ol start="5"><li><p>a</p></li></ol><ol start="7"><li><p>b</p></li></ol>',
    ],
  ])('%s', (_title, html, expected) => {
    expect(convertPastedHtml(html)).toBe(expected);
  });

  test('a stored picture replaces the embedded one', () => {
    const pictureNames = new Map([['data:x', 'a.jpg']]);
    expect(
      convertPastedHtml('<p>a<img src="data:x" alt="V">b</p>', pictureNames),
    ).toBe('<p>a</p><img data-media="a.jpg" alt="V"><p>b</p>');
  });

  test('the check boxes of Google Docs are not pictures', () => {
    expect(listPastedPictureSources(readFixture('googleDocs.html'))).toEqual(
      [],
    );
  });
});

describe('pasted text', () => {
  test.each(['\n', '\r\n', '\r', '\u2028'])(
    'keeps its structure and its numbers with %j line breaks',
    lineBreak => {
      expect(
        convertPastedText(readFixture('plain.txt').replaceAll('\n', lineBreak)),
      ).toBe(
        `<h1>Chorus</h1>${NESTED_LIST}<ol start="5"><li><p>Plié &amp; hit</p></li></ol><ol start="7"><li><p>Turn</p></li></ol>${CHECK_LIST}<blockquote><p>Soft knees</p></blockquote>`,
      );
    },
  );

  test.each(['1.5 turns', '-2 counts', '#battle', '*sharp*', '回転 👯‍♀️'])(
    '%s stays a paragraph',
    line => {
      expect(convertPastedText(line)).toBe(`<p>${line}</p>`);
    },
  );

  test('any mix of markers survives the HTML conversion and the cleaner', () => {
    const line = fc
      .tuple(
        fc.constantFrom('', ' ', '\t', '\t\t'),
        fc.constantFrom('', '- ', '1. ', '2) ', '[ ] ', '> ', '## '),
      )
      .map(([indent, marker]) => `${indent}${marker}<step>`);
    fc.assert(
      fc.property(fc.array(line), lines => {
        const html = convertPastedText(lines.join('\n'));
        const pastedHtml = cleanWorkbookHtml(convertPastedHtml(html));
        expect(pastedHtml.split('&lt;step&gt;')).toHaveLength(lines.length + 1);
      }),
      {seed: 8},
    );
  });
});
