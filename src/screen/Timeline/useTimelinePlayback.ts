import {useEffect} from 'react';
import {findFirstOneMs} from '../../domain/count/eights';
import type {Routine} from '../../domain/routine/types';
import {
  getRoutineSource,
  usePlayback,
  type Playback,
} from '../../widgets/Player';

/** Starts on the first 1, so that the first move does not land in the intro. */
export function useTimelinePlayback(routine: Routine): Playback {
  const firstOneMs = findFirstOneMs(routine.sections, routine.musicDurationMs);
  const playback = usePlayback({
    source: getRoutineSource(routine),
    range: {startMs: 0, endMs: routine.musicDurationMs},
    initialPositionMs: firstOneMs,
  });

  // A new routine gets its counts from beat detection after it has opened.
  const {clock, seekTo} = playback;
  useEffect(() => {
    if (clock.getPositionMs() === 0) {
      seekTo(firstOneMs);
    }
  }, [clock, firstOneMs, seekTo]);

  return playback;
}
