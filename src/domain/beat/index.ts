export {
  ANALYSIS_SAMPLE_RATE,
  MAX_ANALYSIS_DURATION_MS,
  PEAKS_PER_SECOND,
} from './constants';
export {detectBeats} from './detectBeats';
export type {BeatDetection, NoBeatReason} from './types';
export {computeWaveformPeaks} from './waveformPeaks';
