import maxBy from 'lodash/maxBy';
import {refineBoundaries} from './boundaries';
import {computeChroma} from './chroma';
import {ANALYSIS_SAMPLE_RATE} from './constants';
import {hasFullBar, joinRuns} from './joinRuns';
import {findMeter} from './meter';
import {choosePeriodFactor} from './octave';
import {computeOnsets} from './onsets';
import {computeCorrelogram} from './periodicity';
import {alignToBeat} from './phase';
import {trackPulse} from './pulse';
import {extendToRecordingEnds} from './recordingEnds';
import {sanitizeSamples} from './samples';
import {buildSections} from './sections';
import {findSegments, type Segment} from './segments';
import {fitSteadySpans, type SteadySpan} from './steadySpans';
import {mapTasks, scaleProgress, type Task} from './task';
import type {AudioFeatures, BeatDetection, BeatRun} from './types';
import {measureAmplitudes, SILENCE_AMPLITUDE} from './waveformPeaks';

/** In less time, even a fast bar does not repeat. */
const MIN_DURATION_MS = 3000;

function* trackBeats(
  features: AudioFeatures,
  segment: Segment,
): Task<BeatRun[]> {
  const pulses = yield* scaleProgress(
    trackPulse(features.onsets.total, segment),
    0,
    0.5,
  );
  const alignmentTask = mapTasks(pulses.filter(hasFullBar), pulse =>
    alignToBeat(features, pulse),
  );
  return yield* scaleProgress(alignmentTask, 0.5, 1);
}

/** Tracks `segment`, and again if its beats show that the tempo is half or double. */
function* trackSegment(
  features: AudioFeatures,
  segment: Segment,
): Task<BeatRun[]> {
  const runs = yield* scaleProgress(trackBeats(features, segment), 0, 0.6);
  const factorTask = choosePeriodFactor(
    features,
    segment,
    maxBy(runs, run => run.length) ?? [],
  );
  const factor = yield* scaleProgress(factorTask, 0.6, 0.8);
  if (factor === 1) {
    return runs;
  }
  const correctedSegment = {...segment, period: factor * segment.period};
  return yield* scaleProgress(trackBeats(features, correctedSegment), 0.8, 1);
}

function* findBeatRuns(features: AudioFeatures): Task<BeatRun[]> {
  const correlogram = yield* scaleProgress(
    computeCorrelogram(features.onsets.total),
    0,
    0.25,
  );
  const segments = yield* scaleProgress(
    findSegments(features, correlogram),
    0.25,
    0.5,
  );
  const trackingTask = mapTasks(segments, segment =>
    trackSegment(features, segment),
  );
  const trackedRuns = yield* scaleProgress(trackingTask, 0.5, 0.9);
  const boundaryTask = mapTasks(trackedRuns.flat(), run =>
    refineBoundaries(features, run),
  );
  const runs = yield* scaleProgress(boundaryTask, 0.9, 0.95);
  const joinedRuns = yield* scaleProgress(
    joinRuns(runs.filter(hasFullBar)),
    0.95,
    1,
  );
  return extendToRecordingEnds(features, joinedRuns);
}

function* countRun(features: AudioFeatures, run: BeatRun): Task<SteadySpan[]> {
  const meter = yield* scaleProgress(findMeter(features, run), 0, 0.5);
  return yield* scaleProgress(fitSteadySpans(run, meter), 0.5, 1);
}

/**
 * Finds the count sections of mono `samples` at `ANALYSIS_SAMPLE_RATE`. Yields
 * its progress every few milliseconds; to cancel, stop iterating.
 */
export function* detectBeats(samples: Float32Array): Task<BeatDetection> {
  const durationMs = (1000 * samples.length) / ANALYSIS_SAMPLE_RATE;
  if (durationMs < MIN_DURATION_MS) {
    return {status: 'none', reason: 'tooShort'};
  }
  const signal = yield* scaleProgress(sanitizeSamples(samples), 0, 0.04);
  const amplitudes = yield* scaleProgress(
    measureAmplitudes(signal),
    0.04,
    0.07,
  );
  if (amplitudes.maximum <= SILENCE_AMPLITUDE) {
    return {status: 'none', reason: 'silence'};
  }
  const features: AudioFeatures = {
    amplitudes: amplitudes.values,
    onsets: yield* scaleProgress(computeOnsets(signal), 0.07, 0.68),
    chroma: yield* scaleProgress(computeChroma(signal), 0.68, 0.86),
  };
  const runs = yield* scaleProgress(findBeatRuns(features), 0.86, 0.98);
  if (runs.length === 0) {
    return {status: 'none', reason: 'noBeat'};
  }
  const spanTask = mapTasks(runs, run => countRun(features, run));
  const spans = yield* scaleProgress(spanTask, 0.98, 1);
  return {status: 'found', sections: buildSections(spans.flat(), durationMs)};
}
