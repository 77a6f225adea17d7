import {loadTensorflowModel, type TfliteModel} from 'react-native-fast-tflite';
import type {Frame} from 'react-native-vision-camera';
import {
  createResizer,
  isResizerAvailable,
  type Resizer,
} from 'react-native-vision-camera-resizer';
import {
  createModelInput,
  decodeModelOutputs,
  RESIZED_FRAME_SIZE,
} from '../../../domain/handsFree/handModel';
import type {HandReading, Square} from '../../../domain/handsFree/types';

export interface HandPipeline {
  resizer: Resizer;
  model: TfliteModel;
}

export async function loadHandPipeline(): Promise<HandPipeline> {
  if (!isResizerAvailable()) {
    throw new Error(
      'The frame resizer requires Metal, or Vulkan on API level 28',
    );
  }
  const [resizer, model] = await Promise.all([
    createResizer({
      width: RESIZED_FRAME_SIZE,
      height: RESIZED_FRAME_SIZE,
      scaleMode: 'cover',
      channelOrder: 'rgb',
      dataType: 'uint8',
      pixelLayout: 'interleaved',
    }),
    loadTensorflowModel(
      require('@mediapipe/hands/hand_landmark_lite.tflite'),
      [],
    ),
  ]);
  return {resizer, model};
}

export function readHand(
  {resizer, model}: HandPipeline,
  frame: Frame,
  crop: Square,
): HandReading {
  'worklet';
  const resizedFrame = resizer.resize(frame);
  try {
    const framePixels = new Uint8Array(resizedFrame.getPixelBuffer());
    return decodeModelOutputs(
      model.runSync([createModelInput(framePixels, crop)]),
    );
  } finally {
    resizedFrame.dispose();
  }
}
