import mean from 'lodash/mean';
import range from 'lodash/range';
import {FRAMES_PER_SECOND} from './constants';
import {extrapolateBeats} from './grid';
import type {Onsets} from './onsets';
import {readPattern, toWeight} from './pattern';
import {mapIndexes, scaleProgress, type Task} from './task';
import type {AudioFeatures, Beat, BeatRun} from './types';
import {addScaled, computeCosineSimilarity, findMaxIndex} from './vector';
import {sliceAmplitudes} from './waveformPeaks';

/** How far a segment's end can be from the true end of its music. */
const SEARCH_FRAMES = 5 * FRAMES_PER_SECOND;
/** Two eights define what the music near an end sounds like. */
export const REFERENCE_BEATS = 16;
const STEP_COUNT = 24;
/** A beat belongs to the music if it has this share of the usual similarity. */
const MATCH_RATIO = 0.5;
/** A beat 26 dB below the music is silence. */
const AUDIBLE_RATIO = 0.05;
/** Music often stops on a half-bar fill, within 6 dB of its usual level. */
const MAX_CLOSING_BEATS = 2;
const LOUD_RATIO = 0.5;

export function isInRecording(onsets: Onsets, {frame, period}: Beat): boolean {
  return frame > -period / 8 && frame < onsets.total.length;
}

/** Early enough to take in the beat's whole attack and none of the next. */
function getAttackFrame({frame, period}: Beat): number {
  return frame - period / 8;
}

function readBeatPattern({low, mid, high}: Onsets, beat: Beat): Float32Array {
  const pattern = new Float32Array(3 * STEP_COUNT);
  [low, mid, high].forEach((envelope, index) =>
    pattern.set(
      readPattern(envelope, getAttackFrame(beat), beat.period, STEP_COUNT),
      index * STEP_COUNT,
    ),
  );
  return pattern;
}

/** The similarity of each of `beats` to the first `referenceCount` of them. */
function* measureSimilarities(
  onsets: Onsets,
  beats: readonly Beat[],
  referenceCount: number,
): Task<number[]> {
  const patterns = yield* mapIndexes(beats.length, 32, index =>
    readBeatPattern(onsets, beats[index]),
  );
  // Kick and snare alternate, so even and odd beats each have a template.
  const templates = range(2).map(() => new Float32Array(3 * STEP_COUNT));
  for (const index of range(referenceCount)) {
    addScaled(templates[index % 2], patterns[index]);
  }
  return patterns.map((pattern, index) =>
    computeCosineSimilarity(pattern, templates[index % 2]),
  );
}

/** The peak level of each of `beats`, relative to the mean of `reference`. */
function measureRelativeLevels(
  amplitudes: readonly number[],
  beats: readonly Beat[],
  reference: readonly Beat[],
): number[] {
  const measureLevel = ({frame, period}: Beat): number =>
    Math.max(0, ...sliceAmplitudes(amplitudes, frame - 1, 0.75 * period));
  const referenceLevel = mean(reference.map(measureLevel));
  return beats.map(beat => measureLevel(beat) / referenceLevel);
}

/** Counts the loud beats of a closing fill, after which `levels` fall silent. */
function countClosingBeats(levels: readonly number[]): number {
  const loudCount = levels.findIndex(level => level < LOUD_RATIO);
  return loudCount <= MAX_CLOSING_BEATS && levels[loudCount] < AUDIBLE_RATIO
    ? loudCount
    : 0;
}

/** The length of the prefix of `values` that exceeds `threshold` by most in total. */
function findBestPrefixLength(
  values: readonly number[],
  threshold: number,
): number {
  const totals = [0];
  values.forEach((value, index) =>
    totals.push(totals[index] + value - threshold),
  );
  return findMaxIndex(totals);
}

/** Moves the last beat of `run`, which may be reversed, to where its music stops. */
function* refineEnd(features: AudioFeatures, run: BeatRun): Task<BeatRun> {
  const searchCount = Math.round(SEARCH_FRAMES / run[run.length - 1].period);
  const trustedCount =
    run.length - Math.min(searchCount, Math.floor(run.length / 3));
  const referenceStart = Math.max(0, trustedCount - REFERENCE_BEATS);
  const reference = run.slice(referenceStart, trustedCount);
  const extension = extrapolateBeats(run.slice(referenceStart), searchCount);
  const candidates = [...run.slice(trustedCount), ...extension].filter(beat =>
    isInRecording(features.onsets, beat),
  );

  const similarities = yield* measureSimilarities(
    features.onsets,
    [...reference, ...candidates],
    reference.length,
  );
  const threshold = MATCH_RATIO * mean(similarities.slice(0, reference.length));
  const levels = measureRelativeLevels(
    features.amplitudes,
    candidates,
    reference,
  );
  const candidateSimilarities = levels.map((level, index) =>
    level > AUDIBLE_RATIO ? similarities[reference.length + index] : 0,
  );
  const matchCount = findBestPrefixLength(candidateSimilarities, threshold);
  const accepted = candidates.slice(
    0,
    matchCount + countClosingBeats(levels.slice(matchCount)),
  );
  return run.slice(0, trustedCount).concat(
    accepted.map((beat, index) => ({
      ...beat,
      weight: toWeight(candidateSimilarities[index]),
    })),
  );
}

/** Trims or extends both ends of `run` to the beat. */
export function* refineBoundaries(
  features: AudioFeatures,
  run: BeatRun,
): Task<BeatRun> {
  const forwardRun = yield* scaleProgress(refineEnd(features, run), 0, 0.5);
  const reversedRun = yield* scaleProgress(
    refineEnd(features, forwardRun.reverse()),
    0.5,
    1,
  );
  return reversedRun.reverse();
}
