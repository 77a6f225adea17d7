import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {READING_INTERVAL_MS} from '../../../src/domain/handsFree/handModel';
import type {
  HandCameraProps,
  HandTrackingService,
} from '../../../src/services/handTracking';
import {useServices} from '../../../src/services/ServicesContext';
import {FIST, NO_HAND, OPEN_PALM} from '../../../test/support/handReadings';
import {getConditions} from '../../deviceConditions';
import {readVideoHand} from './readVideoHand';

const PANEL_READINGS = {none: NO_HAND, openPalm: OPEN_PALM, fist: FIST};
const CONTAINER_STYLE = {display: 'contents'};

function HandCamera({
  tracking,
  ...previewProps
}: HandCameraProps): ReactElement {
  const {CameraPreview} = useServices().camera;
  const containerRef = useRef<HTMLDivElement>(null);
  const isReadingRef = useRef(false);

  const readFrame = useEffectEvent(async () => {
    const video = containerRef.current?.querySelector('video');
    if (!tracking || !video?.videoWidth || isReadingRef.current) {
      return;
    }
    const {hand} = getConditions();
    const frameAspectRatio = video.videoWidth / video.videoHeight;
    isReadingRef.current = true;
    try {
      const reading =
        hand === 'camera'
          ? await readVideoHand(video, tracking.zone)
          : PANEL_READINGS[hand];
      tracking.onReading(reading, frameAspectRatio);
    } catch {
      tracking.onUnavailable();
    } finally {
      isReadingRef.current = false;
    }
  });

  const isTracking = previewProps.isActive && tracking !== null;
  useEffect(() => {
    if (isTracking) {
      const timer = setInterval(() => readFrame(), READING_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isTracking]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      <CameraPreview {...previewProps} position="front" />
    </div>
  );
}

export function createBrowserHandTracking(): HandTrackingService {
  return {HandCamera};
}
