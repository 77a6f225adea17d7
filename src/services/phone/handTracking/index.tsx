import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {useFrameOutput} from 'react-native-vision-camera';
import noop from 'lodash/noop';
import type {HandCameraProps, HandTrackingService} from '../../handTracking';
import {PhoneCameraPreview} from '../camera/PhoneCameraPreview';
import {createFrameProcessor} from './createFrameProcessor';
import {loadHandPipeline, type HandPipeline} from './handPipeline';

/** 4:3, like Android's preview stream, so that both have one field of view. */
const FRAME_RESOLUTION = {width: 1080, height: 1440};

function HandCamera({
  tracking,
  ...previewProps
}: HandCameraProps): ReactElement {
  const [pipeline, setPipeline] = useState<HandPipeline>();

  const needsPipeline = tracking !== null && !pipeline;
  const reportUnavailable = useEffectEvent(() => tracking?.onUnavailable());
  useEffect(() => {
    if (needsPipeline) {
      loadHandPipeline().then(setPipeline, () => reportUnavailable());
    }
  }, [needsPipeline]);

  const onFrame = useMemo(
    () =>
      pipeline && tracking
        ? createFrameProcessor(pipeline, tracking)
        : undefined,
    [pipeline, tracking],
  );
  const frameOutput = useFrameOutput({
    targetResolution: FRAME_RESOLUTION,
    pixelFormat: 'yuv',
    // The resizer mirrors along the buffer's x axis, which is correct only when upright.
    enablePhysicalBufferRotation: true,
    onFrame,
    // Frames are dropped during inference, and the default handler warns of each.
    onFrameDropped: noop,
  });

  return (
    <PhoneCameraPreview
      {...previewProps}
      position="front"
      // With "auto", Android mirrors the preview but not the frames.
      mirrorMode="on"
      orientationSource="interface"
      outputs={onFrame ? [frameOutput] : []}
      constraints={onFrame ? [{resolutionBias: frameOutput}] : []}
    />
  );
}

export const phoneHandTracking: HandTrackingService = {HandCamera};
