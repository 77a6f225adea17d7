import mean from 'lodash/mean';
import {measurePauseDepth} from './chance';
import {extrapolateBeats} from './grid';
import {MAX_BREAK_BEATS} from './joinRuns';
import type {AudioFeatures, Beat, BeatRun} from './types';
import {sliceAmplitudes} from './waveformPeaks';
import {isInRecording, REFERENCE_BEATS} from './boundaries';

/** A longer opening with no beat is an intro, which is a rest. */
const MAX_OPENING_BEATS = 8;
/** Sound with shallower pauses is sustained: neither speech nor a decay. */
const MAX_PAUSE_DEPTH = 0.7;
/** Sound 12 dB below the music is the noise of the room. */
const MIN_LEVEL_RATIO = 0.25;

function sliceBeatAmplitudes(
  amplitudes: readonly number[],
  beats: readonly Beat[],
): number[] {
  const startFrame = Math.min(...beats.map(beat => beat.frame));
  const endFrame = Math.max(...beats.map(beat => beat.frame + beat.period / 2));
  return sliceAmplitudes(amplitudes, startFrame, endFrame - startFrame);
}

/** Extends `run`, which may be reversed, if music plays to the recording's end. */
function extendRun(
  {amplitudes, onsets}: AudioFeatures,
  run: BeatRun,
  maxBeatCount: number,
): BeatRun {
  const reference = run.slice(-REFERENCE_BEATS);
  const extension = extrapolateBeats(reference, maxBeatCount + 1).filter(beat =>
    isInRecording(onsets, beat),
  );
  if (extension.length === 0 || extension.length > maxBeatCount) {
    return run;
  }
  const extensionAmplitudes = sliceBeatAmplitudes(amplitudes, extension);
  const referenceLevel = mean(sliceBeatAmplitudes(amplitudes, reference));
  const isMusic =
    measurePauseDepth(extensionAmplitudes) < MAX_PAUSE_DEPTH &&
    mean(extensionAmplitudes) > MIN_LEVEL_RATIO * referenceLevel;
  return isMusic ? run.concat(extension) : run;
}

/** Counts through a break during which the recording starts or stops. */
export function extendToRecordingEnds(
  features: AudioFeatures,
  runs: readonly BeatRun[],
): BeatRun[] {
  return runs
    .map((run, index) =>
      index === 0
        ? extendRun(features, [...run].reverse(), MAX_OPENING_BEATS).reverse()
        : run,
    )
    .map((run, index) =>
      index === runs.length - 1
        ? extendRun(features, run, MAX_BREAK_BEATS)
        : run,
    );
}
