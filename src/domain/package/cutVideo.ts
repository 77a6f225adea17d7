import round from 'lodash/round';
import {
  CustomSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import type {TimeRange} from '../clock/types';
import type {ByteSource} from '../media/byteSource';
import {UnusableMediaError} from '../media/mediaProblem';
import {hasSplicedVideo} from '../media/readMp4Layout';
import {addAudioTrack, addVideoTrack} from './cutTracks';

const WRITE_CHUNK_BYTES = 2 * 1024 ** 2;
/** Picture and sound alternate in the file at this interval. */
const INTERLEAVE_MS = 500;

export interface CutOptions {
  source: ByteSource;
  span: TimeRange;
  writeBytes(bytes: Uint8Array<ArrayBuffer>, startByte: number): Promise<void>;
  /** `fraction` runs from 0 to 1. Throwing stops the cut. */
  onProgress?(fraction: number): void;
}

/**
 * Writes `span` of a video as a new MP4, without re-encoding and without any
 * metadata. Resolves to the time in `source` at which the new file starts.
 */
export async function cutVideo({
  source,
  span,
  writeBytes,
  onProgress,
}: CutOptions): Promise<number> {
  // Packet times would differ from the player's, and select the wrong part.
  if (await hasSplicedVideo(source)) {
    throw new UnusableMediaError('unsupportedFormat');
  }
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => source.sizeBytes,
      read: source.readByteRange,
      prefetchProfile: 'fileSystem',
    }),
  });
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({data, position}) => writeBytes(data, position),
  });
  const output = new Output({
    // An index at the start would keep every packet in memory until the end.
    format: new Mp4OutputFormat({fastStart: false}),
    target: new StreamTarget(stream, {
      chunked: true,
      chunkSize: WRITE_CHUNK_BYTES,
    }),
  });
  try {
    const video = await addVideoTrack(input, output, span);
    const audio = await addAudioTrack(input, output, span, video.originSeconds);
    const offsetMs = Math.floor(round(video.originSeconds * 1000, 3));
    await output.start();
    for (let timeMs = offsetMs; timeMs < span.endMs; timeMs += INTERLEAVE_MS) {
      await video.copyUntil(timeMs / 1000);
      await audio?.copyUntil(timeMs / 1000);
      onProgress?.((timeMs - offsetMs) / (span.endMs - offsetMs));
    }
    await video.copyUntil(Infinity);
    await audio?.copyUntil(Infinity);
    await output.finalize();
    return offsetMs;
  } finally {
    input.dispose();
  }
}
