import {buildPractice} from './records';

/** The time `minutes` into the default practice, which lasts 10 minutes. */
export function getPracticeTimeMs(minutes: number) {
  return Date.parse(buildPractice().startedAt) + minutes * 60_000;
}

export function buildInterval(startMinutes: number, endMinutes: number) {
  return {
    startMs: getPracticeTimeMs(startMinutes),
    endMs: getPracticeTimeMs(endMinutes),
  };
}

export function buildHeartRateSample(minutes: number, bpm: number) {
  return {timeMs: getPracticeTimeMs(minutes), bpm};
}
