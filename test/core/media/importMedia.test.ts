import {
  adoptMediaFile,
  findOrphanedVideos,
  ImportCancelledError,
  importMediaFile,
  IncompleteFileError,
  MediaTooLargeError,
  StorageFullError,
  writeMediaFile,
} from '../../../src/core/media';
import {PROGRESS_INTERVAL_MS} from '../../../src/core/media/copyWithProgress';
import {commitAction} from '../../../src/core/persistence/confirmSaved';
import {FREE_SPACE_MARGIN_BYTES} from '../../../src/core/persistence/storageFull';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {MAX_MEDIA_BYTES} from '../../../src/domain/limits';
import {buildMove} from '../../support/records';
import {createFaults} from '../../support/services/faults';
import {createDevice, flushPromises} from '../persistence/device';

jest.useFakeTimers();

const CONTENT = '0123456789';

let device;
let store;

function importClip(options = {}) {
  const source = device.files.addExternalFile('My clip.MOV', CONTENT);
  return store.dispatch(
    importMediaFile({...source, extension: 'MOV', ...options}),
  );
}

beforeEach(async () => {
  device = createDevice(createFaults());
  ({store} = await device.launchApp());
});

describe('importMediaFile', () => {
  test('stores the file under a generated name', async () => {
    const {path} = await importClip();

    expect(path).toMatch(/^media\/[\da-f-]{36}\.mov$/);
    expect(device.files.listAllPaths()).toEqual([path]);
  });

  test('returns the inspection of the staged file', async () => {
    const {inspection} = await importClip({
      inspectFile: path => device.files.readFile(path, 'utf8'),
    });

    expect(inspection).toBe(CONTENT);
  });

  test.each([
    ['an oversized file', {sizeBytes: MAX_MEDIA_BYTES + 1}, MediaTooLargeError],
    ['a truncated copy', {sizeBytes: CONTENT.length + 1}, IncompleteFileError],
    ['an extension with a path', {extension: 'mp4/../x'}, 'alphanumeric'],
    [
      'a failed inspection',
      {inspectFile: () => Promise.reject(new Error('no video track'))},
      'no video track',
    ],
  ])('rejects %s and leaves no file', async (_name, options, expectedError) => {
    await expect(importClip(options)).rejects.toThrow(expectedError);
    expect(device.files.listAllPaths()).toEqual([]);
  });

  test.each([CONTENT.length, undefined])(
    'keeps the free space margin when sizeBytes is %s',
    async sizeBytes => {
      device.files.setFreeBytes(FREE_SPACE_MARGIN_BYTES + 1);

      await expect(importClip({sizeBytes})).rejects.toThrow(StorageFullError);
      expect(device.files.listAllPaths()).toEqual([]);
    },
  );

  test('removes the partial file when the disk fills during the copy', async () => {
    const resumeWrites = device.files.writes.pauseAll();
    const result = importClip();
    await flushPromises();
    device.files.setFreeBytes(4);
    resumeWrites();

    await expect(result).rejects.toThrow(StorageFullError);
    expect(device.files.listAllPaths()).toEqual([]);
  });

  test('reports the staged size as progress', async () => {
    const onProgress = jest.fn();
    const resumeWrites = device.files.writes.pauseAll();
    jest.spyOn(device.files, 'getSizeBytes').mockResolvedValueOnce(4);
    const result = importClip({onProgress});
    await jest.advanceTimersByTimeAsync(PROGRESS_INTERVAL_MS);
    resumeWrites();
    await result;

    expect(onProgress.mock.calls).toEqual([[0.4], [1]]);
  });

  test('cancels before the copy ends, and deletes the copy when it does', async () => {
    const controller = new AbortController();
    const finishCopy = device.files.writes.pauseAll();
    const result = importClip({signal: controller.signal});
    await flushPromises();
    device.files.writes.clearFaults();

    controller.abort();
    await expect(result).rejects.toThrow(ImportCancelledError);

    finishCopy();
    await flushPromises();
    expect(device.files.listAllPaths()).toEqual([]);
  });
});

describe('adoptMediaFile', () => {
  const takePath = 'recordings/take.mp4';

  beforeEach(() => device.files.writeBytes(takePath, CONTENT));

  test('needs no free space', async () => {
    device.files.setFreeBytes(0);
    const path = await store.dispatch(adoptMediaFile(takePath));

    expect(device.files.listAllPaths()).toEqual([path]);
  });

  test.each([1, 2])(
    'leaves an orphan when a save crashes at write %i',
    async position => {
      async function saveTake() {
        const videoPath = await store.dispatch(adoptMediaFile(takePath));
        await store.dispatch(commitAction(saveMove(buildMove({videoPath}))));
      }
      device.files.writes.failFrom(position);
      await expect(saveTake()).rejects.toThrow('Injected');
      device.files.writes.clearFaults();
      const relaunched = await device.launchApp();

      expect(
        await relaunched.store.dispatch(findOrphanedVideos()),
      ).toHaveLength(1);
    },
  );
});

test('writeMediaFile stores the decoded bytes', async () => {
  const path = await store.dispatch(writeMediaFile(btoa(CONTENT), 'jpg'));

  expect(await device.files.readFile(path, 'utf8')).toBe(CONTENT);
});
