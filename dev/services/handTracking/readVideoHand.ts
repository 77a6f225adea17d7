import type {Hands} from '@mediapipe/hands';
import once from 'lodash/once';
import {MODEL_INPUT_SIZE} from '../../../src/domain/handsFree/handModel';
import type {HandReading, Square} from '../../../src/domain/handsFree/types';
import {NO_HAND} from '../../../test/support/handReadings';

/** scripts/previewServer.ts copies the installed @mediapipe/hands here. */
const PACKAGE_URL = '/build/hands';

declare global {
  interface Window {
    Hands: typeof Hands;
  }
}

const loadHands = once(async (): Promise<Hands> => {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = `${PACKAGE_URL}/hands.js`;
    script.onload = resolve;
    script.onerror = reject;
    document.head.append(script);
  });
  const hands = new window.Hands({
    locateFile: fileName => `${PACKAGE_URL}/${fileName}`,
  });
  hands.setOptions({maxNumHands: 1, modelComplexity: 0});
  await hands.initialize();
  return hands;
});

function drawZone(video: HTMLVideoElement, zone: Square): HTMLCanvasElement {
  const {videoWidth, videoHeight} = video;
  const squareSize = Math.min(videoWidth, videoHeight);
  // `zone` is in mirrored coordinates, and the video's pixels are unmirrored.
  const left =
    (videoWidth + squareSize) / 2 - (zone.x + zone.size) * squareSize;
  const top = (videoHeight - squareSize) / 2 + zone.y * squareSize;
  const scale = MODEL_INPUT_SIZE / (zone.size * squareSize);
  const canvas = document.createElement('canvas');
  canvas.width = MODEL_INPUT_SIZE;
  canvas.height = MODEL_INPUT_SIZE;
  const context = canvas.getContext('2d');
  context?.scale(scale, scale);
  context?.drawImage(video, -left, -top);
  return canvas;
}

export async function readVideoHand(
  video: HTMLVideoElement,
  zone: Square,
): Promise<HandReading> {
  const hands = await loadHands();
  let reading = NO_HAND;
  hands.onResults(({multiHandLandmarks: [landmarks]}) => {
    reading = landmarks ? {presence: 1, landmarks} : NO_HAND;
  });
  await hands.send({image: drawZone(video, zone)});
  return reading;
}
