import {getAutomaticCoverMs} from '../../domain/move/trim';
import type {Move} from '../../domain/move/types';
import {
  getSharedSpan,
  isCoverShareable,
  type VideoCut,
} from '../../domain/package/cutMove';
import {cutVideo} from '../../domain/package/cutVideo';
import {MAX_PICTURE_BYTES} from '../../domain/package/format';
import {
  detectPictureFormat,
  stripPictureMetadata,
} from '../../domain/package/pictures';
import {STORED_FRAME_EDGE_PX} from '../media/frames';
import {openByteSource, probeMedia} from '../media/probeMedia';
import {VIDEO_EXTENSION} from '../move/videoSource';
import type {AppThunk} from '../store';

export type FileMove = Move & {videoPath: string};

export class VideoCutError extends Error {
  override name = 'VideoCutError';
  readonly moveName: string;

  constructor({name, videoPath}: Move, cause: unknown) {
    super(`Cutting ${videoPath} failed: ${String(cause)}`);
    this.moveName = name;
  }
}

/** Writes the shared part of a video to `directory`. Rejects with `VideoCutError`. */
export function stageVideo(
  move: FileMove,
  directory: string,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<VideoCut & {path: string}>> {
  return async (dispatch, _getState, {services}) => {
    const path = `${directory}/${services.createId()}.${VIDEO_EXTENSION}`;
    try {
      const source = await dispatch(openByteSource(move.videoPath));
      const {writeBytes, close} =
        await services.videoTrimmer.createWriter(path);
      const offsetMs = await cutVideo({
        source,
        span: getSharedSpan(move),
        writeBytes,
        onProgress,
      }).finally(close);
      const {durationMs, hasPicture} = await dispatch(probeMedia(path));
      if (!hasPicture || offsetMs + durationMs <= move.inMs) {
        throw new Error(`the file has no picture at inMs ${move.inMs}`);
      }
      return {path, offsetMs, durationMs};
    } catch (cause) {
      throw new VideoCutError(move, cause);
    }
  };
}

/** Replaces a cover that may be from outside the trim, or failing that removes it. */
export function stageCover(
  move: FileMove,
  directory: string,
): AppThunk<Promise<Move>> {
  return async (_dispatch, _getState, {services}) => {
    if (!move.coverPath || isCoverShareable(move)) {
      return move;
    }
    const path = `${directory}/${services.createId()}.jpg`;
    const request = {
      videoPath: move.videoPath,
      atMs: getAutomaticCoverMs(move),
      maxEdgePx: STORED_FRAME_EDGE_PX,
    };
    const coverPath = await services.videoInspector
      .extractFrame(request, path)
      .then(
        () => path,
        () => undefined,
      );
    return {...move, coverPath, coverSource: undefined};
  };
}

/** Copies a picture without its metadata. Resolves to null when it is unreadable. */
export function stagePicture(
  sourcePath: string,
  directory: string,
): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, {services}) => {
    const source = await dispatch(openByteSource(sourcePath));
    if (source.sizeBytes === 0 || source.sizeBytes > MAX_PICTURE_BYTES) {
      return null;
    }
    const bytes = stripPictureMetadata(
      await source.readByteRange(0, source.sizeBytes),
    );
    if (!bytes) {
      return null;
    }
    const path = `${directory}/${services.createId()}.${detectPictureFormat(bytes)}`;
    const {writeBytes, close} = await services.videoTrimmer.createWriter(path);
    await writeBytes(bytes, 0).finally(close);
    return path;
  };
}
