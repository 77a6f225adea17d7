import {useSyncExternalStore} from 'react';
import type {Playback} from '../Player';

/** Unlike `playback.isPlaying`, this is false during a count-in. */
export function useIsClockRunning({transport}: Playback): boolean {
  return useSyncExternalStore(
    transport.subscribe,
    () => transport.clock.state.phase !== 'paused',
  );
}
