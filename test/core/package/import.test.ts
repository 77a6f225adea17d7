import {strToU8, unzipSync, zipSync} from 'fflate';
import mapKeys from 'lodash/mapKeys';
import {importPackage} from '../../../src/core/package/importPackage';
import {FREE_SPACE_MARGIN_BYTES} from '../../../src/core/persistence/storageFull';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {
  listChips,
  listWorkbookPictures,
} from '../../../src/domain/package/references';
import {
  editPackage,
  readMediaFixture,
  readVersion1Package,
} from '../../support/packageFiles';
import {buildMove} from '../../support/records';
import {SHARED_ITEMS} from '../../support/sharedRoutine';
import {launchRecipient} from './app';

let app;
beforeEach(async () => {
  app = await launchRecipient();
});

async function importItems(bytes = readVersion1Package()) {
  return (await app.importBytes(bytes)).items;
}

// Never edit or regenerate this fixture: files like it are on dancers' phones.
test('the version 1 fixture imports, and survives a restart', async () => {
  await importItems();

  const {moves, routines, workbooks} = await app.loadState();
  const [routine] = Object.values(routines);
  expect(routine).toMatchObject({
    name: 'Spring showcase',
    musicName: 'Late Set',
    trackNames: ['Front row', ''],
    sections: [{name: 'Intro'}, {bpm: 90, firstCount: 3}, {kind: 'rest'}],
    cues: [{preset: 'turn'}, {text: 'Hit 💥'}],
    countNotes: [{text: 'Prep'}, {text: 'Travel left'}],
  });
  expect(routine.clips.map(clip => moves[clip.moveId])).toMatchObject([
    {name: 'Pas de bourrée', inMs: 500, outMs: 2000, coverSource: 'frame'},
    {name: 'Two-step', coverSource: 'photo'},
    {name: 'Pas de bourrée'},
  ]);
  expect(
    app.files
      .readBytes(routine.musicPath)
      .equals(readMediaFixture('music-120-90.m4a')),
  ).toBe(true);
  expect(workbooks[routine.id].html).toContain('<h1>Opening</h1>');
});

test('chips point to the imported copies', async () => {
  const {moves, routines, workbooks} = await importItems();

  expect(listChips(workbooks).map(chip => chip.id)).toEqual([
    routines[0].countNotes[0].id,
    moves[2].id,
  ]);
});

test('a chip without a target does not attach to an existing move', async () => {
  await app.saveActions(saveMove(SHARED_ITEMS.moves[2]));

  const {workbooks} = await importItems(editPackage(({moves}) => moves.pop()));

  expect(listChips(workbooks)[1].id).not.toBe('linked');
});

test('Workbook pictures point to the imported files', async () => {
  const [pictureName] = listWorkbookPictures(await importItems());

  expect(app.files.listAllPaths()).toContain(`media/${pictureName}`);
});

test('a QuickTime video is stored as .mp4', async () => {
  const bytes = editPackage(({moves, media}) => {
    media['take.mov'] = readMediaFixture('rotated.mov');
    moves[1].videoPath = 'take.mov';
  });

  expect((await importItems(bytes)).moves[1].videoPath).toMatch(
    /^media\/.+\.mp4$/,
  );
});

test('name clashes get " (2)", then " (3)"', async () => {
  await importItems();
  await importItems();
  await importItems();

  expect(Object.values(app.getState().routines).map(({name}) => name)).toEqual([
    'Spring showcase',
    'Spring showcase (2)',
    'Spring showcase (3)',
  ]);
});

test('a numbered name stays within 80 characters', async () => {
  const name = 'x'.repeat(80);
  await app.saveActions(saveMove(buildMove({name})));

  const items = await importItems(
    editPackage(({moves}) => (moves[0].name = name)),
  );

  expect(items.moves[0].name).toBe(`${'x'.repeat(76)} (2)`);
});

test("tags take the library's spelling", async () => {
  await app.saveActions(saveMove(buildMove({tags: ['Jazz']})));

  expect((await importItems()).moves[0].tags).toEqual(['Jazz', 'footwork']);
});

test('a file that the manifest does not name is not unpacked', async () => {
  const extractEntries = jest.spyOn(app.archive, 'extractEntries');

  await importItems(
    editPackage(({media}) => (media['extra.mp4'] = strToU8('extra'))),
  );

  expect(extractEntries.mock.calls.flat(2)).not.toContain('extra.mp4');
});

test.each([
  [
    'Finder',
    'Spring showcase/',
    ['__MACOSX/Spring showcase/._manifest.json', 'Spring showcase/.DS_Store'],
  ],
  ['Explorer', 'Spring showcase/', ['Spring showcase/Thumbs.db']],
  ['PowerShell', 'Spring showcase\\', []],
])(
  'a package that %s zipped again imports',
  async (_name, prefix, extraPaths) => {
    const entries = mapKeys(
      unzipSync(readVersion1Package()),
      (_bytes, name) => prefix + name,
    );
    extraPaths.forEach(path => (entries[path] = strToU8('system file')));

    expect((await importItems(zipSync(entries))).moves).toHaveLength(3);
  },
);

test('free space is checked before unpacking', async () => {
  const openedPackage = await app.openBytes(readVersion1Package());
  const extractEntries = jest.spyOn(app.archive, 'extractEntries');
  app.files.setFreeBytes(FREE_SPACE_MARGIN_BYTES + 1000);

  await expect(
    app.dispatch(importPackage(openedPackage)),
  ).rejects.toMatchObject({name: 'StorageFullError'});
  expect(extractEntries).not.toHaveBeenCalled();
});

test('a cancelled import leaves nothing behind', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(
    app.importBytes(readVersion1Package(), options),
  ).rejects.toMatchObject({name: 'ImportCancelledError'});
  expect(app.files.listAllPaths()).toEqual([]);
  expect(app.getState().moves).toEqual({});
});

test('whichever write fails, the import is whole or absent', async () => {
  await importItems();
  const outcomes = new Set();

  for (
    let position = 1;
    position <= app.faults.writes.getCount();
    position += 1
  ) {
    const recipient = await launchRecipient();
    recipient.faults.writes.failNth(position);
    const [{status}] = await Promise.allSettled([
      recipient.importBytes(readVersion1Package()),
    ]);
    recipient.faults.writes.clearFaults();
    const {moves, routines, workbooks} = await recipient.loadState();
    const recordCount = [moves, routines, workbooks].flatMap(
      Object.keys,
    ).length;
    outcomes.add(
      `${status}: ${recordCount} records, ${recipient.files.listAllPaths().length} files`,
    );
  }

  expect(outcomes).toEqual(
    new Set(['rejected: 0 records, 0 files', 'fulfilled: 5 records, 5 files']),
  );
});
