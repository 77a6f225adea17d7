import noop from 'lodash/noop';
import type {FrameRequest} from '../../services/videoInspector';
import {classifyWriteError} from '../persistence/storageFull';
import type {AppThunk} from '../store';
import {adoptMediaFile} from './importMedia';
import {STAGING_DIRECTORY} from './paths';

export const STORED_FRAME_EDGE_PX = 1024;

/** Writes a frame to staging and resolves to its path. The caller deletes it. */
export function stageFrame(request: FrameRequest): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, {services}) => {
    const {createId, files, videoInspector} = services;
    const stagedPath = `${STAGING_DIRECTORY}/${createId()}.jpg`;
    try {
      await videoInspector.extractFrame(request, stagedPath);
      return stagedPath;
    } catch (cause) {
      const error = await classifyWriteError(files, cause);
      await files.deletePath(stagedPath).catch(noop);
      throw error;
    }
  };
}

/** Stores the frame at `atMs` as a JPEG in `media/`, and resolves to its path. */
export function storeFrame(
  videoPath: string,
  atMs: number,
): AppThunk<Promise<string>> {
  return async dispatch => {
    const stagedPath = await dispatch(
      stageFrame({videoPath, atMs, maxEdgePx: STORED_FRAME_EDGE_PX}),
    );
    return dispatch(adoptMediaFile(stagedPath));
  };
}
