export {useWaveformPeaks} from './useWaveformPeaks';
export {Waveform} from './Waveform';
