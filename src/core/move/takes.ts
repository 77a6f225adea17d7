import {MAX_MEDIA_BYTES, MAX_MEDIA_DURATION_MS} from '../../domain/limits';
import {UnusableMediaError} from '../../domain/media/mediaProblem';
import type {CameraRecorder, RecordingEndReason} from '../../services/camera';
import {
  assertFreeSpace,
  discardMedia,
  RECORDINGS_DIRECTORY,
  retainMedia,
} from '../media';
import {FREE_SPACE_MARGIN_BYTES} from '../persistence/storageFull';
import type {AppThunk} from '../store';
import {createMoveDraft, discardMoveDraft, replaceDraftSource} from './drafts';
import {readVideoSource, VIDEO_EXTENSION} from './videoSource';

/** About five seconds at 1080p. */
const MIN_TAKE_BYTES = 10 * 1024 ** 2;
// Recorders overshoot a limit slightly, and a file past one would be refused.
const MAX_TAKE_BYTES = MAX_MEDIA_BYTES - 50 * 1024 ** 2;
const MAX_TAKE_DURATION_MS = MAX_MEDIA_DURATION_MS - 5000;

export interface Take {
  draftId: string;
  endReason: RecordingEndReason;
}

export interface ActiveTake {
  stopRecording(): void;
  /** Rejects with `UnusableMediaError` when nothing playable was recorded. */
  result: Promise<Take>;
}

export function isPrematureEnd(
  endReason: RecordingEndReason,
): endReason is 'interrupted' | 'sizeLimit' {
  return endReason === 'interrupted' || endReason === 'sizeLimit';
}

function createTakeDraft(
  path: string,
  endReason: RecordingEndReason,
): AppThunk<Promise<Take>> {
  return async dispatch => {
    try {
      const source = await dispatch(readVideoSource(path));
      return {draftId: dispatch(createMoveDraft(source)), endReason};
    } catch (error) {
      // Any other file stays, and the Library offers it back.
      if (error instanceof UnusableMediaError && error.problem === 'empty') {
        await dispatch(discardMedia([path]));
      }
      throw error;
    }
  };
}

/**
 * Starts recording. The take becomes a draft however it ends, even if the
 * screen has unmounted. Rejects with `StorageFullError` on a full disk.
 */
export function startTake(
  recorder: CameraRecorder,
  maxDurationMs: number = MAX_TAKE_DURATION_MS,
): AppThunk<Promise<ActiveTake>> {
  return async (dispatch, _getState, {services: {createId, files}}) => {
    await assertFreeSpace(files, MIN_TAKE_BYTES);
    const maxSizeBytes = Math.min(
      (await files.getFreeBytes()) - FREE_SPACE_MARGIN_BYTES,
      MAX_TAKE_BYTES,
    );
    const path = `${RECORDINGS_DIRECTORY}/${createId()}.${VIDEO_EXTENSION}`;
    const releaseMedia = dispatch(retainMedia([path]));
    try {
      const {stopRecording, endReason} = await recorder.startRecording({
        path,
        maxDurationMs,
        maxSizeBytes,
      });
      const result = endReason
        .then(reason => dispatch(createTakeDraft(path, reason)))
        .finally(releaseMedia);
      return {stopRecording, result};
    } catch (error) {
      releaseMedia();
      throw error;
    }
  };
}

/** Moves a take from its own draft to the draft `targetDraftId`. */
export function attachTake({draftId}: Take, targetDraftId: string): AppThunk {
  return (dispatch, getState) => {
    const takeDraft = getState().moveDrafts[draftId];
    if (takeDraft) {
      dispatch(replaceDraftSource(targetDraftId, takeDraft));
      dispatch(discardMoveDraft(draftId));
    }
  };
}
