import {useEffect, useRef, type CSSProperties, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CameraPreviewProps} from '../../../src/services/camera';

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const VIDEO_STYLE: CSSProperties = {...CANVAS_STYLE, opacity: 0};

interface StreamViewProps extends Pick<
  CameraPreviewProps,
  'position' | 'style'
> {
  stream: MediaStream | null;
}

/**
 * Draws through a canvas. Chromium takes two visible videos for a call and
 * lowers the page to their frame rate, which would make the count late.
 */
export function StreamView({
  stream,
  position,
  style,
}: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const video = videoRef.current!;
    const canvas = canvasRef.current!;
    let callbackId = video.requestVideoFrameCallback(drawFrame);
    function drawFrame(): void {
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      callbackId = video.requestVideoFrameCallback(drawFrame);
    }
    video.srcObject = stream;
    return () => video.cancelVideoFrameCallback(callbackId);
  }, [stream]);

  return (
    <View style={[style, position === 'front' && styles.mirrored]}>
      <video
        ref={videoRef}
        data-testid="camera-preview"
        autoPlay
        muted
        playsInline
        style={VIDEO_STYLE}
      />
      <canvas ref={canvasRef} style={CANVAS_STYLE} />
    </View>
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
