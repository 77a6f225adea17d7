import {useEffect, useImperativeHandle, type ReactElement} from 'react';
import type {
  CameraPreviewProps,
  CameraService,
  RecordingCameraProps,
} from '../../../src/services/camera';
import type {BrowserFiles} from '../files';
import {startBrowserRecording} from './startBrowserRecording';
import {StreamView} from './StreamView';
import {setTorch, useCameraStream} from './useCameraStream';

function CameraPreview(props: CameraPreviewProps): ReactElement {
  return <StreamView {...props} stream={useCameraStream(props, false)} />;
}

export function createBrowserCamera(files: BrowserFiles): CameraService {
  function RecordingCamera({
    hasAudio,
    isTorchOn,
    ref,
    ...previewProps
  }: RecordingCameraProps): ReactElement {
    const stream = useCameraStream(previewProps, hasAudio);

    useEffect(() => {
      if (stream) {
        setTorch(stream, isTorchOn);
      }
    }, [isTorchOn, stream]);

    useImperativeHandle(
      ref,
      () => ({
        async startRecording(request) {
          if (!stream) {
            throw new Error('startRecording was called before onReady');
          }
          return startBrowserRecording(files, stream, request);
        },
      }),
      [stream],
    );

    return <StreamView {...previewProps} stream={stream} />;
  }

  return {CameraPreview, RecordingCamera};
}
