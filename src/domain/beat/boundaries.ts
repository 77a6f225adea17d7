import mean from 'lodash/mean';
import range from 'lodash/range';
import {FRAME_MS, FRAMES_PER_SECOND, PEAKS_PER_SECOND} from './constants';
import {fitGrid, getGridFrame} from './grid';
import type {Onsets} from './onsets';
import {readPattern} from './pattern';
import {mapIndexes, scaleProgress, type Task} from './task';
import type {Beat, BeatRun} from './types';
import {addScaled, computeCosineSimilarity, findMaxIndex} from './vector';

/** The fewest beats that establish a tempo: one bar. */
export const MIN_RUN_BEATS = 4;
/** How far a segment's end can be from the true end of its music. */
const SEARCH_FRAMES = 5 * FRAMES_PER_SECOND;
/** Two eights define what the music near an end sounds like. */
const REFERENCE_BEATS = 16;
const STEP_COUNT = 24;
/** A beat belongs to the music if it has this share of the usual similarity. */
const MATCH_RATIO = 0.5;
/** A beat 26 dB below the music is silence. */
const AUDIBLE_RATIO = 0.05;
/** Dancers count through a fill or a break of up to two eights. */
const MAX_BREAK_BEATS = 16;
const SAME_GRID_FRAMES = 45 / FRAME_MS;
const EXTRAPOLATED_WEIGHT = 1e-3;

export interface Recording {
  onsets: Onsets;
  /** Peak amplitudes, `PEAKS_PER_SECOND` of them per second. */
  amplitudes: readonly number[];
}

function readBeatPattern(
  {low, mid, high}: Onsets,
  frame: number,
  period: number,
): Float32Array {
  // Starts early enough to hold this beat's whole attack and none of the next.
  const startFrame = frame - period / 8;
  const pattern = new Float32Array(3 * STEP_COUNT);
  [low, mid, high].forEach((envelope, index) =>
    pattern.set(
      readPattern(envelope, startFrame, period, STEP_COUNT),
      index * STEP_COUNT,
    ),
  );
  return pattern;
}

function getBeatAmplitude(
  amplitudes: readonly number[],
  frame: number,
  period: number,
): number {
  const toIndex = (position: number): number =>
    Math.max(0, Math.round((position * PEAKS_PER_SECOND) / FRAMES_PER_SECOND));
  return Math.max(
    0,
    ...amplitudes.slice(
      toIndex(frame - period / 8),
      toIndex(frame + (7 * period) / 8),
    ),
  );
}

/** Moves the last beat of `run`, which may be reversed, to where its music stops. */
function* refineEnd(
  {onsets, amplitudes}: Recording,
  run: BeatRun,
): Task<BeatRun> {
  const searchCount = Math.round(SEARCH_FRAMES / Math.abs(fitGrid(run).period));
  const trustedCount =
    run.length - Math.min(searchCount, Math.floor(run.length / 3));
  const reference = run.slice(
    Math.max(0, trustedCount - REFERENCE_BEATS),
    trustedCount,
  );
  const grid = fitGrid(run.slice(trustedCount - reference.length));
  const period = Math.abs(grid.period);
  const fittedCount = run.length - trustedCount + reference.length;
  const extension = range(searchCount).map(index => ({
    frame: getGridFrame(grid, fittedCount + index),
    weight: EXTRAPOLATED_WEIGHT,
  }));
  const isInRecording = ({frame}: Beat): boolean =>
    frame > -SAME_GRID_FRAMES && frame < onsets.total.length;
  const candidates = [...run.slice(trustedCount), ...extension].filter(
    isInRecording,
  );

  const beats = [...reference, ...candidates];
  const patterns = yield* mapIndexes(beats.length, 50, index =>
    readBeatPattern(onsets, beats[index].frame, period),
  );
  const template = new Float32Array(3 * STEP_COUNT);
  patterns
    .slice(0, reference.length)
    .forEach(pattern => addScaled(template, pattern));
  const similarities = patterns.map(pattern =>
    computeCosineSimilarity(pattern, template),
  );
  const threshold = MATCH_RATIO * mean(similarities.slice(0, reference.length));
  const minAmplitude =
    AUDIBLE_RATIO *
    mean(
      reference.map(({frame}) => getBeatAmplitude(amplitudes, frame, period)),
    );
  const isAudible = ({frame}: Beat): boolean =>
    getBeatAmplitude(amplitudes, frame, period) > minAmplitude;

  const totals = [0];
  candidates.forEach((beat, index) => {
    const similarity = isAudible(beat)
      ? similarities[reference.length + index]
      : 0;
    totals.push(totals[index] + similarity - threshold);
  });
  // Sound that lasts to the recording's end is more likely a fill than talking.
  if (!extension.every(isInRecording) && candidates.slice(-2).some(isAudible)) {
    totals[candidates.length] += 4 * threshold;
  }
  return run
    .slice(0, trustedCount)
    .concat(candidates.slice(0, findMaxIndex(totals)));
}

/** Trims or extends both ends of `run` to the beat. */
export function* refineBoundaries(
  recording: Recording,
  run: BeatRun,
): Task<BeatRun> {
  const withEnd = yield* scaleProgress(refineEnd(recording, run), 0, 0.5);
  const reversed = yield* scaleProgress(
    refineEnd(recording, withEnd.reverse()),
    0.5,
    1,
  );
  return reversed.reverse();
}

/** The beats between two runs on the same grid, or null if there is a cut. */
function findBridge(first: BeatRun, second: BeatRun): Beat[] | null {
  const tail = first.slice(-REFERENCE_BEATS);
  const tailGrid = fitGrid(tail);
  const headGrid = fitGrid(second.slice(0, REFERENCE_BEATS));
  const lastFrame = getGridFrame(tailGrid, tail.length - 1);
  const gap = headGrid.firstFrame - lastFrame;
  const beatCount = Math.round(gap / tailGrid.period);
  const isSameGrid =
    beatCount >= 1 &&
    beatCount <= MAX_BREAK_BEATS + 1 &&
    Math.abs(gap - beatCount * tailGrid.period) < SAME_GRID_FRAMES &&
    Math.abs(headGrid.period - tailGrid.period) * MIN_RUN_BEATS <
      SAME_GRID_FRAMES;
  return isSameGrid
    ? range(1, beatCount).map(index => ({
        frame: lastFrame + (index * gap) / beatCount,
        weight: EXTRAPOLATED_WEIGHT,
      }))
    : null;
}

/** Removes the less reliable beats, in place, until `first` ends before `second`. */
function removeOverlap(first: BeatRun, second: BeatRun): void {
  const minGap = fitGrid(second).period / 2;
  while (first.length > 0 && second.length > 0) {
    const lastBeat = first[first.length - 1];
    if (second[0].frame - lastBeat.frame >= minGap) {
      return;
    }
    if (lastBeat.weight < second[0].weight) {
      first.pop();
    } else {
      second.shift();
    }
  }
}

/** Appends `run` to `runs` without overlap, joining runs that share a grid. */
export function appendRun(runs: readonly BeatRun[], run: BeatRun): BeatRun[] {
  const isLongEnough = (beats: BeatRun): boolean =>
    beats.length >= MIN_RUN_BEATS;
  if (runs.length === 0 || !isLongEnough(run)) {
    return [...runs, run].filter(isLongEnough);
  }
  const earlier = runs.slice(0, -1);
  const first = runs[runs.length - 1].slice();
  const second = run.slice();
  removeOverlap(first, second);
  if (!isLongEnough(first)) {
    return appendRun(earlier, run);
  }
  if (!isLongEnough(second)) {
    return [...runs];
  }
  const bridge = findBridge(first, second);
  return bridge
    ? [...earlier, first.concat(bridge, second)]
    : [...earlier, first, second];
}
