import {FRAMES_PER_SECOND, HOP_SIZE} from './constants';
import {createSpectrumReader} from './spectrum';
import {forEachIndex, scaleProgress, type Task} from './task';

/** Onset strength per frame, with a local mean of zero. */
export interface Onsets {
  /** Below 150 Hz: kick drum and bass. */
  low: Float32Array;
  /** Up to 1.7 kHz: snare, chords and voice. */
  mid: Float32Array;
  /** Up to 5.5 kHz: snare, claps and hi-hats. */
  high: Float32Array;
  /** The other four envelopes together. */
  total: Float32Array;
  /** 130 to 320 Hz, uncompressed: how hard a kick or snare is struck. */
  drum: Float32Array;
  /** The spectrum that the envelopes derive from: `BAND_COUNT` values per frame. */
  magnitudes: Float32Array;
}

const WINDOW_SIZE = 256;
/** FFT bins of 43 Hz at which bands start, spaced about like critical bands. */
const BAND_EDGES = [
  1, 2, 3, 4, 6, 8, 10, 12, 15, 18, 21, 25, 29, 34, 40, 47, 55, 64, 75, 88, 104,
  124,
];
export const BAND_COUNT = BAND_EDGES.length - 1;
const FIRST_MID_BAND = 3;
const FIRST_HIGH_BAND = 14;
const FIRST_DRUM_BAND = 2;
const LAST_DRUM_BAND = 4;
/** A band's level is averaged over about one bar. */
const LEVEL_FRAMES = 2 * FRAMES_PER_SECOND;
/** Magnitudes under -80 dBFS are inaudible. */
export const MAGNITUDE_FLOOR = 1e-4;
/** A swell longer than 0.4 s is dynamics, not an attack. */
const TREND_RADIUS_FRAMES = 16;

/** Bounds the first hit after a silence, whose recent level is near zero. */
const MAX_DRUM_RATIO = 10;
/** Keeps soft hi-hats, which rise in many bands, from outweighing the drums. */
const DRUM_WEIGHT = 2;

interface BandState {
  levels: Float32Array;
  rises: Float32Array;
  previousMagnitudes: Float32Array;
  earlierMagnitudes: Float32Array;
}

/**
 * Sums the rise in magnitude of the bands `startBand` to `endBand`, and updates
 * `state`. A rise is relative to the band's recent level, so neither volume nor
 * equalisation affects it.
 */
function measureFlux(
  spectrum: Float64Array,
  state: BandState,
  startBand: number,
  endBand: number,
  levelRate: number,
): number {
  const {levels, rises, previousMagnitudes, earlierMagnitudes} = state;
  let growth = 1;
  for (let band = startBand; band < endBand; band += 1) {
    const end = 2 * BAND_EDGES[band + 1];
    let power = 0;
    for (let index = 2 * BAND_EDGES[band]; index < end; index += 2) {
      const real = spectrum[index];
      const imaginary = spectrum[index + 1];
      power += real * real + imaginary * imaginary;
    }
    const magnitude = Math.sqrt(power);
    const previous = previousMagnitudes[band];
    const baseline = (previous + earlierMagnitudes[band]) / 2;
    levels[band] += (magnitude - levels[band]) * levelRate;
    rises[band] = 0;
    if (magnitude > baseline) {
      rises[band] = magnitude - baseline;
      const level = levels[band] + MAGNITUDE_FLOOR;
      growth *= (magnitude + level) / (baseline + level);
    }
    earlierMagnitudes[band] = previous;
    previousMagnitudes[band] = magnitude;
  }
  return Math.log(growth);
}

function measureDrumRise({rises, levels}: BandState): number {
  let rise = 0;
  let level = MAGNITUDE_FLOOR;
  for (let band = FIRST_DRUM_BAND; band <= LAST_DRUM_BAND; band += 1) {
    rise += rises[band];
    level += levels[band];
  }
  return rise / (level + rise / MAX_DRUM_RATIO);
}

/** Smooths `flux` by the timing spread of a played note, less its local mean. */
function* removeTrend(flux: Float32Array): Task<Float32Array> {
  const frameCount = flux.length;
  const result = new Float32Array(frameCount);
  let start = 0;
  let end = 0;
  let windowSum = 0;
  yield* forEachIndex(frameCount, 2000, frame => {
    for (; end < frameCount && end <= frame + TREND_RADIUS_FRAMES; end += 1) {
      windowSum += flux[end];
    }
    for (; start < frame - TREND_RADIUS_FRAMES; start += 1) {
      windowSum -= flux[start];
    }
    const neighborSum = (flux[frame - 1] ?? 0) + (flux[frame + 1] ?? 0);
    result[frame] =
      flux[frame] / 2 + neighborSum / 4 - windowSum / (end - start);
  });
  return result;
}

export function* computeOnsets(samples: Float32Array): Task<Onsets> {
  const frameCount = Math.floor(samples.length / HOP_SIZE);
  const readSpectrum = createSpectrumReader(samples, WINDOW_SIZE);
  const state: BandState = {
    levels: new Float32Array(BAND_COUNT),
    rises: new Float32Array(BAND_COUNT),
    previousMagnitudes: new Float32Array(BAND_COUNT),
    earlierMagnitudes: new Float32Array(BAND_COUNT),
  };
  const low = new Float32Array(frameCount);
  const mid = new Float32Array(frameCount);
  const high = new Float32Array(frameCount);
  const total = new Float32Array(frameCount);
  const drum = new Float32Array(frameCount);
  const magnitudes = new Float32Array(frameCount * BAND_COUNT);
  const fluxTask = forEachIndex(frameCount, 24, frame => {
    const spectrum = readSpectrum(frame * HOP_SIZE);
    const rate = 1 / Math.min(frame + 1, LEVEL_FRAMES);
    low[frame] = measureFlux(spectrum, state, 0, FIRST_MID_BAND, rate);
    mid[frame] = measureFlux(
      spectrum,
      state,
      FIRST_MID_BAND,
      FIRST_HIGH_BAND,
      rate,
    );
    high[frame] = measureFlux(
      spectrum,
      state,
      FIRST_HIGH_BAND,
      BAND_COUNT,
      rate,
    );
    magnitudes.set(state.previousMagnitudes, frame * BAND_COUNT);
    drum[frame] = measureDrumRise(state);
    total[frame] =
      low[frame] + mid[frame] + high[frame] + DRUM_WEIGHT * drum[frame];
  });
  yield* scaleProgress(fluxTask, 0, 0.95);
  return {
    magnitudes,
    drum: yield* scaleProgress(removeTrend(drum), 0.95, 0.96),
    low: yield* scaleProgress(removeTrend(low), 0.96, 0.97),
    mid: yield* scaleProgress(removeTrend(mid), 0.97, 0.98),
    high: yield* scaleProgress(removeTrend(high), 0.98, 0.99),
    total: yield* scaleProgress(removeTrend(total), 0.99, 1),
  };
}
