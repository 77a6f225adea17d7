import type {CountSection} from '../count/types';
import type {CumulativeChroma} from './chroma';
import type {Onsets} from './onsets';

export type NoBeatReason = 'silence' | 'tooShort' | 'noBeat';

export type BeatDetection =
  | {status: 'found'; sections: CountSection[]}
  | {status: 'none'; reason: NoBeatReason};

export interface AudioFeatures {
  onsets: Onsets;
  chroma: CumulativeChroma;
  /** Peak amplitudes, `PEAKS_PER_SECOND` of them per second. */
  amplitudes: readonly number[];
}

export interface Beat {
  /** Fractional frame index. */
  frame: number;
  /** The local beat period, in frames. */
  period: number;
  /** Reliability of `frame`, above 0 and at most 1. */
  weight: number;
}

/** Consecutive beats of one piece of music, with no cut between them. */
export type BeatRun = Beat[];
