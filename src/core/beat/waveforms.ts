import noop from 'lodash/noop';
import {computeWaveformPeaks} from '../../domain/beat/waveformPeaks';
import type {Services} from '../../services';
import {retainMedia} from '../media/mediaLifetime';
import {getWaveformPath} from '../media/paths';
import {writeFileAtomically} from '../media/staging';
import type {AppThunk} from '../store';
import {decodeSound} from './decodeSound';
import {runInSlices} from './runInSlices';
import type {SoundJobs} from './soundJobs';
import type {WaveformPeaks, WaveformRequest} from './types';

/** Resolves to null when the file is missing or damaged. */
async function readPeaks(
  {files}: Services,
  mediaPath: string,
): Promise<WaveformPeaks | null> {
  try {
    const json = await files.readFile(getWaveformPath(mediaPath), 'utf8');
    const peaks: unknown = JSON.parse(json);
    return Array.isArray(peaks) ? peaks : null;
  } catch {
    return null;
  }
}

async function writePeaks(
  services: Services,
  mediaPath: string,
  peaks: WaveformPeaks,
): Promise<void> {
  const path = getWaveformPath(mediaPath);
  await services.files.deletePath(path);
  await writeFileAtomically(services, path, JSON.stringify(peaks), 'utf8');
}

function resolveRequests(
  {waveformRequests}: SoundJobs,
  mediaPath: string,
  peaks: WaveformPeaks,
): void {
  waveformRequests.forEach(request => {
    if (request.mediaPath === mediaPath) {
      waveformRequests.delete(request);
      request.onLoad(peaks);
    }
  });
}

/** Stores the peaks of `samples`, unless `mediaPath` already has them. */
export function storeWaveform(
  mediaPath: string,
  samples: Float32Array,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services, soundJobs}) => {
    let peaks = await readPeaks(services, mediaPath);
    if (!peaks) {
      peaks = await runInSlices(computeWaveformPeaks(samples), signal);
      // On a full disk, the next request computes the peaks again.
      await writePeaks(services, mediaPath, peaks).catch(noop);
    }
    resolveRequests(soundJobs, mediaPath, peaks);
  };
}

function computeWaveform(
  mediaPath: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async dispatch => {
    // Without the lease, the peaks could be written after the media is deleted.
    const releaseMedia = dispatch(retainMedia([mediaPath]));
    try {
      const sound = await dispatch(decodeSound(mediaPath, signal));
      if (sound.ok) {
        await dispatch(storeWaveform(mediaPath, sound.samples, signal));
      }
    } finally {
      releaseMedia();
    }
  };
}

/**
 * Calls `onLoad` once with the stored peaks, computing them first if there are
 * none, or never if the sound is unusable. Returns a function that cancels.
 */
export function requestWaveform(
  request: WaveformRequest,
): AppThunk<() => void> {
  return (dispatch, _getState, {services, soundJobs}) => {
    const {mediaPath} = request;
    const controller = new AbortController();

    async function loadPeaks(): Promise<void> {
      const peaks = await readPeaks(services, mediaPath);
      if (peaks) {
        resolveRequests(soundJobs, mediaPath, peaks);
        return;
      }
      await soundJobs.enqueueTask(async () => {
        if (soundJobs.waveformRequests.has(request)) {
          await dispatch(computeWaveform(mediaPath, controller.signal));
        }
      });
    }

    soundJobs.waveformRequests.add(request);
    // Rejects only after cancellation.
    loadPeaks().catch(noop);
    return () => {
      soundJobs.waveformRequests.delete(request);
      controller.abort();
    };
  };
}
