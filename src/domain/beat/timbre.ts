import mean from 'lodash/mean';
import {BAND_COUNT, MAGNITUDE_FLOOR, type Onsets} from './onsets';
import {forEachIndex, type Task} from './task';
import type {Beat, BeatRun} from './types';
import {addScaled} from './vector';

/** Smaller differences are noise, and must not dominate a ratio. */
const ALTERNATION_FLOOR = 0.02;

/** Sums each band over `frameCount` frames, from the start of the attack at `frame`. */
function sumMagnitudes(
  {magnitudes}: Onsets,
  frame: number,
  frameCount: number,
): Float32Array {
  const sums = new Float32Array(BAND_COUNT);
  const start = Math.max(0, Math.round(frame - 1)) * BAND_COUNT;
  const end = Math.min(
    magnitudes.length,
    start + Math.round(frameCount) * BAND_COUNT,
  );
  for (let index = start; index < end; index += 1) {
    sums[index % BAND_COUNT] += magnitudes[index];
  }
  return sums;
}

/** The level below 110 Hz in the first sixteenth note of a beat. */
export function measureBassLevel(
  onsets: Onsets,
  {frame, period}: Beat,
): number {
  const [subBass, bass] = sumMagnitudes(onsets, frame, period / 4);
  return subBass + bass;
}

/** How much the spectra of the even and odd beats differ, as kick and snare do. */
export function* measureTimbreAlternation(
  onsets: Onsets,
  beats: BeatRun,
): Task<number> {
  const evenSums = new Float32Array(BAND_COUNT);
  const oddSums = new Float32Array(BAND_COUNT);
  const pairedCount = beats.length - (beats.length % 2);
  yield* forEachIndex(pairedCount, 20, index => {
    const {frame, period} = beats[index];
    addScaled(
      index % 2 === 0 ? evenSums : oddSums,
      sumMagnitudes(onsets, frame, period / 2),
    );
  });
  const differences = evenSums.map(
    (evenSum, band) =>
      Math.abs(evenSum - oddSums[band]) /
      (evenSum + oddSums[band] + MAGNITUDE_FLOOR),
  );
  return ALTERNATION_FLOOR + mean(differences);
}
