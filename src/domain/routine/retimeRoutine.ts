import {
  getBeatDurationMs,
  getBeatPosition,
  getStepTimeMs,
} from '../count/beatMath';
import {getSectionEndMs} from '../count/eights';
import type {AcceptedEdit, BeatChange} from '../count/sectionEdits';
import type {CountSection} from '../count/types';
import {MAX_MEDIA_DURATION_MS} from '../limits';
import type {Routine} from './types';
import {validateTimeline, type TimelineViolation} from './validateTimeline';

/** Divisible by the steps of every subdivision. */
const STEPS_PER_BEAT = 12;

export type RoutineTiming = Pick<
  Routine,
  'sections' | 'musicDurationMs' | 'clips' | 'cues' | 'countNotes'
>;

export type RetimeConflict =
  TimelineViolation | 'noteOutOfRange' | 'routineTooLong';

export type RetimeResult =
  {ok: true; timing: RoutineTiming} | {ok: false; conflict: RetimeConflict};

/** A time on a count maps exactly, so repeated corrections do not drift. */
function mapToSameBeat(
  original: CountSection,
  {section, firstBeatIndex}: BeatChange,
  timeMs: number,
): number {
  const position = getBeatPosition(original, timeMs, STEPS_PER_BEAT);
  const isOnStep =
    getStepTimeMs(original, Math.floor(position), STEPS_PER_BEAT) === timeMs;
  const step =
    (isOnStep ? Math.floor(position) : position) -
    firstBeatIndex * STEPS_PER_BEAT;
  const mappedMs = isOnStep
    ? getStepTimeMs(section, step, STEPS_PER_BEAT)
    : section.startMs +
      Math.round((step / STEPS_PER_BEAT) * getBeatDurationMs(section.bpm));
  // A nudge can move the first beat to just before the music starts.
  return Math.max(0, mappedMs);
}

/** With `isStretch`, everything after the section moves along with its end. */
function keepOnCounts(
  {
    sections: oldSections,
    musicDurationMs,
    clips,
    cues,
    countNotes,
  }: RoutineTiming,
  sections: CountSection[],
  change: BeatChange,
  isStretch: boolean,
): RoutineTiming {
  const {sectionIndex} = change;
  const original = oldSections[sectionIndex];
  const endMs = getSectionEndMs(oldSections, sectionIndex, musicDurationMs);
  const offsetMs = isStretch
    ? mapToSameBeat(original, change, endMs) - endMs
    : 0;

  function shiftIfLater(timeMs: number): number {
    return timeMs >= endMs ? timeMs + offsetMs : timeMs;
  }

  function mapTime(timeMs: number): number {
    return timeMs >= original.startMs && timeMs < endMs
      ? mapToSameBeat(original, change, timeMs)
      : shiftIfLater(timeMs);
  }

  return {
    sections: sections.map(section => ({
      ...section,
      startMs: shiftIfLater(section.startMs),
    })),
    musicDurationMs: musicDurationMs + offsetMs,
    clips: clips.map(clip => ({
      ...clip,
      startMs: mapTime(clip.startMs),
      endMs: mapTime(clip.endMs),
    })),
    cues: cues.map(cue => ({...cue, atMs: mapTime(cue.atMs)})),
    countNotes: countNotes.map(note => ({...note, atMs: mapTime(note.atMs)})),
  };
}

function findConflict(timing: RoutineTiming): RetimeConflict | null {
  if (timing.musicDurationMs > MAX_MEDIA_DURATION_MS) {
    return 'routineTooLong';
  }
  const hasLateNote = timing.countNotes.some(
    note => note.atMs >= timing.musicDurationMs,
  );
  return validateTimeline(timing) ?? (hasLateNote ? 'noteOutOfRange' : null);
}

/**
 * Applies a section edit. Clips, cues and count notes stay on their counts
 * after a correction, or any tempo change without music, and otherwise stay at
 * their times.
 */
export function retimeRoutine(
  routine: RoutineTiming & Pick<Routine, 'musicPath'>,
  {sections, beatChange}: AcceptedEdit,
): RetimeResult {
  const isStretch =
    !routine.musicPath &&
    beatChange !== undefined &&
    beatChange.section.bpm !== routine.sections[beatChange.sectionIndex].bpm;
  if (!isStretch && !beatChange?.isCorrection) {
    const {musicDurationMs, clips, cues, countNotes} = routine;
    return {
      ok: true,
      timing: {sections, musicDurationMs, clips, cues, countNotes},
    };
  }
  const timing = keepOnCounts(routine, sections, beatChange, isStretch);
  const conflict = findConflict(timing);
  return conflict ? {ok: false, conflict} : {ok: true, timing};
}
