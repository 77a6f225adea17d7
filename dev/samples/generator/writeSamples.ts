import type {Page} from '@playwright/test';
import kebabCase from 'lodash/kebabCase';
import path from 'node:path';
import {
  CLIP_BPM,
  getClipDurationMs,
  RECAP_TIMING,
  SONG_DURATION_MS,
  type ClipName,
} from '../timing';
import {createAudioInput, encodeMedia, H264_OPTIONS} from './ffmpeg';
import {GRAPEVINE, JAZZ_SQUARE} from './motion/jazzSteps';
import {CHARLESTON, KICK_BALL_CHANGE} from './motion/kickSteps';
import {SALSA_BASIC} from './motion/salsaSteps';
import type {Step} from './motion/step';
import {
  BODY_ROLL,
  HOUSE_JACK,
  RUNNING_MAN,
  TWO_STEP,
} from './motion/streetSteps';
import {
  FUNK,
  HIP_HOP,
  HOUSE,
  SALSA,
  SHOW_TUNE,
  SLOW_JAM,
  type Groove,
} from './music/grooves';
import {renderMusic} from './music/renderMusic';
import {SONG_PASSAGES} from './music/song';
import {PALETTES, type Palette} from './picture/palettes';
import {renderStill, renderTracks, type Scene} from './scene';

const VIDEO_OPTIONS = {...H264_OPTIONS, crf: 28, 'b:a': '48k', ar: 32_000};
const COVER_SCALE = 1.5;

interface Clip {
  name: ClipName;
  step: Step;
  groove: Groove;
  palette: Palette;
  coverBeat: number;
}

const CLIPS: Clip[] = [
  {
    name: 'twoStep',
    step: TWO_STEP,
    groove: HIP_HOP,
    palette: PALETTES.amber,
    coverBeat: 0.6,
  },
  {
    name: 'houseJack',
    step: HOUSE_JACK,
    groove: HOUSE,
    palette: PALETTES.violet,
    coverBeat: 1,
  },
  {
    name: 'runningMan',
    step: RUNNING_MAN,
    groove: FUNK,
    palette: PALETTES.teal,
    coverBeat: 1.6,
  },
  {
    name: 'bodyRoll',
    step: BODY_ROLL,
    groove: SLOW_JAM,
    palette: PALETTES.rose,
    coverBeat: 4.3,
  },
  {
    name: 'salsaBasic',
    step: SALSA_BASIC,
    groove: SALSA,
    palette: PALETTES.crimson,
    coverBeat: 4,
  },
  {
    name: 'jazzSquare',
    step: JAZZ_SQUARE,
    groove: SHOW_TUNE,
    palette: PALETTES.blue,
    coverBeat: 3,
  },
];

export const RECAP_SCENE: Scene = {
  ...RECAP_TIMING,
  steps: [GRAPEVINE, CHARLESTON, KICK_BALL_CHANGE],
  groove: SHOW_TUNE,
  palette: PALETTES.daylight,
  size: {width: 768, height: 432},
};

async function writeCover(
  page: Page,
  outputPath: string,
  scene: Scene,
  beat: number,
): Promise<void> {
  const size = {
    width: scene.size.width * COVER_SCALE,
    height: scene.size.height * COVER_SCALE,
  };
  const timeMs = scene.firstBeatMs + (beat * 60_000) / scene.bpm;
  encodeMedia(outputPath, [await renderStill(page, {...scene, size}, timeMs)], {
    'q:v': 4,
  });
}

export async function writeSamples(
  page: Page,
  outputDirectory: string,
): Promise<void> {
  const getPath = (fileName: string): string =>
    path.join(outputDirectory, fileName);

  for (const {name, step, groove, palette, coverBeat} of CLIPS) {
    const bpm = CLIP_BPM[name];
    const scene: Scene = {
      bpm,
      firstBeatMs: 0,
      durationMs: getClipDurationMs(bpm),
      steps: [step],
      groove,
      palette,
      size: {width: 432, height: 768},
    };
    encodeMedia(
      getPath(`${kebabCase(name)}.mp4`),
      await renderTracks(page, scene),
      VIDEO_OPTIONS,
    );
    await writeCover(page, getPath(`${kebabCase(name)}.jpg`), scene, coverBeat);
  }

  encodeMedia(
    getPath('class-recap.mp4'),
    await renderTracks(page, RECAP_SCENE),
    VIDEO_OPTIONS,
  );
  await writeCover(page, getPath('class-recap.jpg'), RECAP_SCENE, 34);
  await writeCover(page, getPath('grapevine.jpg'), RECAP_SCENE, 1);
  await writeCover(page, getPath('charleston.jpg'), RECAP_SCENE, 19);

  const song = createAudioInput(renderMusic(SONG_PASSAGES, SONG_DURATION_MS));
  encodeMedia(getPath('song.m4a'), [song], {
    'b:a': '48k',
    ar: 32_000,
    movflags: '+faststart',
  });
}
