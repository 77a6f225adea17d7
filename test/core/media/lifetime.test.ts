import {deleteMove, deleteRoutine} from '../../../src/core/actions';
import {
  discardMedia,
  findOrphanedVideos,
  getWaveformPath,
  retainMedia,
} from '../../../src/core/media';
import {discardMoveDraft} from '../../../src/core/move';
import {commitAction} from '../../../src/core/persistence/confirmSaved';
import {saveMoveDraft} from '../../../src/core/slices/moveDrafts.slice';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {saveRoutine} from '../../../src/core/slices/routines.slice';
import {saveWorkbook} from '../../../src/core/slices/workbooks.slice';
import {
  deleteWorkbookVersion,
  saveWorkbookVersion,
} from '../../../src/core/slices/workbookVersions.slice';
import {buildMove, buildRoutine} from '../../support/records';
import {createDevice, flushPromises} from '../persistence/device';

jest.useFakeTimers();

const videoPath = 'media/clip.mp4';
const move = buildMove({videoPath});
const saveHtml = html => saveWorkbook({id: 'routine', html, updatedAt: ''});

let device;
let app;

const hasFile = path => device.files.listAllPaths().includes(path);
const addFile = path => device.files.writeBytes(path, 'bytes');

beforeEach(async () => {
  device = createDevice();
  app = await device.launchApp();
  addFile(videoPath);
  await app.saveActions(saveMove(move));
});

describe("a deleted move's video", () => {
  test('is deleted after the write', async () => {
    await app.saveActions(deleteMove(move.id));

    expect(hasFile(videoPath)).toBe(false);
  });

  test('is deleted after a commit', async () => {
    await app.store.dispatch(commitAction(deleteMove(move.id)));
    await flushPromises();

    expect(hasFile(videoPath)).toBe(false);
  });

  test('stays when the write fails', async () => {
    device.keyValueStore.writes.failAll();

    await expect(app.saveActions(deleteMove(move.id))).rejects.toThrow();
    await app.store.dispatch(discardMedia([videoPath]));
    expect(hasFile(videoPath)).toBe(true);
  });

  test.each([
    ['move', saveMove],
    ['draft', saveMoveDraft],
  ])('stays while another %s uses it', async (_name, saveRecord) => {
    await app.saveActions(
      saveRecord(buildMove({videoPath})),
      deleteMove(move.id),
    );

    expect(hasFile(videoPath)).toBe(true);
  });

  test('stays when the deletion is undone during its write', async () => {
    const resumeWrites = device.keyValueStore.writes.pauseAll();
    const deletion = app.saveActions(deleteMove(move.id));
    await flushPromises();
    app.store.dispatch(saveMove(move));
    resumeWrites();
    await deletion;

    expect(hasFile(videoPath)).toBe(true);
  });

  test('stays until its last lease is released', async () => {
    const releaseFirstLease = app.store.dispatch(retainMedia([videoPath]));
    const releaseSecondLease = app.store.dispatch(retainMedia([videoPath]));
    await app.saveActions(deleteMove(move.id));

    releaseFirstLease();
    await flushPromises();
    expect(hasFile(videoPath)).toBe(true);

    releaseSecondLease();
    await flushPromises();
    expect(hasFile(videoPath)).toBe(false);
  });

  test('is deleted on the next launch when the app closes during a lease', async () => {
    app.store.dispatch(retainMedia([videoPath]));
    await app.saveActions(deleteMove(move.id));
    await device.launchApp();

    expect(hasFile(videoPath)).toBe(false);
  });
});

test('a waveform is deleted with its music', async () => {
  const routine = buildRoutine({musicPath: 'media/song.m4a'});
  addFile(routine.musicPath);
  addFile(getWaveformPath(routine.musicPath));
  await app.saveActions(saveRoutine(routine));
  await app.saveActions(deleteRoutine(routine.id));

  expect(device.files.listAllPaths()).toEqual([videoPath]);
});

test('a picture stays until the last Workbook version that shows it goes', async () => {
  const html = '<img data-media="picture.jpg">';
  addFile('media/picture.jpg');
  await app.saveActions(
    saveHtml(html),
    saveWorkbookVersion({
      id: 'version',
      routineId: 'routine',
      html,
      savedAt: '',
    }),
  );

  await app.saveActions(saveHtml(''));
  expect(hasFile('media/picture.jpg')).toBe(true);

  await app.saveActions(deleteWorkbookVersion('version'));
  expect(hasFile('media/picture.jpg')).toBe(false);
});

test.each(['..', '.', '../snapshots'])(
  'the picture name "%s" deletes nothing',
  async name => {
    const deletePath = jest.spyOn(device.files, 'deletePath');
    await app.saveActions(saveHtml(`<img data-media="${name}">`));
    await app.saveActions(saveHtml(''));

    expect(deletePath).not.toHaveBeenCalled();
  },
);

describe('a file that never had a record', () => {
  test.each([
    ['media/cover.jpg', false],
    ['media/take.mp4', true],
  ])('%s exists after its lease: %s', async (path, isKept) => {
    addFile(path);
    const releaseLease = app.store.dispatch(retainMedia([path]));
    releaseLease();
    await flushPromises();

    expect(hasFile(path)).toBe(isKept);
  });

  test('is deleted by discardMedia', async () => {
    addFile('media/take.mp4');
    await app.store.dispatch(discardMedia(['media/take.mp4']));

    expect(hasFile('media/take.mp4')).toBe(false);
  });
});

test('findOrphanedVideos lists only videos without a record or lease', async () => {
  ['media/a.mov', 'recordings/b.mp4', 'media/c.jpg', 'media/d.mp4'].forEach(
    addFile,
  );
  app.store.dispatch(retainMedia(['media/d.mp4']));

  expect(await app.store.dispatch(findOrphanedVideos())).toEqual([
    {path: 'media/a.mov', sizeBytes: 5},
    {path: 'recordings/b.mp4', sizeBytes: 5},
  ]);
});

test('a draft that is discarded during its first write keeps its video until the deletion is written', async () => {
  const draft = buildMove({videoPath: 'media/take.mp4'});
  addFile(draft.videoPath);
  const resumeWrites = device.keyValueStore.writes.pauseAll();
  const write = app.saveActions(saveMoveDraft(draft));
  await flushPromises();

  app.store.dispatch(discardMoveDraft(draft.id));
  await flushPromises();
  resumeWrites();
  await write;
  expect(hasFile(draft.videoPath)).toBe(true);

  await app.saveActions();
  expect(hasFile(draft.videoPath)).toBe(false);
});

test('a deleted video is not offered back at the moment its write ends', async () => {
  const resumeWrites = device.keyValueStore.writes.pauseAll();
  const resumeReads = device.files.reads.pauseAll();
  const write = app.saveActions(deleteMove(move.id));
  const orphanedVideos = app.store.dispatch(findOrphanedVideos());
  await flushPromises();

  resumeReads();
  resumeWrites();
  await write;

  expect(await orphanedVideos).toEqual([]);
});
