import type {Page} from '@playwright/test';
import times from 'lodash/times';
import {createAudioInput, createVideoInput, type MediaInput} from './ffmpeg';
import type {Choreography} from './motion/choreography';
import type {Groove} from './music/grooves';
import {renderMusic} from './music/renderMusic';
import {drawDancer} from './picture/drawDancer';
import {drawStudio} from './picture/drawStudio';
import type {Palette} from './picture/palettes';
import {rasterizeFrames, type FrameSize} from './picture/rasterizeFrames';

const DEFAULT_FRAME_RATE = 30;

export interface Scene extends Choreography {
  durationMs: number;
  size: FrameSize;
  palette: Palette;
  groove: Groove;
  frameRate?: number;
  /** SVG elements drawn between the studio and the dancer. */
  drawBackdrop?: (timeMs: number) => string;
}

async function renderFrames(
  page: Page,
  scene: Scene,
  timesMs: number[],
): Promise<MediaInput> {
  const foregrounds = timesMs.map(
    timeMs =>
      (scene.drawBackdrop?.(timeMs) ?? '') +
      drawDancer(scene, scene.palette.outfit, timeMs),
  );
  const frames = await rasterizeFrames(
    page,
    scene.size,
    drawStudio(scene.palette),
    foregrounds,
  );
  return createVideoInput(frames, scene.frameRate ?? DEFAULT_FRAME_RATE);
}

export function renderStill(
  page: Page,
  scene: Scene,
  timeMs: number,
): Promise<MediaInput> {
  return renderFrames(page, scene, [timeMs]);
}

/** Whole frames only, so the video track never outlasts `durationMs`. */
export function renderVideoTrack(
  page: Page,
  scene: Scene,
): Promise<MediaInput> {
  const frameRate = scene.frameRate ?? DEFAULT_FRAME_RATE;
  const frameCount = Math.floor((scene.durationMs * frameRate) / 1000);
  return renderFrames(
    page,
    scene,
    times(frameCount, index => (index * 1000) / frameRate),
  );
}

function renderAudioTrack({
  firstBeatMs,
  bpm,
  groove,
  durationMs,
}: Scene): MediaInput {
  return createAudioInput(
    renderMusic([{startMs: firstBeatMs, bpm, groove}], durationMs),
  );
}

export async function renderTracks(
  page: Page,
  scene: Scene,
): Promise<[video: MediaInput, audio: MediaInput]> {
  return [await renderVideoTrack(page, scene), renderAudioTrack(scene)];
}
