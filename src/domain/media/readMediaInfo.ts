import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  UnsupportedInputFormatError,
  WAVE,
  WEBM,
  type InputFormat,
  type InputVideoTrack,
} from 'mediabunny';
import {MAX_MEDIA_DURATION_MS} from '../limits';
import type {ByteSource} from './byteSource';
import {UnusableMediaError} from './mediaProblem';
import {readMp4Layout} from './readMp4Layout';

export interface MediaInfoOptions {
  /** Describes the playable part of a cut-off file instead of rejecting it. */
  isTruncationAllowed?: boolean;
}

export interface MediaInfo {
  durationMs: number;
  hasPicture: boolean;
  hasSound: boolean;
  /** The extension that matches the content, without the dot. */
  extension: string;
  /** Such as "H.264" or "HEVC". Absent without a picture. */
  videoCodecName?: string;
}

// Players read QuickTime and M4A as MP4, and the audio decoder rejects ".mov".
const EXTENSIONS = new Map<InputFormat, string>([
  [MP4, 'mp4'],
  [QTFF, 'mp4'],
  [WEBM, 'webm'],
  [MATROSKA, 'mkv'],
  [WAVE, 'wav'],
  [OGG, 'ogg'],
  [FLAC, 'flac'],
  [MP3, 'mp3'],
  [ADTS, 'aac'],
]);

async function getCodecName(track: InputVideoTrack): Promise<string> {
  const codec = (await track.getCodec()) ?? (await track.getInternalCodecId());
  return codec === 'avc' ? 'H.264' : String(codec).toUpperCase();
}

async function parseInput(
  input: Input,
  source: ByteSource,
  {isTruncationAllowed = false}: MediaInfoOptions,
): Promise<MediaInfo> {
  const extension = EXTENSIONS.get(await input.getFormat());
  const layout = extension === 'mp4' ? await readMp4Layout(source) : undefined;
  if (!extension || layout?.isStillImage) {
    throw new UnusableMediaError('notMedia');
  }
  if (layout?.isTruncated && !isTruncationAllowed) {
    throw new UnusableMediaError('truncated');
  }
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  const declaredMs = layout?.isTruncated ? undefined : layout?.editedDurationMs;
  return {
    durationMs:
      declaredMs ?? Math.round((await input.computeDuration()) * 1000),
    hasPicture: videoTrack !== null,
    hasSound: audioTrack !== null,
    extension,
    videoCodecName: videoTrack ? await getCodecName(videoTrack) : undefined,
  };
}

function classifyParseError(error: unknown): UnusableMediaError {
  if (error instanceof UnusableMediaError) {
    return error;
  }
  return new UnusableMediaError(
    error instanceof UnsupportedInputFormatError ? 'notMedia' : 'truncated',
  );
}

/**
 * Identifies a file by its content. Of an MP4, it reads only around the index.
 * Rejects with `UnusableMediaError`.
 */
export async function readMediaInfo(
  source: ByteSource,
  options: MediaInfoOptions = {},
): Promise<MediaInfo> {
  const {sizeBytes, readByteRange} = source;
  if (sizeBytes === 0) {
    throw new UnusableMediaError('empty');
  }
  const input = new Input({
    formats: Array.from(EXTENSIONS.keys()),
    source: new CustomSource({
      getSize: () => sizeBytes,
      read: readByteRange,
      prefetchProfile: 'fileSystem',
    }),
  });
  try {
    const info = await parseInput(input, source, options);
    if (info.durationMs <= 0) {
      throw new UnusableMediaError('empty');
    }
    if (info.durationMs > MAX_MEDIA_DURATION_MS) {
      throw new UnusableMediaError('tooLong');
    }
    return info;
  } catch (error) {
    throw classifyParseError(error);
  } finally {
    input.dispose();
  }
}
