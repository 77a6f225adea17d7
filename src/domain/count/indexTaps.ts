import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {fitTapLine, getCenter, getResidualMs, type IndexedTap} from './tapLine';

const MIN_TAP_COUNT = 4;
/** A shorter interval is a bounce, since 300 BPM has 200 ms between beats. */
const MIN_INTERVAL_MS = 130;
/** A tap further than this from every beat is a stray. */
const MAX_RESIDUAL_BEATS = 0.3;
/** How many recent taps predict the next beat. */
const PREDICTION_TAP_COUNT = 4;
/** From this many taps, their mean interval replaces the initial estimate. */
const STEADY_TAP_COUNT = 6;
/** Strays shorten intervals and misses lengthen them, so the median alone can mislead. */
const INTERVAL_QUANTILES = [0.5, 0.35, 0.65, 0.2];
/** About three standard deviations, in median absolute residuals. */
const OUTLIER_FACTOR = 4.5;
const MIN_OUTLIER_MS = 40;

function getQuantile(values: readonly number[], quantile: number): number {
  return sortBy(values)[Math.floor((values.length - 1) * quantile)];
}

function removeBounces(timesMs: readonly number[]): number[] {
  const distinctTimesMs: number[] = [];
  let previousMs = -Infinity;
  for (const timeMs of timesMs) {
    if (timeMs - previousMs >= MIN_INTERVAL_MS) {
      distinctTimesMs.push(timeMs);
      previousMs = timeMs;
    }
  }
  return distinctTimesMs;
}

function assignBeats(
  timesMs: readonly number[],
  initialBeatMs: number,
): IndexedTap[] {
  const taps: IndexedTap[] = [{timeMs: timesMs[0], beatIndex: 0}];
  for (const timeMs of timesMs.slice(1)) {
    const lastTap = taps[taps.length - 1];
    const beatMs =
      taps.length < STEADY_TAP_COUNT
        ? initialBeatMs
        : (lastTap.timeMs - timesMs[0]) / lastTap.beatIndex;
    const center = getCenter(taps.slice(-PREDICTION_TAP_COUNT));
    const beat = center.beatIndex + (timeMs - center.timeMs) / beatMs;
    const beatIndex = Math.round(beat);
    if (
      beatIndex > lastTap.beatIndex &&
      Math.abs(beat - beatIndex) <= MAX_RESIDUAL_BEATS
    ) {
      taps.push({timeMs, beatIndex});
    }
  }
  return taps;
}

/** Each tap scores up to 1 by its closeness to a beat. A missed beat costs 0.5. */
function scoreAssignment(taps: readonly IndexedTap[]): number {
  const line = fitTapLine(taps);
  const maxResidualMs = MAX_RESIDUAL_BEATS * line.beatMs;
  const missedCount = taps[taps.length - 1].beatIndex + 1 - taps.length;
  return (
    sumBy(taps, tap => 1 - (getResidualMs(line, tap) / maxResidualMs) ** 2) -
    missedCount / 2
  );
}

function removeOutliers(taps: readonly IndexedTap[]): IndexedTap[] {
  const line = fitTapLine(taps);
  const residualsMs = taps.map(tap => Math.abs(getResidualMs(line, tap)));
  const limitMs = Math.max(
    MIN_OUTLIER_MS,
    OUTLIER_FACTOR * getQuantile(residualsMs, 0.5),
  );
  return taps.filter((_tap, index) => residualsMs[index] <= limitMs);
}

/**
 * Assigns ascending `timesMs` to beats, skipping missed beats and dropping
 * doubled and stray taps. Returns null when too few taps are steady.
 */
export function indexTaps(timesMs: readonly number[]): IndexedTap[] | null {
  const distinctTimesMs = removeBounces(timesMs);
  const intervalsMs = distinctTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - distinctTimesMs[index]);
  const assignments = INTERVAL_QUANTILES.map(quantile =>
    assignBeats(distinctTimesMs, getQuantile(intervalsMs, quantile)),
  ).filter(taps => taps.length >= MIN_TAP_COUNT);
  const bestAssignment = maxBy(assignments, scoreAssignment);
  const taps = bestAssignment ? removeOutliers(bestAssignment) : [];
  return taps.length >= MIN_TAP_COUNT ? taps : null;
}
