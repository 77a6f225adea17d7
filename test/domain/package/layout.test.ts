import times from 'lodash/times';
import {
  assertMediaListed,
  readLayout,
} from '../../../src/domain/package/layout';
import {buildMove} from '../../support/records';

const GB = 1024 ** 3;
const buildEntry = (path, sizeBytes = 1) => ({path, sizeBytes});
const MANIFEST = buildEntry('manifest.json');

test.each([
  [
    'above 8 GB',
    'tooLarge',
    [MANIFEST, buildEntry('a.mp4', 4 * GB), buildEntry('b.mp4', 4 * GB)],
  ],
  [
    'of 5,001 entries',
    'tooLarge',
    [MANIFEST, ...times(5000, index => buildEntry(`${index}.jpg`))],
  ],
  [
    'with a manifest above 20 MB',
    'tooLarge',
    [buildEntry('manifest.json', 20 * 1024 ** 2 + 1)],
  ],
  ['with an absolute path', 'invalid', [MANIFEST, buildEntry('/a.mp4')]],
  ['with a drive letter', 'invalid', [MANIFEST, buildEntry('C:/a.mp4')]],
  [
    'with a parent directory',
    'invalid',
    [MANIFEST, buildEntry('a/../../b.mp4')],
  ],
  [
    'with one path twice',
    'invalid',
    [MANIFEST, buildEntry('a.mp4'), buildEntry('A.mp4')],
  ],
  [
    'with two packages',
    'ambiguous',
    [buildEntry('a/manifest.json'), buildEntry('b/manifest.json')],
  ],
])('a zip %s is refused as %s', (_name, problem, entries) => {
  expect(() => readLayout(entries)).toThrow(expect.objectContaining({problem}));
});

test('a video above 4 GB is too large', () => {
  const items = {
    moves: [buildMove({videoPath: 'a.mp4'})],
    sets: [],
    routines: [],
    workbooks: [],
  };
  const layout = readLayout([MANIFEST, buildEntry('a.mp4', 4 * GB + 1)]);

  expect(() => assertMediaListed(items, layout)).toThrow(
    expect.objectContaining({problem: 'tooLarge'}),
  );
});
