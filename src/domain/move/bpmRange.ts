import {parseBpm} from '../count/parseBpm';
import {MAX_BPM, MIN_BPM} from '../count/types';

/** Both bounds are inclusive. */
export interface BpmRange {
  minBpm: number;
  maxBpm: number;
}

export const BPM_RANGE_PRESETS: readonly BpmRange[] = [
  {minBpm: MIN_BPM, maxBpm: 90},
  {minBpm: 90, maxBpm: 110},
  {minBpm: 110, maxBpm: 130},
  {minBpm: 130, maxBpm: 160},
  {minBpm: 160, maxBpm: MAX_BPM},
];

function parseBound(text: string, defaultBpm: number): number {
  const result = parseBpm(text);
  return result.ok ? result.bpm : defaultBpm;
}

/** An empty field leaves its end open. Bounds typed in reverse are swapped. */
export function parseBpmRange(
  minText: string,
  maxText: string,
): BpmRange | undefined {
  if (!minText.trim() && !maxText.trim()) {
    return undefined;
  }
  const bounds = [parseBound(minText, MIN_BPM), parseBound(maxText, MAX_BPM)];
  return {minBpm: Math.min(...bounds), maxBpm: Math.max(...bounds)};
}

export function isBpmInRange(
  bpm: number | undefined,
  range: BpmRange,
): boolean {
  return bpm !== undefined && bpm >= range.minBpm && bpm <= range.maxBpm;
}
