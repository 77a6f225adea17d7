export const SUBDIVISIONS = ['none', 'eighth', 'triplet', 'sixteenth'] as const;
export type Subdivision = (typeof SUBDIVISIONS)[number];

export const MIN_BPM = 20;
export const MAX_BPM = 300;
export const DEFAULT_BPM = 120;
export const MIN_BEATS_PER_COUNT = 2;
export const MAX_BEATS_PER_COUNT = 16;
export const DEFAULT_BEATS_PER_COUNT = 8;

/** Lists of sections are sorted by `startMs`, and the first starts at 0. */
export interface CountSection {
  startMs: number;
  kind: 'counted' | 'rest';
  /** At most two decimals. */
  bpm: number;
  beatsPerCount: number;
  subdivision: Subdivision;
  /** The count at `startMs`. Defaults to 1. */
  firstCount?: number;
  name?: string;
  silentCounts?: number[];
}

/** Beat detection never overwrites `manual` sections without confirmation. */
export type CountSource = 'default' | 'detected' | 'manual';

export interface Count {
  /** One-based through the piece; null in a lead-in. */
  eight: number | null;
  count: number;
  /** Zero-based subdivision index within the beat. */
  subdivisionIndex: number;
  label: string;
  leadIn: boolean;
  /** In a lead-in, the index of the section being counted in. */
  sectionIndex: number;
}

/** One cycle of counts, which a section boundary may shorten. */
export interface Eight {
  number: number;
  sectionIndex: number;
  startMs: number;
  endMs: number;
  /** Index of the cycle's first beat within its section. */
  firstBeatIndex: number;
  firstCount: number;
  beatCount: number;
}
