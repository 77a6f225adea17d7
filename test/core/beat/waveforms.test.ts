import {requestWaveform, startBeatDetection} from '../../../src/core/beat';
import {getWaveformPath} from '../../../src/core/media';
import {openTestLibrary} from './support';

const PEAK_COUNT = 800;

let library, mediaPath;

beforeEach(async () => {
  library = await openTestLibrary();
  mediaPath = await library.storeMedia();
});

function loadPeaks() {
  return new Promise(onLoad =>
    library.store.dispatch(requestWaveform({mediaPath, onLoad})),
  );
}

test('peaks are computed on demand and stored', async () => {
  const peaks = await loadPeaks();
  expect(peaks).toHaveLength(PEAK_COUNT);
  expect(
    JSON.parse(
      await library.files.readFile(getWaveformPath(mediaPath), 'utf8'),
    ),
  ).toEqual(peaks);
});

test('simultaneous and later requests share one decode', async () => {
  await Promise.all([loadPeaks(), loadPeaks()]);
  await loadPeaks();
  await library.waitForJobs();
  expect(library.decodeChannels).toHaveBeenCalledTimes(1);
});

test('a request during beat detection shares its decode', async () => {
  const {owner} = await library.addDraft({videoPath: mediaPath});
  library.store.dispatch(startBeatDetection(owner));
  await loadPeaks();
  await library.waitForJobs();
  expect(library.decodeChannels).toHaveBeenCalledTimes(1);
});

test('damaged peaks are computed again', async () => {
  await library.files.writeFile(getWaveformPath(mediaPath), '[12,3', 'utf8');
  expect(await loadPeaks()).toHaveLength(PEAK_COUNT);
});

test('peaks load when they cannot be stored', async () => {
  jest.spyOn(library.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  expect(await loadPeaks()).toHaveLength(PEAK_COUNT);
});
