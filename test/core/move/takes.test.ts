import {findOrphanedVideos, StorageFullError} from '../../../src/core/media';
import {discardMoveDraft, readVideoSource} from '../../../src/core/move';
import {commitMoveDraft} from '../../../src/core/move/commitMoveDraft';
import {attachTake, startTake} from '../../../src/core/move/takes';
import {FREE_SPACE_MARGIN_BYTES} from '../../../src/core/persistence/storageFull';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {buildMove} from '../../support/records';
import {flushPromises} from '../persistence/device';
import {launchCaptureApp} from './app';

let app;
beforeEach(async () => {
  app = await launchCaptureApp();
});

const startFilming = () => app.dispatch(startTake(app.camera.recorder));

function fillDisk() {
  app.files.setFreeBytes(0);
  return jest
    .spyOn(app.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
}

test.each(['stopped', 'durationLimit', 'sizeLimit', 'interrupted'])(
  'a take that ends as %s is a draft after a restart',
  async endReason => {
    const {result} = await startFilming();

    app.camera.endRecording(endReason);
    const {draftId} = await result;
    await app.saveActions();

    expect((await app.loadState()).moveDrafts[draftId]).toMatchObject({
      sourceType: 'recorded',
      durationMs: 4000,
    });
  },
);

test('a take stops before it uses the reserved free space', async () => {
  app.files.setFreeBytes(FREE_SPACE_MARGIN_BYTES + 50_000_000);

  await startFilming();

  expect(app.camera.recorder.startRecording).toHaveBeenCalledWith(
    expect.objectContaining({maxSizeBytes: 50_000_000}),
  );
});

test('filming does not start on a full disk', async () => {
  fillDisk();

  await expect(startFilming()).rejects.toThrow(StorageFullError);
});

test('a take survives a full disk, and saves once there is space', async () => {
  const {result} = await startFilming();
  const failingWrite = fillDisk();
  app.camera.endRecording('sizeLimit');
  const {draftId} = await result;
  await expect(app.dispatch(commitMoveDraft(draftId))).rejects.toThrow(
    StorageFullError,
  );

  failingWrite.mockRestore();
  app.files.setFreeBytes(1024 ** 3);
  await app.dispatch(commitMoveDraft(draftId));

  const {videoPath, coverPath} = (await app.loadState()).moves[draftId];
  expect(app.files.listAllPaths()).toEqual([coverPath, videoPath]);
});

test('discarding a take on a full disk frees its space', async () => {
  const {result, stopRecording} = await startFilming();
  fillDisk();
  stopRecording();

  app.dispatch(discardMoveDraft((await result).draftId));
  await flushPromises();

  expect(app.files.listAllPaths()).toEqual([]);
});

test('a take in progress is not offered as an orphan', async () => {
  await startFilming();

  expect(await app.dispatch(findOrphanedVideos())).toEqual([]);
});

test('after a crash in mid-take, the file is offered back', async () => {
  await app.saveActions(saveMove(buildMove()));
  await startFilming();

  const {store} = await app.launchApp();
  const [{path}] = await store.dispatch(findOrphanedVideos());

  expect(await store.dispatch(readVideoSource(path))).toMatchObject({
    sourceType: 'recorded',
    videoPath: path,
  });
});

test('a take with no data leaves nothing', async () => {
  const {result, stopRecording} = await startFilming();
  app.files.writeBytes(app.files.listAllPaths()[0], '');

  stopRecording();

  await expect(result).rejects.toMatchObject({problem: 'empty'});
  await flushPromises();
  expect(app.files.listAllPaths()).toEqual([]);
});

test('an attached take keeps its file and leaves no draft of its own', async () => {
  const move = buildMove();
  await app.saveActions(saveMove(move));
  const {result, stopRecording} = await startFilming();
  stopRecording();
  const take = await result;
  await app.saveActions();

  await app.saveActions(attachTake(take, move.id));

  const {moveDrafts} = await app.loadState();
  expect(Object.keys(moveDrafts)).toEqual([move.id]);
  expect(app.files.listAllPaths()).toContain(moveDrafts[move.id].videoPath);
});
