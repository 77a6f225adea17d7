import {DEFAULT_BEATS_PER_COUNT, DEFAULT_BPM, type CountSection} from './types';

export function createSection(
  overrides: Partial<CountSection> = {},
): CountSection {
  return {
    startMs: 0,
    kind: 'counted',
    bpm: DEFAULT_BPM,
    beatsPerCount: DEFAULT_BEATS_PER_COUNT,
    subdivision: 'none',
    ...overrides,
  };
}

/** A constant tempo with count 1 at `firstBeatMs`, preceded by a rest. */
export function createSteadySections(
  bpm: number,
  firstBeatMs: number,
): CountSection[] {
  const counted = createSection({bpm, startMs: firstBeatMs});
  return firstBeatMs > 0
    ? [createSection({bpm, kind: 'rest'}), counted]
    : [counted];
}
