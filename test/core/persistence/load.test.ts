import {
  openLibrary,
  SLOW_READ_MS,
} from '../../../src/core/persistence/openLibrary';
import {saveMove} from '../../../src/core/slices/moves.slice';
import {DEFAULT_SETTINGS} from '../../../src/domain/settings/types';
import {buildMove} from '../../support/records';
import {createDevice} from './device';

jest.useFakeTimers();

const move = buildMove({videoPath: 'media/clip.mp4'});
const moveKey = `moves/${move.id}`;

let device;

const getWriteCount = () =>
  device.keyValueStore.writes.getCount() + device.files.writes.getCount();

beforeEach(async () => {
  device = createDevice();
  const app = await device.launchApp();
  device.files.writeBytes(move.videoPath, 'video');
  await app.saveActions(saveMove(move));
});

describe.each([
  ['a failed read', 'unreadable', store => store.reads.failAll()],
  ['damaged JSON', 'damaged', store => store.entries.set(moveKey, '{"id":')],
  ['a wrong id', 'damaged', store => store.entries.set(moveKey, '{"id":"x"}')],
  ['a null record', 'damaged', store => store.entries.set(moveKey, 'null')],
  ['a lost chunk', 'damaged', store => store.entries.set(moveKey, 'chunks:2')],
  ['a lost header', 'damaged', store => store.entries.delete('header')],
  ['an empty store beside media', 'damaged', store => store.entries.clear()],
  [
    'a newer version',
    'newerVersion',
    store => store.entries.set('header', '{"version":999}'),
  ],
])('%s', (_name, reason, injectFault) => {
  beforeEach(() => {
    injectFault(device.keyValueStore);
  });

  test(`fails with reason ${reason}`, async () => {
    expect(await openLibrary(device.services)).toEqual({
      status: 'failed',
      reason,
    });
  });

  test('causes no write', async () => {
    const writeCount = getWriteCount();
    await openLibrary(device.services);
    await jest.runAllTimersAsync();

    expect(getWriteCount()).toBe(writeCount);
  });
});

describe('a slow read', () => {
  let resumeReads;

  beforeEach(() => {
    resumeReads = device.keyValueStore.reads.pauseAll();
  });

  test('is reported', async () => {
    const onSlowChange = jest.fn();
    openLibrary(device.services, {onSlowChange});
    await jest.advanceTimersByTimeAsync(SLOW_READ_MS);

    expect(onSlowChange.mock.calls).toEqual([[true]]);
  });

  test('opens the whole library when it ends', async () => {
    const state = device.loadState();
    await jest.advanceTimersByTimeAsync(600_000);
    resumeReads();

    expect((await state).moves).toEqual({[move.id]: move});
  });

  test('causes no write once it is aborted', async () => {
    const writeCount = getWriteCount();
    const controller = new AbortController();
    const result = openLibrary(device.services, {signal: controller.signal});
    controller.abort();
    resumeReads();
    await result;

    expect(getWriteCount()).toBe(writeCount);
  });
});

test('media resolves after the app directory moves', async () => {
  device.files.moveRoot('updated-app');
  const {videoPath} = (await device.loadState()).moves[move.id];

  expect(device.files.getUri(videoPath)).toBe(
    'file:///updated-app/media/clip.mp4',
  );
});

test('stored settings are merged over their defaults', async () => {
  device.keyValueStore.entries.set('settings', '{"themeId":"blackBox"}');

  expect((await device.loadState()).settings).toEqual({
    ...DEFAULT_SETTINGS,
    themeId: 'blackBox',
  });
});

test('a load empties staging and no other directory', async () => {
  for (const path of ['staging/a.mp4', 'recordings/b.mp4', 'media/c.jpg']) {
    device.files.writeBytes(path, 'bytes');
  }
  await device.launchApp();

  expect(device.files.listAllPaths()).toEqual([
    'media/c.jpg',
    'media/clip.mp4',
    'recordings/b.mp4',
  ]);
});
