import {useCallback, useEffect, useMemo} from 'react';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Playback} from '../../../widgets/Player';

// Zoom is in pixels per second. The limits are powers of two from the default.
export const DEFAULT_ZOOM = 32;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 256;
const ZOOM_STEPS_PER_PIXEL = 8;
const SCRUB_SEEK_INTERVAL_MS = 100;

/** The playhead is fixed on screen, and the content scrolls under it. */
export interface Viewport {
  zoom: SharedValue<number>;
  /** The time under the playhead: `scrubMs` during a scrub, else the clock. */
  playheadMs: DerivedValue<number>;
  scrubMs: SharedValue<number>;
  isScrubbing: SharedValue<boolean>;
  /** The latest touch scrolled, dragged or stopped a fling. */
  didTouchScrub: SharedValue<boolean>;
  /** False for the press event that the release of such a touch causes. */
  claimPress(): boolean;
  /** Stops a fling, and returns the playhead to the clock. */
  cancelScrub(): void;
  /** These three are worklets. */
  setZoom(pixelsPerSecond: number): void;
  beginScrub(): void;
  endScrub(): void;
}

export function useViewport({
  clock,
  pause,
  seekTo,
  isPlaying,
}: Playback): Viewport {
  const {positionMs} = clock;
  const zoom = useSharedValue(DEFAULT_ZOOM);
  const scrubMs = useSharedValue(0);
  const isScrubbing = useSharedValue(false);
  const scrubCount = useSharedValue(0);
  const lastSeekTimestampMs = useSharedValue(0);
  const didTouchScrub = useSharedValue(false);
  const playheadMs = useDerivedValue(() =>
    isScrubbing.get() ? scrubMs.get() : positionMs.get(),
  );

  const setZoom = useCallback(
    (pixelsPerSecond: number) => {
      'worklet';
      // `TimeLayer` multiplies any rounding of its width, so keep it a short binary fraction.
      const stepCount = Math.round(pixelsPerSecond * ZOOM_STEPS_PER_PIXEL);
      zoom.set(clamp(stepCount / ZOOM_STEPS_PER_PIXEL, MIN_ZOOM, MAX_ZOOM));
    },
    [zoom],
  );

  const beginScrub = useCallback(() => {
    'worklet';
    scrubMs.set(playheadMs.get());
    scrubCount.set(scrubCount.get() + 1);
    isScrubbing.set(true);
    didTouchScrub.set(true);
    scheduleOnRN(pause);
  }, [didTouchScrub, isScrubbing, pause, playheadMs, scrubCount, scrubMs]);

  const commitScrub = useCallback(
    (targetMs: number, scrubNumber: number) => {
      // Another scrub may have begun while this call was queued.
      if (scrubNumber === scrubCount.get()) {
        seekTo(Math.round(targetMs));
        isScrubbing.set(false);
      }
    },
    [isScrubbing, scrubCount, seekTo],
  );

  const endScrub = useCallback(() => {
    'worklet';
    scheduleOnRN(commitScrub, scrubMs.get(), scrubCount.get());
  }, [commitScrub, scrubCount, scrubMs]);

  const claimPress = useCallback(() => {
    const isPress = !didTouchScrub.get();
    didTouchScrub.set(false);
    return isPress;
  }, [didTouchScrub]);

  useAnimatedReaction(
    () => scrubMs.get(),
    targetMs => {
      const elapsedMs = Date.now() - lastSeekTimestampMs.get();
      if (isScrubbing.get() && elapsedMs >= SCRUB_SEEK_INTERVAL_MS) {
        lastSeekTimestampMs.set(Date.now());
        scheduleOnRN(seekTo, Math.round(targetMs));
      }
    },
    [seekTo],
  );

  const cancelScrub = useCallback(() => {
    cancelAnimation(scrubMs);
    isScrubbing.set(false);
  }, [isScrubbing, scrubMs]);

  useEffect(() => {
    if (isPlaying) {
      cancelScrub();
    }
  }, [cancelScrub, isPlaying]);

  return useMemo(
    () => ({
      zoom,
      playheadMs,
      scrubMs,
      isScrubbing,
      didTouchScrub,
      claimPress,
      cancelScrub,
      setZoom,
      beginScrub,
      endScrub,
    }),
    [
      zoom,
      playheadMs,
      scrubMs,
      isScrubbing,
      didTouchScrub,
      claimPress,
      cancelScrub,
      setZoom,
      beginScrub,
      endScrub,
    ],
  );
}
