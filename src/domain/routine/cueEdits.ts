import {offsetByCounts} from './countSpans';
import {
  acceptEdit,
  refuseEdit,
  upsertById,
  type EditResult,
} from './editResult';
import type {Cue, Routine} from './types';
import {validateCue} from './validateTimeline';

/** Adds `cue`, or replaces the cue that has its id. */
export function putCue(routine: Routine, cue: Cue): EditResult {
  const violation = validateCue(cue, routine.musicDurationMs);
  return violation
    ? refuseEdit(violation)
    : acceptEdit({...routine, cues: upsertById(routine.cues, cue)});
}

export function removeCue(routine: Routine, cueId: string): EditResult {
  return acceptEdit({
    ...routine,
    cues: routine.cues.filter(cue => cue.id !== cueId),
  });
}

export function shiftCue(
  routine: Routine,
  cue: Cue,
  countOffset: number,
): EditResult {
  const atMs = offsetByCounts(routine.sections, cue.atMs, countOffset);
  return atMs === cue.atMs
    ? refuseEdit('cueOutOfRange')
    : putCue(routine, {...cue, atMs});
}
