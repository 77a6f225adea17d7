import {refineBoundaries} from './boundaries';
import {computeChroma} from './chroma';
import {ANALYSIS_SAMPLE_RATE} from './constants';
import {hasFullBar, joinRuns} from './joinRuns';
import {findMeter} from './meter';
import {computeOnsets} from './onsets';
import {computeCorrelogram} from './periodicity';
import {alignToBeat} from './phase';
import {trackPulse} from './pulse';
import {buildSections} from './sections';
import {findSegments} from './segments';
import {fitSteadySpans, type SteadySpan} from './steadySpans';
import {mapTasks, scaleProgress, type Task} from './task';
import type {AudioFeatures, BeatDetection, BeatRun} from './types';
import {measureAmplitudes, SILENCE_AMPLITUDE} from './waveformPeaks';

/** In less time, even a fast bar does not repeat. */
const MIN_DURATION_MS = 3000;

function* findBeatRuns(features: AudioFeatures): Task<BeatRun[]> {
  const envelope = features.onsets.total;
  const correlogram = yield* scaleProgress(
    computeCorrelogram(envelope),
    0,
    0.25,
  );
  const segments = yield* scaleProgress(
    findSegments(features, correlogram),
    0.25,
    0.5,
  );
  const pulseTask = mapTasks(segments, segment =>
    trackPulse(envelope, segment),
  );
  const pulses = yield* scaleProgress(pulseTask, 0.5, 0.7);
  const alignmentTask = mapTasks(pulses.flat().filter(hasFullBar), pulse =>
    alignToBeat(features, pulse),
  );
  const alignedRuns = yield* scaleProgress(alignmentTask, 0.7, 0.9);
  const boundaryTask = mapTasks(alignedRuns, run =>
    refineBoundaries(features, run),
  );
  const runs = yield* scaleProgress(boundaryTask, 0.9, 0.95);
  return yield* scaleProgress(joinRuns(runs.filter(hasFullBar)), 0.95, 1);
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
  const amplitudes = yield* scaleProgress(measureAmplitudes(samples), 0, 0.03);
  if (amplitudes.maximum <= SILENCE_AMPLITUDE) {
    return {status: 'none', reason: 'silence'};
  }
  const features: AudioFeatures = {
    amplitudes: amplitudes.values,
    onsets: yield* scaleProgress(computeOnsets(samples), 0.03, 0.68),
    chroma: yield* scaleProgress(computeChroma(samples), 0.68, 0.86),
  };
  const runs = yield* scaleProgress(findBeatRuns(features), 0.86, 0.98);
  if (runs.length === 0) {
    return {status: 'none', reason: 'noBeat'};
  }
  const spanTask = mapTasks(runs, run => countRun(features, run));
  const spans = yield* scaleProgress(spanTask, 0.98, 1);
  return {status: 'found', sections: buildSections(spans.flat(), durationMs)};
}
