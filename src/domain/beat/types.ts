import type {CountSection} from '../count/types';

export type NoBeatReason = 'silence' | 'tooShort' | 'noBeat';

export type BeatDetection =
  | {status: 'found'; sections: CountSection[]}
  | {status: 'none'; reason: NoBeatReason};

export interface Beat {
  /** Fractional frame index. */
  frame: number;
  /** Reliability of `frame`, above 0 and at most 1. */
  weight: number;
}

/** Consecutive beats of one piece of music, with no cut between them. */
export type BeatRun = Beat[];
