import {useMemo} from 'react';
import {
  Gesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import type {Viewport} from './useViewport';

const ACTIVATION_DISTANCE = 8;
const FLING_DECELERATION = 0.995;
/** In pixels per second. A slower release stops where the finger left it. */
const MIN_FLING_VELOCITY = 150;

export function useScrollGesture(
  viewport: Viewport,
  durationMs: number,
): PanGesture {
  const isFlingInterrupted = useSharedValue(false);
  return useMemo(() => {
    const {zoom, scrubMs, isScrubbing, didTouchScrub, beginScrub, endScrub} =
      viewport;
    return Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(() => {
        isFlingInterrupted.set(isScrubbing.get());
        didTouchScrub.set(isScrubbing.get());
        cancelAnimation(scrubMs);
      })
      .onStart(() => beginScrub())
      .onChange(event => {
        const deltaMs = (event.changeX / zoom.get()) * 1000;
        scrubMs.set(clamp(scrubMs.get() - deltaMs, 0, durationMs));
      })
      .onEnd(event => {
        if (Math.abs(event.velocityX) < MIN_FLING_VELOCITY) {
          endScrub();
          return;
        }
        scrubMs.set(
          withDecay(
            {
              velocity: (-event.velocityX / zoom.get()) * 1000,
              deceleration: FLING_DECELERATION,
              clamp: [0, durationMs],
            },
            isFinished => {
              if (isFinished) {
                endScrub();
              }
            },
          ),
        );
      })
      .onFinalize((_event, didScroll) => {
        if (!didScroll && isFlingInterrupted.get()) {
          endScrub();
        }
      });
  }, [durationMs, isFlingInterrupted, viewport]);
}

export function usePinchGesture({zoom, setZoom}: Viewport): PinchGesture {
  const initialZoom = useSharedValue(0);
  return useMemo(
    () =>
      Gesture.Pinch()
        .onStart(event => initialZoom.set(zoom.get() / event.scale))
        .onUpdate(event => setZoom(initialZoom.get() * event.scale)),
    [initialZoom, setZoom, zoom],
  );
}
