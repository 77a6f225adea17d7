import {Buffer} from 'node:buffer';
import {saveWorkbookVersion} from '../../../src/core/slices/workbookVersions.slice';
import {unpackPackage} from '../../support/packageFiles';
import {buildSet} from '../../support/records';
import {SHARED_ITEMS} from '../../support/sharedRoutine';
import {launchSender} from './app';

const [TRIMMED_MOVE] = SHARED_ITEMS.moves;

async function exportItem(type, id, itemOverrides) {
  const app = await launchSender(itemOverrides);
  return {app, ...unpackPackage(await app.exportBytes(type, id))};
}

function exportMoves(...overrides) {
  const moves = overrides.map((fields, index) => ({
    ...TRIMMED_MOVE,
    id: `move-${index}`,
    ...fields,
  }));
  const items = moves.map(({id}) => ({id: `item-${id}`, moveId: id}));
  return exportItem('set', 'set', {
    moves,
    sets: [buildSet({id: 'set', items})],
  });
}

test('the manifest holds version, type, exportedAt and items', async () => {
  const {manifest} = await exportItem('move', 'linked');

  expect(manifest).toEqual({
    version: 1,
    type: 'move',
    exportedAt: expect.any(String),
    items: {
      moves: [SHARED_ITEMS.moves[2]],
      sets: [],
      routines: [],
      workbooks: [],
    },
  });
});

test('a routine brings the moves of its clips and of its chips', async () => {
  const {manifest} = await exportItem('routine', 'routine');

  expect(manifest.items.moves.map(move => move.id)).toEqual([
    'trimmed',
    'whole',
    'linked',
  ]);
});

test('earlier Workbook versions are left out', async () => {
  const app = await launchSender();
  const savedAt = TRIMMED_MOVE.createdAt;
  await app.saveActions(
    saveWorkbookVersion({
      id: 'old',
      routineId: 'routine',
      html: '<p>Private</p>',
      savedAt,
    }),
  );

  const bytes = await app.exportBytes('routine', 'routine');

  expect(bytes.includes('Private')).toBe(false);
});

test('the part between two moves of one recap is left out', async () => {
  const {manifest} = await exportMoves(
    {inMs: 0, outMs: 1000},
    {inMs: 5000, outMs: 6000},
  );

  expect(
    manifest.items.moves.map(move => Math.round(move.durationMs / 500)),
  ).toEqual([2, 2]);
});

test('moves with the same trim share one video', async () => {
  const {media} = await exportMoves({}, {});

  expect(Object.keys(media).filter(name => name.endsWith('.mp4'))).toHaveLength(
    1,
  );
});

test.each([
  ['a frame from outside the trim', {coverFrameMs: 1000}],
  ['a frame of unknown time', {coverFrameMs: undefined}],
  ['automatic', {coverSource: undefined}],
])(
  'a cover that is %s is taken again inside the trim',
  async (_name, cover) => {
    const {app} = await exportMoves(cover);

    expect(app.videoInspector.extractFrame.mock.calls[0][0].atMs).toBe(6250);
    expect(app.videoInspector.readByteRange.mock.calls.flat()).not.toContain(
      'media/cover.jpg',
    );
  },
);

test("a set that uses a move's cover from outside the trim gets the new one", async () => {
  const {manifest} = await exportItem('set', 'set', {
    moves: [{...TRIMMED_MOVE, coverFrameMs: 1000}],
    sets: [
      buildSet({
        id: 'set',
        coverPath: TRIMMED_MOVE.coverPath,
        items: [{id: 'item', moveId: 'trimmed'}],
      }),
    ],
  });

  expect(manifest.items.sets[0].coverPath).toBe(
    manifest.items.moves[0].coverPath,
  );
});

test('a cover from outside the trim is removed when no frame can be decoded', async () => {
  const app = await launchSender({
    moves: [{...TRIMMED_MOVE, coverFrameMs: 1000}],
  });
  app.videoInspector.extractFrame.mockRejectedValue(new Error('No decoder'));

  const {manifest} = unpackPackage(await app.exportBytes('move', 'trimmed'));

  expect(manifest.items.moves[0].coverPath).toBeUndefined();
});

test.each(['media/cover.jpg', 'media/picture.jpg'])(
  '%s loses its metadata',
  async path => {
    const app = await launchSender();
    app.files.writeBytes(
      path,
      Buffer.concat([app.files.readBytes(path), Buffer.from('Private')]),
    );

    const bytes = await app.exportBytes('routine', 'routine');

    expect(bytes.includes('Private')).toBe(false);
  },
);

test('a missing picture is left out and counted', async () => {
  const app = await launchSender();
  await app.files.deletePath('media/picture.jpg');

  expect(await app.exportItem('routine', 'routine')).toMatchObject({
    omittedPictureCount: 1,
  });
});

describe('an export that fails leaves no file', () => {
  async function expectFailure(app, expectedError, options) {
    const paths = app.files.listAllPaths();
    await expect(
      app.exportItem('routine', 'routine', options),
    ).rejects.toMatchObject(expectedError);
    expect(app.files.listAllPaths()).toEqual(paths);
  }

  test('when a video cannot be cut', async () => {
    const app = await launchSender();
    app.files.writeBytes('media/upright.mp4', 'not a video');

    await expectFailure(app, {name: 'VideoCutError', moveName: 'Two-step'});
  });

  test('when writing a cut fails', async () => {
    const app = await launchSender();
    app.faults.writes.failNth(2);

    await expectFailure(app, {name: 'VideoCutError'});
  });

  test('when the disk is full', async () => {
    const app = await launchSender();
    app.files.setFreeBytes(1000);

    await expectFailure(app, {name: 'StorageFullError'});
  });

  test('when it is cancelled', async () => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expectFailure(
      await launchSender(),
      {message: expect.stringContaining('aborted')},
      options,
    );
  });
});
