import fc from 'fast-check';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import {renderLoop, resampleLoop} from '../../../bench/beats/musicLoop';
import {POP} from '../../../dev/samples/generator/music/grooves';
import {ANALYSIS_SAMPLE_RATE} from '../../../src/domain/beat/constants';

// Jest's sandbox makes each lookup of a global slow.
const {exp, floor, round, sin, PI} = Math;

const getLoop = memoize(groove => renderLoop(groove, 120));

export function createSignal(durationSeconds, getSample) {
  return new Float32Array(round(durationSeconds * ANALYSIS_SAMPLE_RATE)).map(
    (_, index) => getSample(index / ANALYSIS_SAMPLE_RATE),
  );
}

export function concatenateSignals(...signals) {
  const result = new Float32Array(sumBy(signals, 'length'));
  let offset = 0;
  for (const signal of signals) {
    result.set(signal, offset);
    offset += signal.length;
  }
  return result;
}

export function createSilence(durationSeconds) {
  return createSignal(durationSeconds, () => 0);
}

export function createNoise(durationSeconds) {
  let state = 1;
  return createSignal(durationSeconds, () => {
    state = (state * 16_807) % 2_147_483_647;
    return state / 2 ** 31 - 0.5;
  });
}

/** Music whose position in beats is `getBeatPosition(seconds)`. */
export function createWarpedMusic(
  durationSeconds,
  getBeatPosition,
  groove = POP,
) {
  return resampleLoop(
    getLoop(groove),
    ANALYSIS_SAMPLE_RATE,
    durationSeconds,
    getBeatPosition,
  );
}

/** Steady music that starts `skippedBeats` after a count 1. */
export function createMusic({bpm, beatCount, skippedBeats = 0, groove = POP}) {
  return createWarpedMusic(
    (beatCount * 60) / bpm,
    seconds => skippedBeats + (seconds * bpm) / 60,
    groove,
  );
}

function sumSines(frequencies, seconds) {
  return (
    sumBy(frequencies, frequency => sin(2 * PI * frequency * seconds)) /
    frequencies.length
  );
}

export function createDrone(frequencies, durationSeconds) {
  return createSignal(durationSeconds, seconds =>
    sumSines(frequencies, seconds),
  );
}

/** A bass note and two chords per bar, alternating between two harmonies. */
export function createWaltz(bpm, durationSeconds) {
  return createSignal(durationSeconds, seconds => {
    const beatIndex = floor((seconds * bpm) / 60);
    const noteSeconds = seconds - (beatIndex * 60) / bpm;
    const root = floor(beatIndex / 3) % 2 === 0 ? 65.4 : 98;
    const harmonics = beatIndex % 3 === 0 ? [1, 2, 3] : [4, 5, 6, 8];
    return (
      exp(-9 * noteSeconds) *
      sumSines(
        harmonics.map(harmonic => harmonic * root),
        noteSeconds,
      )
    );
  });
}

const syllableArbitrary = fc.record({
  durationMs: fc.integer({min: 90, max: 320}),
  pauseMs: fc.oneof(
    {weight: 4, arbitrary: fc.integer({min: 0, max: 60})},
    {weight: 1, arbitrary: fc.integer({min: 150, max: 600})},
  ),
  pitchHz: fc.integer({min: 150, max: 240}),
});

function createSyllable({durationMs, pauseMs, pitchHz}) {
  const harmonics = [1, 2, 3, 4, 7, 11].map(harmonic => harmonic * pitchHz);
  const vowel = createSignal(durationMs / 1000, seconds => {
    const loudness = sin((PI * seconds * 1000) / durationMs);
    return loudness * sumSines(harmonics, seconds * (1 - seconds / 4));
  });
  return concatenateSignals(vowel, createSilence(pauseMs / 1000));
}

/** Voiced syllables with falling pitch and irregular lengths. */
export function createSpeech(durationSeconds, seed = 1) {
  const syllables = fc.sample(fc.noBias(syllableArbitrary), {
    seed,
    numRuns: 5 * durationSeconds,
  });
  return concatenateSignals(...syllables.map(createSyllable)).slice(
    0,
    durationSeconds * ANALYSIS_SAMPLE_RATE,
  );
}
