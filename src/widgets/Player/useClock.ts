import {useCallback, useEffect, useMemo} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type {ClockState} from '../../domain/clock/clockModel';
import {
  FRAME_LEAD_MS,
  getFramePositionMs,
} from '../../domain/clock/framePosition';
import type {Transport} from '../../domain/clock/Transport';
import type {ActiveCountIn} from '../../domain/clock/types';
import {getCountInCount} from '../../domain/practice/countIn';

export interface Clock {
  /** What the dancer hears now, updated on the UI thread. Fractional. */
  positionMs: SharedValue<number>;
  /** The count being called during a count-in, or else null. */
  countInCount: SharedValue<number | null>;
  /** The heard position at the moment of the call, on the JavaScript thread. */
  getPositionMs(): number;
}

/** What the UI thread needs from the transport to draw a frame. */
interface FrameModel {
  state: ClockState;
  countIn: ActiveCountIn | null;
  nextLapStartMs: number | null;
}

function getFrameModel(transport: Transport): FrameModel {
  return {
    state: transport.clock.state,
    countIn: transport.countIn,
    nextLapStartMs: transport.getNextLapStartMs(),
  };
}

/** Evaluates the transport's clock model on every frame of the UI thread. */
export function useClock(transport: Transport, isPlaying: boolean): Clock {
  const model = useSharedValue(getFrameModel(transport));
  const positionMs = useSharedValue(transport.getPositionMs());
  const countInCount = useSharedValue<number | null>(null);

  const updateFrame = useCallback(() => {
    'worklet';
    const {state, countIn, nextLapStartMs} = model.get();
    // performance.now() has a different origin on each thread on iOS.
    const timeMs = Date.now();
    positionMs.set(
      getFramePositionMs(state, timeMs, positionMs.get(), nextLapStartMs),
    );
    countInCount.set(
      getCountInCount(countIn, timeMs + FRAME_LEAD_MS - state.speakerDelayMs),
    );
  }, [countInCount, model, positionMs]);
  const frameCallback = useFrameCallback(updateFrame, false);

  useEffect(
    () => frameCallback.setActive(isPlaying),
    [frameCallback, isPlaying],
  );

  useEffect(
    () =>
      transport.subscribe(() => {
        model.set(getFrameModel(transport));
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
