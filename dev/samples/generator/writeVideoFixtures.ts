import type {Page} from '@playwright/test';
import {readFileSync, statSync, truncateSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  BT709_FILTER,
  encodeMedia,
  H264_OPTIONS,
  type FfmpegOptions,
  type MediaInput,
} from './ffmpeg';
import {RIGHT_ARM_RAISE} from './motion/gestures';
import {GRAPEVINE, JAZZ_SQUARE} from './motion/jazzSteps';
import {TWO_STEP} from './motion/streetSteps';
import {HIP_HOP, HOUSE} from './music/grooves';
import {PALETTES} from './picture/palettes';
import {renderStill, renderTracks, renderVideoTrack, type Scene} from './scene';
import {RECAP_SCENE} from './writeSamples';

const VIDEO_OPTIONS = {
  ...H264_OPTIONS,
  crf: 35,
  g: 60,
  'b:a': '24k',
  ar: 22_050,
};
const HEVC_OPTIONS = {
  'c:v': 'libx265',
  'tag:v': 'hvc1',
  preset: 'fast',
  'x265-params': 'log-level=error:pools=none:frame-threads=1',
};
/** Keeps every third frame between 1 s and 3 s. */
const VARIABLE_FRAME_RATE_OPTIONS = {
  vf: `select='not(between(t,1,3)*mod(n,3))',${BT709_FILTER}`,
  fps_mode: 'vfr',
};
const LANDSCAPE_SIZE = {width: 320, height: 180};

const SHORT_SCENE: Scene = {
  bpm: 120,
  firstBeatMs: 0,
  durationMs: 4000,
  steps: [JAZZ_SQUARE],
  groove: HOUSE,
  palette: PALETTES.blue,
  size: {width: 180, height: 320},
};

const PLAIN_SCENES: Record<string, Scene> = {
  'clip-120bpm.mp4': {
    ...SHORT_SCENE,
    durationMs: 16_000,
    steps: [TWO_STEP],
    palette: PALETTES.amber,
  },
  'clip-100bpm.mov': {
    ...SHORT_SCENE,
    bpm: 100,
    firstBeatMs: 1350,
    durationMs: 15_750,
    steps: [GRAPEVINE],
    groove: HIP_HOP,
    palette: PALETTES.teal,
  },
  'recap.mp4': {...RECAP_SCENE, size: LANDSCAPE_SIZE},
};

const CAMERA_SCENE: Scene = {
  ...SHORT_SCENE,
  durationMs: 2000,
  steps: [RIGHT_ARM_RAISE],
  palette: {
    ...PALETTES.rose,
    outfit: {...PALETTES.rose.outfit, rightSleeve: '#00ff00'},
  },
  size: LANDSCAPE_SIZE,
};

/** Red encodes whole seconds and green encodes tenths, each as 15 + 25 × digit. */
function drawTimeColor(timeMs: number): string {
  const red = 15 + 25 * Math.floor(timeMs / 1000);
  const green = 15 + 25 * Math.floor((timeMs % 1000) / 100);
  return `<rect x="-3000" y="-3000" width="6000" height="6000" fill="rgb(${red},${green},128)"/>`;
}

/** Edits the first track header, as ffmpeg's option for this varies by version. */
function setClockwiseDisplayMatrix(filePath: string): void {
  const bytes = readFileSync(filePath);
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  const storedHeight = bytes.readInt32BE(matrixOffset + 40);
  const matrix = [0, 0x10000, 0, -0x10000, 0, 0, storedHeight, 0, 0x40000000];
  matrix.forEach((value, index) =>
    bytes.writeInt32BE(value, matrixOffset + index * 4),
  );
  writeFileSync(filePath, bytes);
}

function truncateToHalf(filePath: string): void {
  truncateSync(filePath, Math.floor(statSync(filePath).size / 2));
}

export async function writeVideoFixtures(
  page: Page,
  outputDirectory: string,
): Promise<void> {
  const getPath = (fileName: string): string =>
    path.join(outputDirectory, fileName);
  const writeVideo = (
    fileName: string,
    tracks: MediaInput[],
    overrides: FfmpegOptions = {},
  ): void =>
    encodeMedia(getPath(fileName), tracks, {...VIDEO_OPTIONS, ...overrides});

  for (const [fileName, scene] of Object.entries(PLAIN_SCENES)) {
    writeVideo(fileName, await renderTracks(page, scene));
  }

  const [video, audio] = await renderTracks(page, SHORT_SCENE);
  writeVideo('clip.m4v', [video, audio]);
  writeVideo('silent.mp4', [video]);
  writeVideo('hevc.mp4', [video, audio], HEVC_OPTIONS);
  writeVideo(
    'variable-frame-rate.mp4',
    [video, audio],
    VARIABLE_FRAME_RATE_OPTIONS,
  );

  writeVideo('rotated.mov', [video, audio], {
    vf: `transpose=cclock,${BT709_FILTER}`,
  });
  setClockwiseDisplayMatrix(getPath('rotated.mov'));

  writeVideo('truncated.mp4', [video, audio], {movflags: '-faststart'});
  truncateToHalf(getPath('truncated.mp4'));
  writeVideo('truncated-faststart.mp4', [video, audio]);
  truncateToHalf(getPath('truncated-faststart.mp4'));

  const highFrameRateScene = {...SHORT_SCENE, durationMs: 2000, frameRate: 240};
  writeVideo('240fps.mov', await renderTracks(page, highFrameRateScene), {
    g: 240,
  });

  const timeColorScene = {
    ...SHORT_SCENE,
    durationMs: 8000,
    drawBackdrop: drawTimeColor,
  };
  writeVideo('sparse-keyframes.mp4', await renderTracks(page, timeColorScene), {
    g: 150,
    crf: 31,
  });

  encodeMedia(
    getPath('camera.mjpeg'),
    [await renderVideoTrack(page, CAMERA_SCENE)],
    {'q:v': 11},
  );

  const photoScene = {...SHORT_SCENE, size: {width: 600, height: 800}};
  encodeMedia(getPath('photo.jpg'), [await renderStill(page, photoScene, 0)], {
    'q:v': 6,
  });
}
