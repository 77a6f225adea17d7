import sortBy from 'lodash/sortBy';
import type {TimeRange} from '../clock/types';
import type {CountSection} from '../count/types';
import {
  MAX_CUE_TEXT_LENGTH,
  MAX_TRACK_COUNT,
  type Cue,
  type Routine,
  type TimelineClip,
} from './types';

export type CueViolation =
  'cueOutOfRange' | 'cueTooShort' | 'cueTextEmpty' | 'cueTextTooLong';

/** Each reason has a message under `timeline.violation`. */
export type TimelineViolation =
  | 'clipsOverlap'
  | 'clipTooShort'
  | 'clipOutOfRange'
  | 'trackOutOfRange'
  | 'firstSectionNotAtZero'
  | 'sectionsUnsorted'
  | CueViolation;

export type Timeline = Pick<
  Routine,
  'musicDurationMs' | 'sections' | 'clips' | 'cues'
> &
  Partial<Pick<Routine, 'trackNames'>>;

export function doSpansOverlap(first: TimeRange, second: TimeRange): boolean {
  'worklet';
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

function validateSections(
  sections: readonly CountSection[],
): TimelineViolation | null {
  if (sections[0]?.startMs !== 0) {
    return 'firstSectionNotAtZero';
  }
  const isSorted = sections
    .slice(1)
    .every((section, index) => section.startMs > sections[index].startMs);
  return isSorted ? null : 'sectionsUnsorted';
}

export function validateClip(
  clip: TimelineClip,
  otherClips: readonly TimelineClip[],
  {musicDurationMs, trackNames}: Timeline,
): TimelineViolation | null {
  const trackCount = Math.min(trackNames?.length ?? Infinity, MAX_TRACK_COUNT);
  if (clip.track < 0 || clip.track >= trackCount) {
    return 'trackOutOfRange';
  }
  if (clip.startMs < 0 || clip.endMs > musicDurationMs) {
    return 'clipOutOfRange';
  }
  if (clip.endMs <= clip.startMs) {
    return 'clipTooShort';
  }
  const hasOverlap = otherClips.some(
    other => other.track === clip.track && doSpansOverlap(other, clip),
  );
  return hasOverlap ? 'clipsOverlap' : null;
}

export function validateCue(
  cue: Omit<Cue, 'id'>,
  durationMs: number,
): CueViolation | null {
  if (cue.atMs < 0 || cue.atMs >= durationMs) {
    return 'cueOutOfRange';
  }
  if (cue.durationMs <= 0) {
    return 'cueTooShort';
  }
  if (cue.preset === 'custom' && cue.text.trim() === '') {
    return 'cueTextEmpty';
  }
  return Array.from(cue.text).length > MAX_CUE_TEXT_LENGTH
    ? 'cueTextTooLong'
    : null;
}

/** The first rule that the timeline breaks, or null when it is valid. */
export function validateTimeline(timeline: Timeline): TimelineViolation | null {
  const {musicDurationMs, sections, clips, cues} = timeline;
  // In this order, any overlap includes a pair of adjacent clips.
  const sortedClips = sortBy(clips, ['track', 'startMs']);
  const violations = [
    validateSections(sections),
    ...sortedClips.map((clip, index) =>
      validateClip(clip, sortedClips.slice(index + 1, index + 2), timeline),
    ),
    ...cues.map(cue => validateCue(cue, musicDurationMs)),
  ];
  return violations.find(violation => violation !== null) ?? null;
}
