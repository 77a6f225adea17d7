import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import set from 'lodash/set';
import {listEights} from '../../../src/domain/count/eights';
import {fitClip} from '../../../src/domain/routine/fitClip';
import {validateTimeline} from '../../../src/domain/routine/validateTimeline';
import {
  editPackage,
  readMediaFixture,
  readVersion1Package,
  unpackPackage,
} from '../../support/packageFiles';
import {launchRecipient} from './app';

const TEXT = strToU8('plain text');

function replaceVideo(bytes) {
  return editPackage(({moves, media}) => (media[moves[1].videoPath] = bytes));
}

test.each([
  ['an empty file', 'invalid', new Uint8Array()],
  ['a photo', 'invalid', readMediaFixture('photo.jpg')],
  ['half a download', 'invalid', readVersion1Package().subarray(0, 100_000)],
  ['a zip without a manifest', 'invalid', zipSync({'notes.txt': TEXT})],
  ['a manifest that is not JSON', 'invalid', zipSync({'manifest.json': TEXT})],
  [
    'an entry outside the package',
    'invalid',
    editPackage(({media}) => (media['../a.jpg'] = TEXT)),
  ],
  [
    'a newer version',
    'newerVersion',
    zipSync({'manifest.json': strToU8('{"version": 2}')}),
  ],
  [
    'a missing video',
    'missingMedia',
    editPackage(({moves, media}) => delete media[moves[0].videoPath]),
  ],
  [
    'missing music',
    'missingMedia',
    editPackage(({media}) => delete media['song.m4a']),
  ],
  [
    'a missing Workbook picture',
    'missingMedia',
    editPackage(
      ({workbooks}) => (workbooks[0].html = '<img data-media="absent.jpg">'),
    ),
  ],
  [
    'text in place of a cover',
    'missingMedia',
    editPackage(({moves, media}) => (media[moves[0].coverPath] = TEXT)),
  ],
  ['text in place of a video', 'missingMedia', replaceVideo(TEXT)],
  [
    'a cut-off video',
    'missingMedia',
    replaceVideo(readMediaFixture('truncated-faststart.mp4')),
  ],
  [
    'a video without a picture',
    'missingMedia',
    replaceVideo(readMediaFixture('audio-only.mp4')),
  ],
  [
    'a video of another length',
    'missingMedia',
    replaceVideo(readMediaFixture('240fps.mov')),
  ],
])('%s is refused as %s, and leaves nothing', async (_name, problem, bytes) => {
  const app = await launchRecipient();
  const state = app.getState();

  await expect(app.importBytes(bytes)).rejects.toMatchObject({
    name: 'PackageError',
    problem,
  });
  expect(app.getState()).toBe(state);
  expect(app.files.listAllPaths()).toEqual([]);
});

function listFieldPaths(value, parentPath = []) {
  return Object.entries(value).flatMap(([key, child]) => [
    [...parentPath, key],
    ...(typeof child === 'object'
      ? listFieldPaths(child, [...parentPath, key])
      : []),
  ]);
}

function expectPlayableLibrary({moves, routines}) {
  const [routine] = Object.values(routines);
  expect(validateTimeline(routine)).toBeNull();
  expect(() =>
    listEights(routine.sections, routine.musicDurationMs),
  ).not.toThrow();
  for (const clip of routine.clips) {
    expect(fitClip(clip, moves[clip.moveId], routine.sections)).not.toEqual([]);
  }
}

test('a damaged manifest is refused without a trace, or is still valid', async () => {
  const fieldPaths = listFieldPaths(
    unpackPackage(readVersion1Package()).manifest,
  );
  const damagedValue = fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      '',
      -1,
      0,
      0.5,
      1e15,
      '5',
      '__proto__',
      'constructor',
      '../a.mp4',
      'whole',
      [],
      {},
    ),
    fc.jsonValue({maxDepth: 2}),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fieldPaths),
      damagedValue,
      async (path, value) => {
        const app = await launchRecipient();
        const state = app.getState();
        const bytes = editPackage(({manifest}) => set(manifest, path, value));

        await app.importBytes(bytes).then(
          async () => expectPlayableLibrary(await app.loadState()),
          error => {
            expect(error.name).toBe('PackageError');
            expect(app.getState()).toBe(state);
            expect(app.files.listAllPaths()).toEqual([]);
          },
        );
      },
    ),
    {seed: 8, numRuns: 200},
  );
});
