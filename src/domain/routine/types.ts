import type {TimeRange} from '../clock/types';
import type {CountSection, CountSource} from '../count/types';

export const MAX_TRACK_COUNT = 4;
export const MAX_TRACK_NAME_LENGTH = 30;
export const MAX_CUE_TEXT_LENGTH = 30;
export const DEFAULT_CUE_DURATION_MS = 1500;
export const DEFAULT_ROUTINE_DURATION_MS = 60_000;

export interface TimelineClip extends TimeRange {
  id: string;
  moveId: string;
  /** Zero-based, below `MAX_TRACK_COUNT`. */
  track: number;
}

export const CUE_PRESETS = ['beatDrop', 'turn', 'custom'] as const;
export type CuePreset = (typeof CUE_PRESETS)[number];

export interface Cue {
  id: string;
  atMs: number;
  preset: CuePreset;
  /** Displayed only when `preset` is `custom`. */
  text: string;
  durationMs: number;
}

export interface CountNote {
  id: string;
  atMs: number;
  /** `row` annotates the whole eight or rest that contains `atMs`. */
  scope: 'count' | 'row';
  /** May be empty when the note only anchors a Workbook chip. */
  text: string;
}

export interface Routine {
  id: string;
  name: string;
  musicPath?: string;
  musicName?: string;
  /** The length that the dancer set, when there is no music. */
  musicDurationMs: number;
  sections: CountSection[];
  countSource: CountSource;
  /** One entry per move track; an empty string is an unnamed track. */
  trackNames: string[];
  clips: TimelineClip[];
  cues: Cue[];
  countNotes: CountNote[];
  createdAt: string;
  updatedAt: string;
}
