import FFT from 'fft.js';
import {forEachIndex, mapIndexes, type Task} from './task';
import {addScaled, interpolateAt} from './vector';

/** One autocorrelation, indexed by lag in frames, per hop of the recording. */
export type Correlogram = Float32Array[];

export const CORRELOGRAM_HOP_FRAMES = 128;
/** Six seconds: the same rhythm twice, even at a slow tempo. */
const WINDOW_FRAMES = 512;
/** Four beats at the slowest tempo. */
const LAG_COUNT = 360;
const FFT_SIZE = 2 * WINDOW_FRAMES;
/** Onsets that vary little more than those of steady noise are no rhythm. */
const VARIANCE_FLOOR = 0.05;

function convertToPower(target: Float64Array, spectrum: Float64Array): void {
  for (let bin = 0; bin <= FFT_SIZE / 2; bin += 1) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    target[bin] = real * real + imaginary * imaginary;
    target[(FFT_SIZE - bin) % FFT_SIZE] = target[bin];
  }
}

function normalizeLags(
  spectrum: Float64Array,
  frameCount: number,
): Float32Array {
  const variance = spectrum[0] / frameCount + VARIANCE_FLOOR * FFT_SIZE;
  const correlations = new Float32Array(LAG_COUNT);
  for (let lag = 0; lag < LAG_COUNT; lag += 1) {
    // The lower bound keeps a lag with little overlap from amplifying chance.
    const overlap = Math.max(frameCount - lag, WINDOW_FRAMES / 3);
    correlations[lag] = spectrum[2 * lag] / overlap / variance;
  }
  return correlations;
}

export function computeCorrelogram(envelope: Float32Array): Task<Correlogram> {
  const fft = new FFT(FFT_SIZE);
  const input = new Float64Array(FFT_SIZE);
  const output = new Float64Array(2 * FFT_SIZE);
  const hopCount = Math.ceil(envelope.length / CORRELOGRAM_HOP_FRAMES);
  return mapIndexes(hopCount, 2, hop => {
    const centered = (hop + 0.5) * CORRELOGRAM_HOP_FRAMES - WINDOW_FRAMES / 2;
    const start = Math.max(
      0,
      Math.min(centered, envelope.length - WINDOW_FRAMES),
    );
    const frames = envelope.subarray(start, start + WINDOW_FRAMES);
    input.fill(0).set(frames);
    fft.realTransform(output, input);
    convertToPower(input, output);
    fft.realTransform(output, input);
    return normalizeLags(output, frames.length);
  });
}

/** Averages `correlogram` after undoing each hop's factor in `periodScales`. */
export function* averageCorrelogram(
  correlogram: Correlogram,
  periodScales: readonly number[],
): Task<Float32Array> {
  const average = new Float32Array(LAG_COUNT);
  yield* forEachIndex(correlogram.length, 20, hop => {
    const rescaled = average.map((_, lag) =>
      interpolateAt(correlogram[hop], lag * periodScales[hop]),
    );
    addScaled(average, rescaled, 1 / correlogram.length);
  });
  return average;
}
