import {appendRun, MIN_RUN_BEATS, refineBoundaries} from './boundaries';
import {computeChroma} from './chroma';
import {ANALYSIS_SAMPLE_RATE} from './constants';
import {findMeter} from './meter';
import {computeOnsets} from './onsets';
import {computeCorrelogram} from './periodicity';
import {alignToBeat} from './phase';
import {trackPulse} from './pulse';
import {buildSections} from './sections';
import {findSegments} from './segments';
import {fitSteadySpans} from './steadySpans';
import {forEachIndex, mapTasks, scaleProgress, type Task} from './task';
import type {BeatDetection, BeatRun} from './types';
import {measureAmplitudes, SILENCE_AMPLITUDE} from './waveformPeaks';

/** Under three seconds, even a fast bar does not repeat. */
const MIN_DURATION_MS = 3000;

/**
 * Finds the count sections of mono `samples` at `ANALYSIS_SAMPLE_RATE`. Yields
 * its progress every few milliseconds; to cancel, stop iterating.
 */
export function* detectBeats(samples: Float32Array): Task<BeatDetection> {
  const durationMs = (1000 * samples.length) / ANALYSIS_SAMPLE_RATE;
  if (durationMs < MIN_DURATION_MS) {
    return {status: 'none', reason: 'tooShort'};
  }
  const {values: amplitudes, maximum} = yield* scaleProgress(
    measureAmplitudes(samples),
    0,
    0.03,
  );
  if (maximum <= SILENCE_AMPLITUDE) {
    return {status: 'none', reason: 'silence'};
  }
  const onsets = yield* scaleProgress(computeOnsets(samples), 0.03, 0.6);
  const chroma = yield* scaleProgress(computeChroma(samples), 0.6, 0.8);
  const correlogram = yield* scaleProgress(
    computeCorrelogram(onsets.total),
    0.8,
    0.85,
  );
  const segments = yield* scaleProgress(
    findSegments(correlogram, onsets.total.length),
    0.85,
    0.88,
  );
  const pulses = yield* scaleProgress(
    mapTasks(segments, segment => trackPulse(onsets.total, segment)),
    0.88,
    0.93,
  );
  const aligned = yield* scaleProgress(
    mapTasks(
      pulses.flat().filter(pulse => pulse.length >= MIN_RUN_BEATS),
      pulse => alignToBeat(onsets, chroma, pulse),
    ),
    0.93,
    0.96,
  );
  const refined = yield* scaleProgress(
    mapTasks(aligned, run => refineBoundaries({onsets, amplitudes}, run)),
    0.96,
    0.97,
  );
  let runs: BeatRun[] = [];
  yield* scaleProgress(
    forEachIndex(refined.length, 1, index => {
      runs = appendRun(runs, refined[index]);
    }),
    0.97,
    0.97,
  );
  const meters = yield* scaleProgress(
    mapTasks(runs, run => findMeter(onsets, chroma, run)),
    0.97,
    0.99,
  );
  const spans = yield* scaleProgress(
    mapTasks(runs, (run, index) => fitSteadySpans(run, meters[index])),
    0.99,
    1,
  );
  return runs.length > 0
    ? {status: 'found', sections: buildSections(spans.flat(), durationMs)}
    : {status: 'none', reason: 'noBeat'};
}
