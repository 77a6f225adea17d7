import {putClip} from './clipEdits';
import {acceptEdit, refuseEdit, type EditResult} from './editResult';
import {MAX_TRACK_COUNT, type Routine, type TimelineClip} from './types';

export function addTrack(routine: Routine): EditResult {
  return routine.trackNames.length >= MAX_TRACK_COUNT
    ? refuseEdit('trackOutOfRange')
    : acceptEdit({...routine, trackNames: [...routine.trackNames, '']});
}

/** Creates `track` when it is the one after the last. */
export function moveClipToTrack(
  routine: Routine,
  clip: TimelineClip,
  track: number,
): EditResult {
  const result =
    track === routine.trackNames.length
      ? addTrack(routine)
      : acceptEdit(routine);
  return result.ok ? putClip(result.routine, {...clip, track}) : result;
}

export function renameTrack(
  routine: Routine,
  track: number,
  name: string,
): EditResult {
  return acceptEdit({
    ...routine,
    trackNames: routine.trackNames.map((currentName, index) =>
      index === track ? name : currentName,
    ),
  });
}

/** Removes the track with its clips, and renumbers the tracks after it. */
export function removeTrack(routine: Routine, track: number): EditResult {
  if (routine.trackNames.length === 1) {
    return refuseEdit('lastTrack');
  }
  return acceptEdit({
    ...routine,
    trackNames: routine.trackNames.filter((_name, index) => index !== track),
    clips: routine.clips
      .filter(clip => clip.track !== track)
      .map(clip =>
        clip.track > track ? {...clip, track: clip.track - 1} : clip,
      ),
  });
}
