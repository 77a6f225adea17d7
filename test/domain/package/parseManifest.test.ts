import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import {parseManifest} from '../../../src/domain/package/parseManifest';
import {readVersion1Package, unpackPackage} from '../../support/packageFiles';

const {manifest: MANIFEST} = unpackPackage(readVersion1Package());

function parseWithField(path, value) {
  return parseManifest(JSON.stringify(set(cloneDeep(MANIFEST), path, value)));
}

test.each([
  ['version', 0],
  ['version', '1'],
  ['type', 'set'],
  ['type', 'move'],
  ['exportedAt', '2027-13-45T00:00:00.000Z'],
  ['items.moves.0.id', 'whole'],
  ['items.moves.0.name', ' '],
  ['items.moves.0.name', 'x'.repeat(81)],
  ['items.moves.0.videoPath', undefined],
  ['items.moves.0.videoPath', '../media/a.mp4'],
  ['items.moves.0.coverPath', '/etc/a.jpg'],
  ['items.moves.0.coverSource', 'camera'],
  ['items.moves.0.linkUrl', 'https://example.com/a.mp4'],
  ['items.moves.0.tags.0', 'x'.repeat(41)],
  ['items.moves.0.inMs', 2000],
  ['items.moves.0.outMs', 9000],
  ['items.moves.0.sections.0.startMs', 1],
  ['items.moves.0.sections.0.bpm', 301],
  ['items.moves.0.sections.0.bpm', 120.001],
  ['items.moves.0.sections.0.firstCount', 9],
  ['items.moves.0.sections.0.silentCounts', [9]],
  ['items.moves.2.linkUrl', 'file:///media/a.mp4'],
  ['items.moves.2.isPageLink', 'true'],
  ['items.routines.0.sections', []],
  ['items.routines.0.sections.1.startMs', 29_000],
  ['items.routines.0.sections.2.startMs', 30_000],
  ['items.routines.0.trackNames', ['', '', '', '', '']],
  ['items.routines.0.clips.0.moveId', 'constructor'],
  ['items.routines.0.clips.0.endMs', 4001],
  ['items.routines.0.clips.0.track', 2],
  ['items.routines.0.cues.0.atMs', 30_000],
  ['items.routines.0.cues.1.text', 'x'.repeat(31)],
  ['items.routines.0.countNotes.0.atMs', 30_000],
  ['items.workbooks.0.id', 'other'],
])('%s = %j is invalid', (path, value) => {
  expect(() => parseWithField(path, value)).toThrow(
    expect.objectContaining({problem: 'invalid'}),
  );
});

test.each([
  ['above 1 MB', 'x'.repeat(1024 ** 2 + 1)],
  ['above 1 MB once escaped', '"'.repeat(200_000)],
  ['nested too deeply', '<blockquote>'.repeat(1000)],
])('a Workbook %s is invalid', (_name, html) => {
  expect(() => parseWithField('items.workbooks.0.html', html)).toThrow(
    expect.objectContaining({problem: 'invalid'}),
  );
});

test('a link keeps its final punctuation', () => {
  const linkUrl = 'https://example.com/classes/hit!';

  const {items} = parseWithField('items.moves.2.linkUrl', linkUrl);

  expect(items.moves[2].linkUrl).toBe(linkUrl);
});

test('the Workbook is cleaned', () => {
  const {items} = parseWithField(
    'items.workbooks.0.html',
    '<p onclick="run()">Hit<script>run()</script></p>',
  );

  expect(items.workbooks[0].html).toBe('<p>Hit</p>');
});

test.each([
  'extra',
  'items.practices',
  'items.moves.0.musicPath',
  'items.routines.0.clips.0.html',
])('the unknown field %s is dropped', path => {
  expect(parseWithField(path, 'media/a.mp4')).toEqual(MANIFEST);
});

test('a byte order mark and Windows line endings change nothing', () => {
  const json = JSON.stringify(MANIFEST, null, 2).replaceAll('\n', '\r\n');

  expect(parseManifest(`\ufeff${json}`)).toEqual(MANIFEST);
});

test.each(['2027-01-04 18:00:00Z', '2027-01-04T23:30:00+05:30'])(
  'the timestamp %s is valid',
  timestamp => {
    expect(parseWithField('exportedAt', timestamp).exportedAt).toBe(timestamp);
  },
);

test('a decomposed name is normalised', () => {
  expect(parseManifest(JSON.stringify(MANIFEST).normalize('NFD'))).toEqual(
    MANIFEST,
  );
});
