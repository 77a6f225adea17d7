import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useVideoOutput, type TorchMode} from 'react-native-vision-camera';
import type {RecordingCameraProps} from '../../camera';
import {PhoneCameraPreview} from './PhoneCameraPreview';
import {startPhoneRecording, type PhoneRecording} from './startPhoneRecording';

/** Below this API level, Android mirrors a front preview whatever `mirrorMode` is. */
const PREVIEW_MIRROR_MODE_API_LEVEL = 33;

function isPreviewMirroredBySystem(): boolean {
  return (
    Platform.OS === 'android' &&
    Platform.Version < PREVIEW_MIRROR_MODE_API_LEVEL
  );
}

/** Undefined until the torch is used: without one, Android rejects even "off". */
function useTorchMode({
  isActive,
  isTorchOn,
  position,
}: RecordingCameraProps): TorchMode | undefined {
  const [litPosition, setLitPosition] = useState<string>();
  if (isTorchOn && litPosition !== position) {
    setLitPosition(position);
  }
  if (!isActive || litPosition !== position) {
    return undefined;
  }
  return isTorchOn ? 'on' : 'off';
}

export function PhoneRecordingCamera(
  props: RecordingCameraProps,
): ReactElement {
  const {hasAudio, isActive, position, style, onReady, onError, ref} = props;
  const videoOutput = useVideoOutput({enableAudio: hasAudio, fileType: 'mp4'});
  const torchMode = useTorchMode(props);
  const recordingRef = useRef<PhoneRecording>(null);

  useImperativeHandle(
    ref,
    () => ({
      async startRecording(request) {
        recordingRef.current = await startPhoneRecording(videoOutput, request);
        return recordingRef.current;
      },
    }),
    [videoOutput],
  );

  // `mirrorMode` covers the file and the preview, so the preview is flipped back.
  const isFlipped = position === 'front' && !isPreviewMirroredBySystem();
  return (
    <View style={[style, isFlipped && styles.flipped]}>
      <PhoneCameraPreview
        position={position}
        isActive={isActive}
        outputs={[videoOutput]}
        mirrorMode="off"
        // Follows gravity, so a landscape take is upright under rotation lock.
        orientationSource="device"
        torchMode={torchMode}
        allowBackgroundAudioPlayback
        enableNativeZoomGesture
        onInterruptionStarted={() => recordingRef.current?.interruptRecording()}
        onReady={onReady}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({flipped: {transform: [{scaleX: -1}]}});
