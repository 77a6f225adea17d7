import {useCallback, useEffect, useMemo} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {getHeardPositionMs} from '../../domain/clock/clockModel';
import type {Transport} from '../../domain/clock/Transport';
import {getCountInCount} from '../../domain/practice/countIn';

/** Half a frame at 60 Hz, so that a count appears on the frame nearest to it. */
const FRAME_LEAD_MS = 8;

export interface Clock {
  /** What the dancer hears now, updated on the UI thread. Fractional. */
  positionMs: SharedValue<number>;
  /** The count being called during a count-in, or else null. */
  countInCount: SharedValue<number | null>;
  /** The heard position at the moment of the call, on the JavaScript thread. */
  getPositionMs(): number;
}

/** Evaluates the transport's clock model on every frame of the UI thread. */
export function useClock(transport: Transport, isPlaying: boolean): Clock {
  const model = useSharedValue({
    state: transport.clock.state,
    countIn: transport.countIn,
  });
  const positionMs = useSharedValue(transport.getPositionMs());
  const countInCount = useSharedValue<number | null>(null);

  const updateFrame = useCallback(() => {
    'worklet';
    const {state, countIn} = model.get();
    // performance.now() has a different origin on each thread on iOS.
    const timeMs = Date.now() + FRAME_LEAD_MS;
    positionMs.set(getHeardPositionMs(state, timeMs));
    countInCount.set(getCountInCount(countIn, timeMs - state.speakerDelayMs));
  }, [countInCount, model, positionMs]);
  const frameCallback = useFrameCallback(updateFrame, false);

  useEffect(
    () => frameCallback.setActive(isPlaying),
    [frameCallback, isPlaying],
  );

  useEffect(
    () =>
      transport.subscribe(() => {
        model.set({state: transport.clock.state, countIn: transport.countIn});
        if (!transport.state.isPlaying) {
          positionMs.set(transport.getPositionMs());
          countInCount.set(null);
        }
      }),
    [countInCount, model, positionMs, transport],
  );

  return useMemo(
    () => ({positionMs, countInCount, getPositionMs: transport.getPositionMs}),
    [countInCount, positionMs, transport],
  );
}
