export {
  getMoveRange,
  getMoveSource,
  getRoutineSource,
} from '../../domain/clock/sources';
export type {
  PlaybackError,
  PlaybackSource,
  TimeRange,
} from '../../domain/clock/types';
export {MediaPlayer} from './MediaPlayer';
export {PlayButton} from './PlayButton';
export {Scrubber} from './Scrubber';
export type {Clock} from './useClock';
export {useClockValue} from './useClockValue';
export {usePlayback, type Playback} from './usePlayback';
