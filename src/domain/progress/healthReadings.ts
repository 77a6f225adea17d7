import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {DAY_MS, MINUTE_MS} from '../timeUnits';
import {
  listCountedIntervals,
  type HealthReadings,
  type PracticeSession,
  type TimeInterval,
} from './practice';

export const HEART_RATE_BAND_WIDTH = 5;
/** Outside a workout, a watch measures about every five minutes. */
const MAX_SAMPLE_RADIUS_MS = 2.5 * MINUTE_MS;
/** A watch may deliver more samples for this long after a practice. */
const SYNC_WINDOW_MS = 3 * DAY_MS;
/** HealthKit reports denied access as no samples, so no empty result is final. */
const EMPTY_RETRY_INTERVAL_MS = 7 * DAY_MS;

export interface HeartRateSample {
  timeMs: number;
  bpm: number;
}

export interface EnergySample extends TimeInterval {
  kilocalories: number;
  /** The app or device that recorded the sample. */
  sourceId: string;
}

export interface HealthSamples {
  heartRate: HeartRateSample[];
  energy: EnergySample[];
}

interface WeightedSample {
  bpm: number;
  weightMs: number;
}

/** Weights each sample by the part of `interval` that is nearest to it. */
function weightSamples(
  sortedSamples: HeartRateSample[],
  {startMs, endMs}: TimeInterval,
): WeightedSample[] {
  const samples = sortedSamples.filter(
    ({timeMs}) => timeMs >= startMs && timeMs <= endMs,
  );
  return samples.map(({timeMs, bpm}, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    const beforeMs = previous
      ? (timeMs - previous.timeMs) / 2
      : timeMs - startMs;
    const afterMs = next ? (next.timeMs - timeMs) / 2 : endMs - timeMs;
    return {
      bpm,
      weightMs:
        Math.min(beforeMs, MAX_SAMPLE_RADIUS_MS) +
        Math.min(afterMs, MAX_SAMPLE_RADIUS_MS),
    };
  });
}

function summarizeHeartRate(
  samples: HeartRateSample[],
  intervals: TimeInterval[],
): HealthReadings {
  const sortedSamples = sortBy(
    samples.filter(({bpm}) => bpm > 0),
    'timeMs',
  );
  const weightedSamples = intervals.flatMap(interval =>
    weightSamples(sortedSamples, interval),
  );
  const totalMs = sumBy(weightedSamples, 'weightMs');
  if (totalMs === 0) {
    return {};
  }
  const samplesByBand = groupBy(
    weightedSamples,
    ({bpm}) =>
      Math.floor(Math.round(bpm) / HEART_RATE_BAND_WIDTH) *
      HEART_RATE_BAND_WIDTH,
  );
  return {
    avgHr: Math.round(
      sumBy(weightedSamples, ({bpm, weightMs}) => bpm * weightMs) / totalMs,
    ),
    minutesByHeartRateBand: mapValues(samplesByBand, bandSamples =>
      round(sumBy(bandSamples, 'weightMs') / MINUTE_MS, 3),
    ),
  };
}

/** The fraction of `sample` that lies inside `interval`. */
function getOverlapFraction(
  sample: TimeInterval,
  interval: TimeInterval,
): number {
  const sampleMs = sample.endMs - sample.startMs;
  const overlapMs =
    Math.min(sample.endMs, interval.endMs) -
    Math.max(sample.startMs, interval.startMs);
  if (overlapMs < 0) {
    return 0;
  }
  return sampleMs === 0 ? 1 : overlapMs / sampleMs;
}

function summarizeEnergy(
  samples: EnergySample[],
  intervals: TimeInterval[],
): HealthReadings {
  const sourceTotals = Object.values(groupBy(samples, 'sourceId')).map(
    sourceSamples =>
      sumBy(
        sourceSamples,
        sample =>
          sample.kilocalories *
          sumBy(intervals, interval => getOverlapFraction(sample, interval)),
      ),
  );
  // A phone and a watch record the same effort, so their totals must not be added.
  const calories = Math.round(Math.max(0, ...sourceTotals));
  return calories > 0 ? {calories} : {};
}

/** The readings of `practice` after a read. A value with no samples is kept. */
export function computeHealthReadings(
  practice: PracticeSession,
  samples: HealthSamples,
  nowMs: number,
): HealthReadings {
  const intervals = listCountedIntervals(practice);
  const isSettled = nowMs - Date.parse(practice.endedAt) >= SYNC_WINDOW_MS;
  return {
    ...practice.health,
    ...summarizeHeartRate(samples.heartRate, intervals),
    ...summarizeEnergy(samples.energy, intervals),
    ...(isSettled && {settledAt: new Date(nowMs).toISOString()}),
  };
}

export function isHealthReadDue(
  {health}: PracticeSession,
  nowMs: number,
): boolean {
  if (!health?.settledAt) {
    return true;
  }
  return (
    health.avgHr === undefined &&
    nowMs - Date.parse(health.settledAt) >= EMPTY_RETRY_INTERVAL_MS
  );
}

export type PracticeWithHeartRate = PracticeSession & {
  health: Required<Pick<HealthReadings, 'avgHr' | 'minutesByHeartRateBand'>>;
};

export function hasHeartRate(
  practice: PracticeSession,
): practice is PracticeWithHeartRate {
  return practice.health?.minutesByHeartRateBand !== undefined;
}
