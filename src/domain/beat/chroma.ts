import range from 'lodash/range';
import {ANALYSIS_SAMPLE_RATE, HOP_SIZE} from './constants';
import {createSpectrumReader} from './spectrum';
import {forEachIndex, scaleProgress, type Task} from './task';
import {addScaled, computeCosineSimilarity} from './vector';

/** Row `n` is the magnitude per pitch class, summed over the first `n` hops. */
export type CumulativeChroma = Float32Array[];

const PITCH_CLASS_COUNT = 12;
const DECIMATION_FACTOR = 4;
/** 186 ms after decimation, which resolves semitones down to the bass range. */
const WINDOW_SIZE = 512;
const FRAMES_PER_HOP = 10;
const BIN_HZ = ANALYSIS_SAMPLE_RATE / DECIMATION_FACTOR / WINDOW_SIZE;
/** A1 to C6 holds the fundamentals of bass lines and chords. */
const MIN_PITCH_HZ = 55;
const MAX_PITCH_HZ = 1047;
/** Smaller changes are noise, and must not dominate a ratio. */
const CHORD_CHANGE_FLOOR = 0.001;
const FIRST_BIN = Math.round(MIN_PITCH_HZ / BIN_HZ);
const PITCH_CLASSES = range(FIRST_BIN, MAX_PITCH_HZ / BIN_HZ).map(
  bin =>
    Math.round(
      PITCH_CLASS_COUNT * Math.log2((2 * bin * BIN_HZ) / MIN_PITCH_HZ),
    ) % PITCH_CLASS_COUNT,
);

/** Fills `target` from `start` to `end` through a triangular low-pass filter. */
function decimateRange(
  target: Float32Array,
  samples: Float32Array,
  start: number,
  end: number,
): void {
  for (let index = Math.max(1, start); index < end; index += 1) {
    const center = index * DECIMATION_FACTOR;
    target[index] =
      4 * samples[center] +
      3 * (samples[center - 1] + samples[center + 1]) +
      2 * (samples[center - 2] + samples[center + 2]) +
      (samples[center - 3] + samples[center + 3]);
  }
}

function addPitchClasses(row: Float32Array, spectrum: Float64Array): void {
  for (let offset = PITCH_CLASSES.length - 1; offset >= 0; offset -= 1) {
    const real = spectrum[2 * (FIRST_BIN + offset)];
    const imaginary = spectrum[2 * (FIRST_BIN + offset) + 1];
    row[PITCH_CLASSES[offset]] += Math.sqrt(
      real * real + imaginary * imaginary,
    );
  }
}

export function* computeChroma(samples: Float32Array): Task<CumulativeChroma> {
  const hopCount = Math.floor(samples.length / (FRAMES_PER_HOP * HOP_SIZE));
  const hopSize = (FRAMES_PER_HOP * HOP_SIZE) / DECIMATION_FACTOR;
  const decimated = new Float32Array(hopCount * hopSize);
  const decimationTask = forEachIndex(hopCount, 20, hop =>
    decimateRange(decimated, samples, hop * hopSize, (hop + 1) * hopSize),
  );
  yield* scaleProgress(decimationTask, 0, 0.2);

  const readSpectrum = createSpectrumReader(decimated, WINDOW_SIZE);
  const rows = [new Float32Array(PITCH_CLASS_COUNT)];
  const chromaTask = forEachIndex(hopCount, 8, hop => {
    const row = rows[hop].slice();
    addPitchClasses(row, readSpectrum((hop + 0.5) * hopSize));
    rows.push(row);
  });
  yield* scaleProgress(chromaTask, 0.2, 1);
  return rows;
}

function interpolateRow(chroma: CumulativeChroma, frame: number): Float32Array {
  const position = Math.max(
    0,
    Math.min(chroma.length - 1, frame / FRAMES_PER_HOP),
  );
  const index = Math.min(Math.floor(position), chroma.length - 2);
  const row = new Float32Array(PITCH_CLASS_COUNT);
  addScaled(row, chroma[index], index + 1 - position);
  addScaled(row, chroma[index + 1], position - index);
  return row;
}

/** Cosine distance between the `spanFrames` before and after `frame`. */
export function measureChordChange(
  chroma: CumulativeChroma,
  frame: number,
  spanFrames: number,
): number {
  const before = interpolateRow(chroma, frame);
  const after = interpolateRow(chroma, frame + spanFrames);
  addScaled(after, before, -1);
  addScaled(before, interpolateRow(chroma, frame - spanFrames), -1);
  const similarity = computeCosineSimilarity(before, after);
  return CHORD_CHANGE_FLOOR + (similarity > 0 ? 1 - similarity : 0);
}

/** The share of the spectrum that changes from hop to hop; near 0 for a held sound. */
export function measureSpectralChange(
  chroma: CumulativeChroma,
  startFrame: number,
  frameCount: number,
): number {
  const rows = chroma.slice(
    Math.floor(startFrame / FRAMES_PER_HOP),
    Math.ceil((startFrame + frameCount) / FRAMES_PER_HOP),
  );
  let changeSum = 0;
  let magnitudeSum = 0;
  for (let index = 2; index < rows.length; index += 1) {
    for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass += 1) {
      const current = rows[index][pitchClass] - rows[index - 1][pitchClass];
      const previous =
        rows[index - 1][pitchClass] - rows[index - 2][pitchClass];
      changeSum += Math.abs(current - previous);
      magnitudeSum += Math.max(current, previous);
    }
  }
  return magnitudeSum > 0 ? changeSum / magnitudeSum : 1;
}
