import noop from 'lodash/noop';
import {useEffect, useEffectEvent, useState} from 'react';
import type {CameraPreviewProps} from '../../../src/services/camera';

/** Chromium has `torch`, but TypeScript's DOM types do not. */
interface TorchConstraint extends MediaTrackConstraintSet {
  torch: boolean;
}

function hasTorch(stream: MediaStream): boolean {
  return 'torch' in stream.getVideoTracks()[0].getCapabilities();
}

export function setTorch(stream: MediaStream, isOn: boolean): void {
  const constraint: TorchConstraint = {torch: isOn};
  if (hasTorch(stream)) {
    stream
      .getVideoTracks()[0]
      .applyConstraints({advanced: [constraint]})
      .catch(noop);
  }
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function useCameraStream(
  {position, isActive, onReady, onError}: CameraPreviewProps,
  hasAudio: boolean,
): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  const reportError = useEffectEvent((error: Error) => onError?.(error));
  const acceptStream = useEffectEvent((openedStream: MediaStream) => {
    setStream(openedStream);
    onReady?.({hasTorch: hasTorch(openedStream)});
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isCurrent = true;
    const request = navigator.mediaDevices.getUserMedia({
      video: {facingMode: position === 'front' ? 'user' : 'environment'},
      // Voice processing removes music.
      audio: hasAudio && {echoCancellation: false, noiseSuppression: false},
    });
    request.then(
      openedStream => isCurrent && acceptStream(openedStream),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
      setStream(null);
      request.then(stopStream, noop);
    };
  }, [hasAudio, isActive, position]);

  return stream;
}
