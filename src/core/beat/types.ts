import type {NoBeatReason} from '../../domain/beat/types';
import type {CountSection} from '../../domain/count/types';

export type SoundProblem = 'noSoundTrack' | 'tooLong' | 'undecodable';
export type DetectionFailure = NoBeatReason | SoundProblem;

export type DetectionStatus =
  | {phase: 'queued'}
  /** `progress` runs from 0 to 1. */
  | {phase: 'running'; progress: number}
  | {phase: 'applied'; sections: CountSection[]}
  /** The owner has manual counts, so `sections` await confirmation. */
  | {phase: 'offered'; sections: CountSection[]}
  | {phase: 'failed'; reason: DetectionFailure};

export interface DetectionJob {
  mediaPath: string;
  controller: AbortController;
  status: DetectionStatus;
}

/** `PEAKS_PER_SECOND` values per second, from 0 to 255. */
export type WaveformPeaks = readonly number[];

export interface WaveformRequest {
  mediaPath: string;
  onLoad(peaks: WaveformPeaks): void;
}
