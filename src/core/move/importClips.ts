import {deriveNameFromFile} from '../../domain/move/moveName';
import type {PickedVideo} from '../../services/mediaPicker';
import {ImportCancelledError} from '../media';
import type {AppThunk} from '../store';
import {createMoveDraft, replaceDraftSource} from './drafts';
import {importVideoSource} from './videoSource';

export type ClipState =
  | {status: 'waiting'}
  /** `progress` runs from 0 to 1, and is absent while it is unknown. */
  | {status: 'copying'; progress?: number}
  | {status: 'imported'; draftId: string}
  | {status: 'failed'; error: unknown}
  | {status: 'cancelled'}
  | {status: 'overLimit'};

export interface ImportClipsOptions {
  /** The number of clips to accept. A clip that fails does not count. */
  maxCount: number;
  /** The draft whose source the clip replaces. Otherwise each clip gets a new one. */
  draftId?: string;
  signal?: AbortSignal;
  onStateChange(index: number, state: ClipState): void;
}

function importClip(
  {uri, name, sizeBytes}: PickedVideo,
  index: number,
  {draftId, signal, onStateChange}: ImportClipsOptions,
): AppThunk<Promise<ClipState>> {
  return async dispatch => {
    if (signal?.aborted) {
      return {status: 'cancelled'};
    }
    if (uri === null) {
      return {
        status: 'failed',
        error: new Error(`videos[${index}].uri is null`),
      };
    }
    const onProgress = (progress?: number): void =>
      onStateChange(index, {status: 'copying', progress});
    onProgress();
    try {
      const source = await dispatch(
        importVideoSource({uri, sizeBytes, signal, onProgress}),
      );
      if (draftId) {
        dispatch(replaceDraftSource(draftId, source));
        return {status: 'imported', draftId};
      }
      const fields = {...source, name: deriveNameFromFile(name)};
      return {status: 'imported', draftId: dispatch(createMoveDraft(fields))};
    } catch (error) {
      return error instanceof ImportCancelledError
        ? {status: 'cancelled'}
        : {status: 'failed', error};
    }
  };
}

/** Imports one clip at a time, and resolves to the ids of the drafts. */
export function importClips(
  videos: readonly PickedVideo[],
  options: ImportClipsOptions,
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, {services: {mediaPicker}}) => {
    const draftIds: string[] = [];
    for (const [index, video] of videos.entries()) {
      const state: ClipState =
        draftIds.length < options.maxCount
          ? await dispatch(importClip(video, index, options))
          : {status: 'overLimit'};
      if (state.status === 'imported') {
        draftIds.push(state.draftId);
      }
      options.onStateChange(index, state);
      if (video.uri) {
        await mediaPicker.releaseFile(video.uri);
      }
    }
    return draftIds;
  };
}
