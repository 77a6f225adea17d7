import {
  ANALYSIS_SAMPLE_RATE,
  MAX_ANALYSIS_DURATION_MS,
} from '../../domain/beat/constants';
import type {Task} from '../../domain/beat/task';
import {probeMedia} from '../media/probeMedia';
import type {AppThunk} from '../store';
import {runInSlices} from './runInSlices';
import type {SoundProblem} from './types';

const DOWNMIX_CHUNK_SIZE = 8192;

type DecodeResult =
  {ok: true; samples: Float32Array} | {ok: false; problem: SoundProblem};

/** Averages into the first channel, because a copy would take up to 40 MB. */
function* downmixChannels(channels: Float32Array[]): Task<Float32Array> {
  const [mono] = channels;
  if (channels.length === 1) {
    return mono;
  }
  for (let start = 0; start < mono.length; start += DOWNMIX_CHUNK_SIZE) {
    const end = Math.min(mono.length, start + DOWNMIX_CHUNK_SIZE);
    for (let index = start; index < end; index += 1) {
      let sum = 0;
      for (let channel = 0; channel < channels.length; channel += 1) {
        sum += channels[channel][index];
      }
      mono[index] = sum / channels.length;
    }
    yield end / mono.length;
  }
  return mono;
}

/** Decodes to mono at `ANALYSIS_SAMPLE_RATE`. Never rejects. */
export function decodeSound(
  mediaPath: string,
  signal: AbortSignal,
): AppThunk<Promise<DecodeResult>> {
  return async (dispatch, _getState, {services}) => {
    try {
      const {durationMs, hasSound} = await dispatch(
        probeMedia(mediaPath, {isTruncationAllowed: true}),
      );
      if (!hasSound) {
        return {ok: false, problem: 'noSoundTrack'};
      }
      if (durationMs > MAX_ANALYSIS_DURATION_MS) {
        return {ok: false, problem: 'tooLong'};
      }
      const channels = await services.audioDecoder.decodeChannels(
        mediaPath,
        ANALYSIS_SAMPLE_RATE,
      );
      const samples = await runInSlices(downmixChannels(channels), signal);
      return {ok: true, samples};
    } catch {
      return {ok: false, problem: 'undecodable'};
    }
  };
}
