import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {SAMPLE_RATE} from './music/instruments';

/** Option names without the leading dash, and their values. */
export type FfmpegOptions = Record<string, string | number>;

export interface MediaInput {
  data: Uint8Array;
  options: FfmpegOptions;
}

export function createAudioInput(samples: Float32Array): MediaInput {
  return {
    data: new Uint8Array(samples.buffer),
    options: {f: 'f32le', ar: SAMPLE_RATE, ac: 1},
  };
}

export function createVideoInput(
  jpegFrames: Buffer[],
  frameRate: number,
): MediaInput {
  return {
    data: Buffer.concat(jpegFrames),
    options: {f: 'image2pipe', 'c:v': 'mjpeg', framerate: frameRate},
  };
}

function formatOptions(options: FfmpegOptions): string[] {
  return Object.entries(options).flatMap(([name, value]) => [
    `-${name}`,
    String(value),
  ]);
}

/** Single-threaded and bit-exact, so one ffmpeg build always writes the same bytes. */
export function encodeMedia(
  outputPath: string,
  inputs: MediaInput[],
  options: FfmpegOptions,
): void {
  const inputDirectory = mkdtempSync(path.join(tmpdir(), 'eightbook-samples-'));
  try {
    const inputArguments = inputs.flatMap((input, index) => {
      const inputPath = path.join(inputDirectory, String(index));
      writeFileSync(inputPath, input.data);
      return formatOptions({...input.options, i: inputPath});
    });
    const outputArguments = formatOptions({
      ...options,
      threads: 1,
      fflags: '+bitexact',
      flags: '+bitexact',
    });
    execFileSync('ffmpeg', [
      '-y',
      '-loglevel',
      'error',
      ...inputArguments,
      ...outputArguments,
      outputPath,
    ]);
    console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
  } finally {
    rmSync(inputDirectory, {recursive: true});
  }
}

/** JPEG frames are full-range BT.601; phones record limited-range BT.709. */
export const BT709_FILTER =
  'scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd,format=yuv420p';

export const H264_OPTIONS: FfmpegOptions = {
  'c:v': 'libx264',
  preset: 'slow',
  vf: BT709_FILTER,
  colorspace: 'bt709',
  color_primaries: 'bt709',
  color_trc: 'iec61966-2-1',
  g: 30,
  sc_threshold: 0,
  'c:a': 'aac',
  movflags: '+faststart',
};
