import {pickAndImportMusic} from '../../../src/core/routine/importMusic';
import {createFakeMediaPicker} from '../../support/services/mediaPicker';
import {createFakeVideoInspector} from '../../support/services/videoInspector';
import {createDevice} from '../persistence/device';

async function startImport(fixtureName, pickedName = fixtureName) {
  const {files, services, launchApp} = createDevice();
  const mediaPicker = createFakeMediaPicker(files);
  Object.assign(services, {
    mediaPicker,
    videoInspector: createFakeVideoInspector(files),
  });
  mediaPicker.pickDocument.mockResolvedValue(
    mediaPicker.createPickedFile(fixtureName, pickedName),
  );
  const {store} = await launchApp();
  return {files, result: store.dispatch(pickAndImportMusic())};
}

test.each([
  ['music-tempo-change.mp3', 'mp3', 41.7],
  ['music-120-90.m4a', 'm4a', 30],
  ['music-short.wav', 'wav', 6],
])(
  'identifies %s by its content, whatever its name',
  async (fixtureName, extension, seconds) => {
    const music = await (
      await startImport(fixtureName, 'Final mix.MP3')
    ).result;

    expect(music).toEqual({
      musicName: 'Final mix',
      musicPath: expect.stringMatching(`^media/.+\\.${extension}$`),
      musicDurationMs: expect.closeTo(seconds * 1000, -2.3),
    });
  },
);

test.each([
  ['photo.jpg', {problem: 'notMedia'}],
  ['truncated.mp4', {problem: 'truncated'}],
  ['clip.m4v', {name: 'VideoAsMusicError'}],
])('rejects %s and stores nothing', async (fixtureName, expectedError) => {
  const {files, result} = await startImport(fixtureName, 'song.mp3');

  await expect(result).rejects.toMatchObject(expectedError);
  expect(await files.listFiles('media')).toEqual([]);
});
