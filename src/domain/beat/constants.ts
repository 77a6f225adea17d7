import {MINUTE_MS} from '../timeUnits';

/** Sample rate, in Hz, of the mono audio that the analysis takes. */
export const ANALYSIS_SAMPLE_RATE = 11_025;
export const MAX_ANALYSIS_DURATION_MS = 15 * MINUTE_MS;
export const PEAKS_PER_SECOND = 100;
export const BEATS_PER_BAR = 4;

/** Samples per onset frame. Positions within the analysis are in frames. */
export const HOP_SIZE = 128;
export const FRAMES_PER_SECOND = ANALYSIS_SAMPLE_RATE / HOP_SIZE;
export const FRAMES_PER_MINUTE = 60 * FRAMES_PER_SECOND;
export const FRAME_MS = 1000 / FRAMES_PER_SECOND;
