import chunk from 'lodash/chunk';
import mean from 'lodash/mean';
import {measureSpectralChange} from './chroma';
import {FRAMES_PER_SECOND} from './constants';
import {CORRELOGRAM_HOP_FRAMES} from './periodicity';
import type {AudioFeatures} from './types';
import {sliceAmplitudes} from './waveformPeaks';

/** The salience that steady noise reaches by chance. */
const NOISE_SALIENCE = 0.05;
/** The salience that speech, whose onsets are few and strong, reaches by chance. */
const SPEECH_SALIENCE = 0.35;
/** The partials of a hum or a held chord interfere with perfect regularity. */
const DRONE_SALIENCE = 1;
/** Played notes change the spectrum by more than this. */
const MAX_DRONE_CHANGE = 0.15;
/** 100 ms of amplitudes: a pause between words. */
const PEAKS_PER_PAUSE = 10;
/** Chance varies by this over the square root of the duration in seconds. */
const CHANCE_SPREAD = 0.25;
/** A few words can fall into a rhythm for a shorter time. */
const MIN_SEGMENT_SECONDS = 3;

/** From 0 for a level sound to 1 for one with a silent moment, as speech has. */
export function measurePauseDepth(amplitudes: readonly number[]): number {
  const levels = chunk(amplitudes, PEAKS_PER_PAUSE).map(mean);
  const meanLevel = mean(levels);
  return meanLevel > 0 ? 1 - Math.min(...levels) / meanLevel : 1;
}

export function estimateChanceSalience(
  {amplitudes, chroma}: AudioFeatures,
  hop: number,
): number {
  const startFrame = hop * CORRELOGRAM_HOP_FRAMES;
  if (
    measureSpectralChange(chroma, startFrame, CORRELOGRAM_HOP_FRAMES) <
    MAX_DRONE_CHANGE
  ) {
    return DRONE_SALIENCE;
  }
  const pauseDepth = measurePauseDepth(
    sliceAmplitudes(amplitudes, startFrame, CORRELOGRAM_HOP_FRAMES),
  );
  return Math.max(NOISE_SALIENCE, SPEECH_SALIENCE * pauseDepth ** 2);
}

/** Whether `salience` is significant over the hops of `chanceSaliences`. */
export function isAboveChance(
  salience: number,
  chanceSaliences: readonly number[],
): boolean {
  const seconds =
    (chanceSaliences.length * CORRELOGRAM_HOP_FRAMES) / FRAMES_PER_SECOND;
  return (
    seconds >= MIN_SEGMENT_SECONDS &&
    salience > mean(chanceSaliences) + CHANCE_SPREAD / Math.sqrt(seconds)
  );
}
