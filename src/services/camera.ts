import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type CameraPosition = 'front' | 'back';

export interface CameraCapabilities {
  hasTorch: boolean;
}

export interface CameraPreviewProps {
  position: CameraPosition;
  /** False releases the camera. */
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called each time a camera becomes usable. */
  onReady?(capabilities: CameraCapabilities): void;
  onError?(error: Error): void;
}

export interface RecordingRequest {
  /** Relative to app storage. The file grows there during the recording. */
  path: string;
  maxDurationMs: number;
  maxSizeBytes: number;
}

export type RecordingEndReason =
  'stopped' | 'durationLimit' | 'sizeLimit' | 'interrupted';

export interface Recording {
  /** Does nothing once the recording has ended. */
  stopRecording(): void;
  /** Resolves once the file is closed, whatever ended it. Never rejects. */
  endReason: Promise<RecordingEndReason>;
}

export interface CameraRecorder {
  /** Records an upright, unmirrored MP4. Resolves once recording has begun. */
  startRecording(request: RecordingRequest): Promise<Recording>;
}

export interface RecordingCameraProps extends CameraPreviewProps {
  /** Requires the microphone permission. */
  hasAudio: boolean;
  isTorchOn: boolean;
  ref: Ref<CameraRecorder>;
}

/**
 * Both views require the camera permission, fill their bounds, can be layered,
 * and show the front camera as a mirror does.
 */
export interface CameraService {
  /** Uses no microphone and no encoder. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  RecordingCamera: ComponentType<RecordingCameraProps>;
}
