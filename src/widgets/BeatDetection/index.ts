export {BeatDetectionStatus} from './BeatDetectionStatus';
export {useDetectionStatus} from './useDetectionStatus';
