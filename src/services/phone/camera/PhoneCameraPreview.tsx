import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {
  Camera,
  useCameraDevice,
  type CameraViewProps,
} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../../camera';

/** `useCameraDevice` returns undefined both while loading and for no camera. */
const DEVICE_TIMEOUT_MS = 5000;

/** Lets other phone services attach an output, such as a recorder or frames. */
type OutputProps = Pick<
  CameraViewProps,
  | 'outputs'
  | 'constraints'
  | 'mirrorMode'
  | 'orientationSource'
  | 'torchMode'
  | 'allowBackgroundAudioPlayback'
  | 'enableNativeZoomGesture'
  | 'onInterruptionStarted'
>;

export function PhoneCameraPreview({
  position,
  onReady,
  onError,
  ...cameraProps
}: CameraPreviewProps & OutputProps): ReactElement | null {
  const device = useCameraDevice(position);
  const [isRunning, setIsRunning] = useState(false);
  const [configurationCount, setConfigurationCount] = useState(0);

  const reportMissingDevice = useEffectEvent(() =>
    onError?.(new Error(`No camera device at position "${position}"`)),
  );
  useEffect(() => {
    if (!device) {
      const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [device]);

  // A running session switches devices without calling `onStarted` again.
  const reportReady = useEffectEvent(() =>
    onReady?.({hasTorch: device?.hasTorch ?? false}),
  );
  useEffect(() => {
    if (isRunning && cameraProps.isActive) {
      reportReady();
    }
  }, [isRunning, cameraProps.isActive, configurationCount]);

  return device ? (
    <Camera
      {...cameraProps}
      device={device}
      resizeMode="cover"
      // Android's default surface cannot be layered or transformed.
      implementationMode="compatible"
      onConfigured={() => setConfigurationCount(count => count + 1)}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  ) : null;
}
