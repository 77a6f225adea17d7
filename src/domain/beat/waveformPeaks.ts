import {
  ANALYSIS_SAMPLE_RATE,
  FRAMES_PER_SECOND,
  PEAKS_PER_SECOND,
} from './constants';
import {mapIndexes, scaleProgress, type Task} from './task';

const SAMPLES_PER_PEAK = ANALYSIS_SAMPLE_RATE / PEAKS_PER_SECOND;
const MAX_PEAK = 255;
/** -60 dBFS. A recording that never exceeds it is silent. */
export const SILENCE_AMPLITUDE = 0.001;

interface Amplitudes {
  values: number[];
  maximum: number;
}

function findMaxAmplitude(
  samples: Float32Array,
  start: number,
  end: number,
): number {
  let maximum = 0;
  for (let index = start; index < end; index += 1) {
    const sample = samples[index];
    if (sample > maximum) {
      maximum = sample;
    } else if (-sample > maximum) {
      maximum = -sample;
    }
  }
  return Number.isFinite(maximum) ? maximum : 0;
}

export function* measureAmplitudes(samples: Float32Array): Task<Amplitudes> {
  const peakCount = Math.ceil(samples.length / SAMPLES_PER_PEAK);
  let maximum = 0;
  const values = yield* mapIndexes(peakCount, 400, index => {
    const start = Math.floor(index * SAMPLES_PER_PEAK);
    const end = Math.floor((index + 1) * SAMPLES_PER_PEAK);
    const value = findMaxAmplitude(
      samples,
      start,
      Math.min(end, samples.length),
    );
    maximum = Math.max(maximum, value);
    return value;
  });
  return {values, maximum};
}

export function sliceAmplitudes(
  amplitudes: readonly number[],
  startFrame: number,
  frameCount: number,
): number[] {
  const toIndex = (frame: number): number =>
    Math.max(0, Math.round((frame * PEAKS_PER_SECOND) / FRAMES_PER_SECOND));
  return amplitudes.slice(
    toIndex(startFrame),
    toIndex(startFrame + frameCount),
  );
}

/**
 * Returns `PEAKS_PER_SECOND` integers per second, scaled so that the loudest is
 * 255. Silence gives zeros.
 */
export function* computeWaveformPeaks(samples: Float32Array): Task<number[]> {
  const {values, maximum} = yield* scaleProgress(
    measureAmplitudes(samples),
    0,
    0.95,
  );
  const gain = maximum > SILENCE_AMPLITUDE ? MAX_PEAK / maximum : 0;
  const scalingTask = mapIndexes(values.length, 4000, index =>
    Math.round(values[index] * gain),
  );
  return yield* scaleProgress(scalingTask, 0.95, 1);
}
