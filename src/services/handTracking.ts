import type {ComponentType} from 'react';
import type {HandReading, Square} from '../domain/handsFree/types';
import type {CameraPreviewProps} from './camera';

export interface HandTrackingRequest {
  /** From 0 to 1 across the centre square of the upright, mirrored frame. */
  zone: Square;
  /** Called about every `READING_INTERVAL_MS`, with or without a hand. */
  onReading(reading: HandReading, frameAspectRatio: number): void;
  /** The device cannot run the model. */
  onUnavailable(): void;
}

export interface HandCameraProps extends Omit<CameraPreviewProps, 'position'> {
  /** Must be memoized. Null shows the preview alone and loads no model. */
  tracking: HandTrackingRequest | null;
}

export interface HandTrackingService {
  /** The front camera's preview, with on-device hand tracking. */
  HandCamera: ComponentType<HandCameraProps>;
}
