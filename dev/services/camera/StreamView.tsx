import {useEffect, useRef, type CSSProperties, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CameraPreviewProps} from '../../../src/services/camera';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

interface StreamViewProps extends Pick<
  CameraPreviewProps,
  'position' | 'style'
> {
  stream: MediaStream | null;
}

export function StreamView({
  stream,
  position,
  style,
}: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream;
    }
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
    </View>
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
