import findLastIndex from 'lodash/findLastIndex';
import {number} from 'yup';
import {HEART_RATE_BAND_WIDTH} from './healthReadings';

export const MAX_HEART_RATE_RANGE = {min: 100, max: 230} as const;

export const maxHeartRateSchema = number()
  .required()
  .integer()
  .min(MAX_HEART_RATE_RANGE.min)
  .max(MAX_HEART_RATE_RANGE.max);

/** Each zone starts at `minFraction` of the maximum heart rate. */
const ZONE_DEFINITIONS = [
  {id: 'warmUp', minFraction: 0},
  {id: 'light', minFraction: 0.6},
  {id: 'moderate', minFraction: 0.7},
  {id: 'hard', minFraction: 0.8},
  {id: 'peak', minFraction: 0.9},
] as const;

export interface HeartRateZone {
  id: (typeof ZONE_DEFINITIONS)[number]['id'];
  minBpm: number;
}

/** Bounds are rounded to the nearest band edge, so no band spans two zones. */
export function listHeartRateZones(maxHeartRate: number): HeartRateZone[] {
  return ZONE_DEFINITIONS.map(({id, minFraction}) => ({
    id,
    minBpm:
      Math.round((minFraction * maxHeartRate) / HEART_RATE_BAND_WIDTH) *
      HEART_RATE_BAND_WIDTH,
  }));
}

/** Returns the minutes in each of `zones`, by index. */
export function sumMinutesByZone(
  minutesByBand: Record<string, number>,
  zones: readonly HeartRateZone[],
): number[] {
  const minutesByZone = zones.map(() => 0);
  for (const [band, minutes] of Object.entries(minutesByBand)) {
    const zoneIndex = findLastIndex(zones, zone => zone.minBpm <= Number(band));
    minutesByZone[zoneIndex] += minutes;
  }
  return minutesByZone;
}
