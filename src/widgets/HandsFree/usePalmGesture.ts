import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {
  advancePalmGesture,
  ARMED_GESTURE,
  type PalmPhase,
} from '../../domain/handsFree/palmGesture';
import type {Square} from '../../domain/handsFree/types';
import {getGestureZone, type ViewSize} from '../../domain/handsFree/zone';
import type {HandTrackingRequest} from '../../services/handTracking';

/** Assumed until the first reading reports the real ratio. */
const DEFAULT_FRAME_ASPECT_RATIO = 3 / 4;

interface GestureHandlers {
  onToggle(): void;
  onUnavailable(): void;
}

export interface GestureState {
  phase: PalmPhase;
  /** In points within the camera view. Null until frames are being read. */
  zoneInView: Square | null;
  tracking: HandTrackingRequest | null;
  setViewSize(size: ViewSize): void;
}

export function usePalmGesture(
  isEnabled: boolean,
  handlers: GestureHandlers,
): GestureState {
  const [viewSize, setViewSize] = useState<ViewSize>({width: 0, height: 0});
  const [frameAspectRatio, setFrameAspectRatio] = useState<number>();
  const [phase, setPhase] = useState(ARMED_GESTURE.phase);
  const gestureRef = useRef(ARMED_GESTURE);
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  const zone = useMemo(
    () =>
      isEnabled && viewSize.width > 0 && viewSize.height > 0
        ? getGestureZone(
            viewSize,
            frameAspectRatio ?? DEFAULT_FRAME_ASPECT_RATIO,
          )
        : null,
    [frameAspectRatio, isEnabled, viewSize],
  );

  const tracking = useMemo<HandTrackingRequest | null>(
    () =>
      zone && {
        zone: zone.inFrame,
        onReading(reading, aspectRatio) {
          const previous = gestureRef.current;
          const next = advancePalmGesture(previous, reading, performance.now());
          gestureRef.current = next;
          setFrameAspectRatio(aspectRatio);
          setPhase(next.phase);
          if (next.phase === 'triggered' && previous.phase !== 'triggered') {
            handlersRef.current.onToggle();
          }
        },
        onUnavailable: () => handlersRef.current.onUnavailable(),
      },
    [zone],
  );

  return {
    phase,
    zoneInView: zone && frameAspectRatio ? zone.inView : null,
    tracking,
    setViewSize,
  };
}
