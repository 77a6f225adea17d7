import noop from 'lodash/noop';
import {UnusableMediaError} from '../../domain/media/mediaProblem';
import type {MoveSource} from '../../domain/move/moveSource';
import {getAutomaticCoverMs} from '../../domain/move/trim';
import {
  adoptMediaFile,
  importMediaFile,
  RECORDINGS_DIRECTORY,
  StorageFullError,
} from '../media';
import type {CopySource} from '../media/copyWithProgress';
import {stageFrame, storeFrame, STORED_FRAME_EDGE_PX} from '../media/frames';
import {probeMedia} from '../media/probeMedia';
import type {AppThunk} from '../store';

/** Only the MP4 family plays on both iOS and Android. */
export const VIDEO_EXTENSION = 'mp4';

interface VideoInspection {
  durationMs: number;
  stagedCoverPath: string;
}

/** Extracting the cover also proves that this device decodes the picture. */
function inspectVideo(videoPath: string): AppThunk<Promise<VideoInspection>> {
  return async dispatch => {
    const {durationMs, extension, hasPicture, videoCodecName} = await dispatch(
      probeMedia(videoPath),
    );
    if (!hasPicture) {
      throw new UnusableMediaError('noPicture');
    }
    if (extension !== VIDEO_EXTENSION) {
      throw new UnusableMediaError(
        'unsupportedFormat',
        extension.toUpperCase(),
      );
    }
    try {
      const stagedCoverPath = await dispatch(
        stageFrame({
          videoPath,
          atMs: getAutomaticCoverMs({inMs: 0, durationMs}),
          maxEdgePx: STORED_FRAME_EDGE_PX,
        }),
      );
      return {durationMs, stagedCoverPath};
    } catch (error) {
      throw error instanceof StorageFullError
        ? error
        : new UnusableMediaError('unsupportedFormat', videoCodecName);
    }
  };
}

/** Copies a picked video into app storage. Leaves nothing behind when it rejects. */
export function importVideoSource(
  copySource: CopySource,
): AppThunk<Promise<MoveSource>> {
  return async (dispatch, _getState, {services: {files}}) => {
    let inspection: VideoInspection | undefined;
    async function inspectFile(stagedPath: string): Promise<VideoInspection> {
      inspection = await dispatch(inspectVideo(stagedPath));
      return inspection;
    }

    try {
      const video = await dispatch(
        importMediaFile({
          ...copySource,
          extension: VIDEO_EXTENSION,
          inspectFile,
        }),
      );
      const {durationMs, stagedCoverPath} = video.inspection;
      const coverPath = await dispatch(adoptMediaFile(stagedCoverPath)).catch(
        () => undefined,
      );
      return {
        sourceType: 'imported',
        videoPath: video.path,
        durationMs,
        coverPath,
      };
    } catch (error) {
      if (inspection) {
        await files.deletePath(inspection.stagedCoverPath).catch(noop);
      }
      throw error;
    }
  };
}

/**
 * Describes a take or an orphaned video, which stays at `videoPath`. Works on a
 * full disk, without a cover. Rejects with `UnusableMediaError`.
 */
export function readVideoSource(
  videoPath: string,
): AppThunk<Promise<MoveSource>> {
  return async dispatch => {
    // A crash cuts a take off, and what was written so far is worth keeping.
    const {durationMs, hasPicture} = await dispatch(
      probeMedia(videoPath, {isTruncationAllowed: true}),
    );
    if (!hasPicture) {
      throw new UnusableMediaError('noPicture');
    }
    const coverPath = await dispatch(
      storeFrame(videoPath, getAutomaticCoverMs({inMs: 0, durationMs})),
    ).catch(() => undefined);
    const isRecording = videoPath.startsWith(`${RECORDINGS_DIRECTORY}/`);
    return {
      sourceType: isRecording ? 'recorded' : 'imported',
      videoPath,
      durationMs,
      coverPath,
    };
  };
}
