import sortBy from 'lodash/sortBy';
import type {TimeRange} from '../clock/types';
import {getBeatDurationMs} from '../count/beatMath';
import {snapToCount} from '../count/snapToCount';
import type {Move} from '../move/types';
import {
  getSectionAt,
  measureCounts,
  moveSpan,
  offsetByCounts,
} from './countSpans';
import {
  acceptEdit,
  refuseEdit,
  upsertById,
  type EditResult,
} from './editResult';
import {getMovePhrase, getPhraseRate} from './fitClip';
import type {Routine, TimelineClip} from './types';
import {validateClip} from './validateTimeline';

/** A gap under one count, less rounding error, is too short for a new clip. */
const MIN_GAP_COUNTS = 0.95;

type ClipPlacement = Omit<TimelineClip, 'endMs'>;

/** Adds `clip`, or replaces the clip that has its id. */
export function putClip(routine: Routine, clip: TimelineClip): EditResult {
  const otherClips = routine.clips.filter(other => other.id !== clip.id);
  const violation = validateClip(clip, otherClips, routine);
  return violation
    ? refuseEdit(violation)
    : acceptEdit({...routine, clips: upsertById(routine.clips, clip)});
}

export function removeClip(routine: Routine, clipId: string): EditResult {
  return acceptEdit({
    ...routine,
    clips: routine.clips.filter(clip => clip.id !== clipId),
  });
}

export function listTrackClips(
  clips: readonly TimelineClip[],
  track: number,
): TimelineClip[] {
  return sortBy(
    clips.filter(clip => clip.track === track),
    'startMs',
  );
}

function findGap(
  routine: Routine,
  {track, startMs}: ClipPlacement,
): TimeRange | undefined {
  const laterClips = listTrackClips(routine.clips, track).filter(
    clip => clip.endMs > startMs,
  );
  return [startMs, ...laterClips.map(clip => clip.endMs)]
    .map((gapStartMs, index) => ({
      startMs: gapStartMs,
      endMs: laterClips[index]?.startMs ?? routine.musicDurationMs,
    }))
    .find(gap => measureCounts(routine.sections, gap) >= MIN_GAP_COUNTS);
}

/** Uses the first gap at or after `placement.startMs`, shortening the clip to fit. */
function insertClip(
  routine: Routine,
  placement: ClipPlacement,
  getCountLength: (startMs: number) => number,
): EditResult {
  const gap = findGap(routine, placement);
  if (!gap) {
    return refuseEdit('trackFull');
  }
  const countLength = Math.max(1, getCountLength(gap.startMs));
  const endMs = offsetByCounts(routine.sections, gap.startMs, countLength);
  return putClip(routine, {
    ...placement,
    startMs: gap.startMs,
    endMs: Math.min(endMs, gap.endMs),
  });
}

/** Adds one lap of `move`, or one cycle when its duration is unknown. */
export function addMoveClip(
  routine: Routine,
  move: Move,
  {id, track, startMs}: Omit<ClipPlacement, 'moveId'>,
): EditResult {
  const phrase = getMovePhrase(move);
  const lengthMs = Math.min(phrase.lengthMs, phrase.lapLengthMs);
  return insertClip(
    routine,
    {
      id,
      moveId: move.id,
      track,
      startMs: snapToCount(routine.sections, startMs),
    },
    clipStartMs => {
      const section = getSectionAt(routine.sections, clipStartMs);
      return Number.isFinite(lengthMs)
        ? lengthMs /
            getPhraseRate(phrase, section) /
            getBeatDurationMs(section.bpm)
        : section.beatsPerCount;
    },
  );
}

export function duplicateClip(
  routine: Routine,
  clip: TimelineClip,
  id: string,
): EditResult {
  return insertClip(routine, {...clip, id, startMs: clip.endMs}, () =>
    measureCounts(routine.sections, clip),
  );
}

export function shiftClip(
  routine: Routine,
  clip: TimelineClip,
  countOffset: number,
): EditResult {
  const startMs = offsetByCounts(routine.sections, clip.startMs, countOffset);
  return startMs === clip.startMs
    ? refuseEdit('clipOutOfRange')
    : putClip(routine, {...clip, ...moveSpan(routine.sections, clip, startMs)});
}

export function resizeClip(
  routine: Routine,
  clip: TimelineClip,
  countOffset: number,
): EditResult {
  const endMs = offsetByCounts(routine.sections, clip.endMs, countOffset);
  return putClip(routine, {...clip, endMs});
}
