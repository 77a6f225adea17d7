import {describeMediaError} from '../../../src/core/media/describeMediaError';
import {i18n} from '../../../src/utils/i18n';
import {flushPromises} from '../persistence/device';
import {launchCaptureApp} from './app';

let app;
beforeEach(async () => {
  app = await launchCaptureApp();
});

const pickFixture = (...names) => app.mediaPicker.createPickedFile(...names);
const getStatuses = states => states.map(state => state.status);

test('a clip becomes a draft with a cover from its middle', async () => {
  const draft = await app.importFixture('clip-120bpm.mp4');

  expect(draft).toMatchObject({sourceType: 'imported', durationMs: 16_000});
  expect(await app.files.readFile(draft.coverPath, 'utf8')).toBe(
    'frame at 8000',
  );
});

test.each([
  'CLIP.MOV',
  'clip',
  'clip.txt',
  'plié 💃 #1 100%.m4v',
  '../../clip.mp4',
])('the name %s does not affect the stored file', async name => {
  const [{draftId}] = await app.importVideos([
    pickFixture('rotated.mov', name),
  ]);

  expect(app.getState().moveDrafts[draftId].videoPath).toMatch(
    /^media\/[\d-]+\.mp4$/,
  );
});

test.each([
  ['photo.jpg', /isn't a video/],
  ['truncated.mp4', /cut off/],
  ['truncated-faststart.mp4', /cut off/],
  ['audio-only.mp4', /no picture/],
  ['hevc.mp4', /format \(HEVC\)/],
])(
  '%s is refused with its cause, and leaves nothing',
  async (name, message) => {
    const [{error}] = await app.importVideos([pickFixture(name, 'clip.mp4')]);

    expect(describeMediaError(error, i18n.t)).toMatch(message);
    expect(app.files.listAllPaths()).toEqual([]);
    expect(app.getState().moveDrafts).toEqual({});
  },
);

test('an empty file is refused', async () => {
  const [{error}] = await app.importVideos([
    app.files.addExternalFile('clip.mp4', ''),
  ]);

  expect(describeMediaError(error, i18n.t)).toMatch(/empty/);
  expect(app.files.listAllPaths()).toEqual([]);
});

test('a file over 4 GB is refused before it is copied', async () => {
  const writeCount = app.faults.writes.getCount();

  const [{error}] = await app.importVideos([
    {...pickFixture('clip.m4v'), sizeBytes: 5 * 1024 ** 3},
  ]);

  expect(describeMediaError(error, i18n.t)).toMatch(/4 GB/);
  expect(app.faults.writes.getCount()).toBe(writeCount);
});

test('a full disk says "Not enough storage"', async () => {
  app.files.setFreeBytes(0);

  const [{error}] = await app.importVideos([pickFixture('clip.m4v')]);

  expect(describeMediaError(error, i18n.t)).toBe('Not enough storage');
});

test('a clip that the picker could not export does not stop the batch', async () => {
  const states = await app.importVideos([
    {uri: null, name: '', sizeBytes: null},
    pickFixture('clip.m4v'),
  ]);

  expect(getStatuses(states)).toEqual(['failed', 'imported']);
});

test('only imported clips count towards maxCount', async () => {
  const videos = ['hevc.mp4', 'clip.m4v', 'silent.mp4', 'rotated.mov'].map(
    name => pickFixture(name),
  );

  const states = await app.importVideos(videos, {maxCount: 2});

  expect(getStatuses(states)).toEqual([
    'failed',
    'imported',
    'imported',
    'overLimit',
  ]);
});

test("the picker's copies are released whatever the result", async () => {
  const videos = ['hevc.mp4', 'clip.m4v', 'silent.mp4'].map(name =>
    pickFixture(name),
  );

  await app.importVideos(videos, {maxCount: 1});

  expect(app.mediaPicker.releaseFile.mock.calls.flat()).toEqual(
    videos.map(video => video.uri),
  );
});

test('cancelling leaves nothing of the current clip, and skips the rest', async () => {
  const controller = new AbortController();
  app.videoInspector.extractFrame.mockImplementation(async (_request, path) => {
    app.files.writeBytes(path, 'frame');
    controller.abort();
  });

  const states = await app.importVideos(
    [pickFixture('clip.m4v'), pickFixture('silent.mp4')],
    {signal: controller.signal},
  );
  await flushPromises();

  expect(getStatuses(states)).toEqual(['cancelled', 'cancelled']);
  expect(app.files.listAllPaths()).toEqual([]);
});

test('clips with generated names get distinct suggested names', async () => {
  await app.importVideos([
    pickFixture('clip.m4v', 'IMG_0001.MOV'),
    pickFixture('clip.m4v', 'IMG_0002.MOV'),
  ]);

  const [first, second] = Object.values(app.getState().moveDrafts);
  expect(first.name).toMatch(/^Move from \d+ \w+$/);
  expect(second.name).toBe(`${first.name} (2)`);
});
