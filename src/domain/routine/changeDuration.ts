import type {Routine} from './types';

/** How many items each consequence of a shorter duration affects. */
export interface Overflow {
  removedClips: number;
  shortenedClips: number;
  removedCues: number;
  removedSections: number;
  movedNotes: number;
}

interface DurationChange {
  routine: Routine;
  overflow: Overflow;
}

/** Count notes past the end move to the last millisecond, so no text is lost. */
export function changeDuration(
  routine: Routine,
  durationMs: number,
): DurationChange {
  const clips = routine.clips.filter(clip => clip.startMs < durationMs);
  const cues = routine.cues.filter(cue => cue.atMs < durationMs);
  const sections = routine.sections.filter(
    section => section.startMs < durationMs,
  );
  return {
    routine: {
      ...routine,
      musicDurationMs: durationMs,
      clips: clips.map(clip =>
        clip.endMs > durationMs ? {...clip, endMs: durationMs} : clip,
      ),
      cues,
      sections,
      countNotes: routine.countNotes.map(note =>
        note.atMs >= durationMs ? {...note, atMs: durationMs - 1} : note,
      ),
    },
    overflow: {
      removedClips: routine.clips.length - clips.length,
      shortenedClips: clips.filter(clip => clip.endMs > durationMs).length,
      removedCues: routine.cues.length - cues.length,
      removedSections: routine.sections.length - sections.length,
      movedNotes: routine.countNotes.filter(note => note.atMs >= durationMs)
        .length,
    },
  };
}
