import {createSection} from '../../../src/domain/count/section';
import {
  listMeasuredBlocks,
  renderPaginatedDocument,
} from '../../../src/domain/document/renderDocument';
import {createHandout} from '../../../src/domain/workbook/handout/createHandout';
import {flattenNotes} from '../../../src/domain/workbook/handout/flattenNotes';
import {HANDOUT_PARTS} from '../../../src/domain/workbook/handout/types';
import {formatChipHtml} from '../../../src/domain/workbook/notes/markup';
import {i18n} from '../../../src/utils/i18n';
import {buildClassRoutine, buildCountNote} from '../../support/classRoutine';
import {buildMove, buildRoutine} from '../../support/records';

function renderHandout(content, options = {}) {
  const handout = createHandout(
    {
      routine: buildRoutine(),
      moves: {},
      workbookHtml: '',
      pictureUris: new Map(),
      coverUris: new Map(),
      printedAt: new Date(2027, 0, 4),
      ...content,
    },
    {
      paper: 'a4',
      orientation: 'portrait',
      parts: HANDOUT_PARTS,
      isBlank: false,
      ...options,
    },
    i18n.t,
  );
  const blocks = listMeasuredBlocks(handout).map(() => ({
    heightPx: 20,
    lineOffsets: [],
    lineHeightPx: 0,
  }));
  return renderPaginatedDocument(handout, {frameHeightPx: 50, blocks}, i18n.t)
    .html;
}

function renderBody(content, options) {
  return renderHandout(content, options).split('<body>')[1];
}

test.each(['<q>', '"><q onclick="go()"> a long text that leaves its cell'])(
  'keeps %s as text in every field',
  text => {
    const move = buildMove({name: text});
    const routine = buildRoutine({
      name: text,
      musicName: text,
      sections: [createSection({name: text})],
      trackNames: [text],
      clips: [{id: 'clip', moveId: move.id, track: 0, startMs: 0, endMs: 500}],
      cues: [{id: 'cue', atMs: 0, preset: 'custom', text, durationMs: 1500}],
      countNotes: [buildCountNote(0, text), buildCountNote(0, text, 'row')],
    });
    expect(
      renderHandout({routine, moves: {[move.id]: move}}).match(/<q.{0,40}/g),
    ).toBeNull();
  },
);

test('cleans the notes before printing them', () => {
  const body = renderBody({
    workbookHtml:
      '<p>arms</p><script>go()</script><img src="https://example.org/p.png">',
  });
  expect(body).toContain('arms');
  expect(body).not.toMatch(/<script|go\(\)|example\.org/);
});

test('forbids scripts and the network', () => {
  const [, policy] = renderHandout({}).match(
    /Content-Security-Policy" content="([^"]+)"/,
  );
  expect(policy).toMatch(/^default-src 'none'/);
  expect(policy).not.toMatch(/script-src|http|file:|\*/);
});

test("prints a chip's current label", () => {
  const note = buildCountNote(5250, '');
  const body = renderBody({
    routine: buildRoutine({countNotes: [note]}),
    workbookHtml: `<p><span data-type="count" data-id="${note.id}">Eight 9 · 1</span></p>`,
  });
  expect(body).toContain('Eight 2 · 3&amp;');
});

test('separates adjacent chips', () => {
  const workbookHtml = ['Jack', 'Shuffle']
    .map(label => formatChipHtml({type: 'move', id: label, label}))
    .join(' ');
  expect(renderBody({workbookHtml})).toContain('<b>Jack</b>, <b>Shuffle</b>');
});

test('omits an empty bullet', () => {
  const workbookHtml = '<h2>Verse</h2><ul><li><p></p></li></ul><h2>Drop</h2>';
  expect(renderBody({workbookHtml})).not.toContain('•');
});

test('keeps a hyphenated note in its cell', () => {
  const countNotes = [buildCountNote(0, 'kick-ball-change')];
  expect(renderBody({routine: buildRoutine({countNotes})})).not.toContain(
    'see below',
  );
});

test('a blank sheet has every eight and no writing', () => {
  const move = buildMove();
  const body = renderBody(
    {
      routine: buildClassRoutine(46, move.id),
      moves: {[move.id]: move},
      workbookHtml: '<p>Private remark</p>',
    },
    {isBlank: true},
  );
  expect(body).toContain('<b>46</b>2:42');
  expect(body).not.toMatch(/start\d|Shuffle|Private remark/);
});

test('prints only the chosen parts that have content', () => {
  const body = renderBody(
    {workbookHtml: '<p></p>'},
    {parts: ['moves', 'notes', 'countSheet']},
  );
  expect(body.match(/<h2>.*?<\/h2>/g)).toEqual(['<h2>Count sheet</h2>']);
});

describe('flattenNotes', () => {
  test('continues the numbering after a nested list', () => {
    const html =
      '<ol start="3"><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p></li></ol>';
    expect(flattenNotes(html)).toMatchObject([
      {containers: ['indent'], marker: {number: 3}},
      {containers: ['indent', 'indent'], marker: {kind: 'bullet'}},
      {containers: ['indent'], marker: {number: 4}},
    ]);
  });

  test('carries formatting across a line break', () => {
    expect(flattenNotes('<p><em>a<br>b</em></p>')).toMatchObject([
      {runs: [{text: 'a', tagNames: ['em']}]},
      {runs: [{text: 'b', tagNames: ['em']}], followsLineBreak: true},
    ]);
  });

  test('keeps text that is outside any paragraph', () => {
    const paragraphs = flattenNotes('a<ul><li>b</li></ul>c');
    expect(paragraphs.map(({runs}) => runs[0].text)).toEqual(['a', 'b', 'c']);
  });
});
