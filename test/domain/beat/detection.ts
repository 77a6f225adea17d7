import {runTask} from '../../../bench/beats/runTask';
import {detectBeats} from '../../../src/domain/beat/detectBeats';
import {concatenateSignals} from './signals';

export function runDetection(...signals) {
  return runTask(detectBeats(concatenateSignals(...signals)));
}

export function matchWithin(expected, tolerance) {
  return expect.closeTo(expected, -Math.log10(2 * tolerance));
}

export function matchTime(expectedMs) {
  return matchWithin(expectedMs, 20);
}

export function matchRest(startMs) {
  return {kind: 'rest', startMs: matchTime(startMs)};
}

export function matchCounted(startMs, bpm) {
  return {
    kind: 'counted',
    startMs: matchTime(startMs),
    bpm: matchWithin(bpm, 0.1),
  };
}
