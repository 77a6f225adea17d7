import path from 'node:path';
import {createAudioInput, encodeMedia, type FfmpegOptions} from './ffmpeg';
import {HIP_HOP, HOUSE} from './music/grooves';
import {renderMusic, type Passage} from './music/renderMusic';

interface AudioFixture {
  fileName: string;
  durationMs: number;
  passages: Passage[];
  options: FfmpegOptions;
}

const COMPRESSED_OPTIONS = {'b:a': '32k', ar: 22_050};
const HOUSE_AT_120: Passage = {startMs: 0, bpm: 120, groove: HOUSE};

const AUDIO_FIXTURES: AudioFixture[] = [
  {
    fileName: 'audio-only.mp4',
    durationMs: 4000,
    passages: [HOUSE_AT_120],
    options: COMPRESSED_OPTIONS,
  },
  {
    fileName: 'music-120-90.m4a',
    durationMs: 30_000,
    passages: [HOUSE_AT_120, {startMs: 8000, bpm: 90, groove: HIP_HOP}],
    options: {...COMPRESSED_OPTIONS, movflags: '+faststart'},
  },
  {
    fileName: 'music-tempo-change.mp3',
    durationMs: 41_700,
    passages: [
      {startMs: 0, bpm: 100, groove: HIP_HOP},
      {startMs: 19_200, bpm: 128, groove: HOUSE},
    ],
    options: COMPRESSED_OPTIONS,
  },
  {
    fileName: 'music-short.wav',
    durationMs: 6000,
    passages: [HOUSE_AT_120],
    options: {ar: 8000},
  },
];

export function writeAudioFixtures(outputDirectory: string): void {
  for (const {fileName, durationMs, passages, options} of AUDIO_FIXTURES) {
    encodeMedia(
      path.join(outputDirectory, fileName),
      [createAudioInput(renderMusic(passages, durationMs))],
      options,
    );
  }
}
