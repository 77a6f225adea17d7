import type {VideoTrimmerService} from '../videoTrimmer';

export const phoneVideoTrimmer: VideoTrimmerService = {};
