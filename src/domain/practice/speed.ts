import clamp from 'lodash/clamp';
import round from 'lodash/round';

export const MIN_RATE = 0.25;
export const FULL_RATE = 1;
export const RATE_STEP = 0.05;

export interface TempoScaling {
  startRate: number;
  rateIncrement: number;
  lapsPerStep: number;
}

export const DEFAULT_TEMPO_SCALING: TempoScaling = {
  startRate: 0.5,
  rateIncrement: 0.1,
  lapsPerStep: 2,
};

export function normalizeRate(rate: number): number {
  return clamp(round(rate, 2), MIN_RATE, FULL_RATE);
}

/** The rate of the lap with the zero-based `lapIndex`. */
export function getLapRate(
  {startRate, rateIncrement, lapsPerStep}: TempoScaling,
  lapIndex: number,
): number {
  return normalizeRate(
    startRate + Math.floor(lapIndex / lapsPerStep) * rateIncrement,
  );
}

export function getScaledBpm(bpm: number, rate: number): number {
  return rate === FULL_RATE ? bpm : round(bpm * rate, 1);
}

/** "1.0", "0.5" or "0.75". */
export function formatRate(rate: number): string {
  return rate.toFixed(2).replace(/0$/, '');
}
