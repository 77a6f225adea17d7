export * from './detection';
export type {DetectionStatus, WaveformPeaks} from './types';
export {requestWaveform} from './waveforms';
