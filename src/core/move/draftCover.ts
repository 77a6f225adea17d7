import noop from 'lodash/noop';
import {getAutomaticCoverMs} from '../../domain/move/trim';
import type {MoveDraft} from '../../domain/move/types';
import {discardMedia} from '../media';
import {storeFrame} from '../media/frames';
import {pickAndImportPhoto} from '../media/pickAndImportPhoto';
import type {AppThunk} from '../store';
import {updateMoveDraft} from './drafts';

function applyCover(
  draftId: string,
  coverPath: string,
  coverSource: MoveDraft['coverSource'],
  coverFrameMs?: number,
): AppThunk {
  return (dispatch, getState) => {
    if (getState().moveDrafts[draftId]) {
      dispatch(
        updateMoveDraft(draftId, {coverPath, coverSource, coverFrameMs}),
      );
    } else {
      dispatch(discardMedia([coverPath]));
    }
  };
}

export function chooseFrameCover(
  draftId: string,
  atMs: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const videoPath = getState().moveDrafts[draftId]?.videoPath;
    if (videoPath) {
      const coverPath = await dispatch(storeFrame(videoPath, atMs));
      dispatch(applyCover(draftId, coverPath, 'frame', Math.round(atMs)));
    }
  };
}

export function choosePhotoCover(draftId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const coverPath = await dispatch(pickAndImportPhoto());
    if (coverPath) {
      dispatch(applyCover(draftId, coverPath, 'photo'));
    }
  };
}

/** Makes an automatic cover follow the trim. A failure keeps the old cover. */
export function refreshAutomaticCover(
  draftId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = getState().moveDrafts[draftId];
    if (!draft?.videoPath || draft.coverSource) {
      return;
    }
    const atMs = getAutomaticCoverMs(draft);
    const coverPath = await dispatch(storeFrame(draft.videoPath, atMs)).catch(
      noop,
    );
    if (!coverPath) {
      return;
    }
    const latestDraft = getState().moveDrafts[draftId];
    const isStale =
      latestDraft?.videoPath !== draft.videoPath ||
      latestDraft.coverSource !== undefined ||
      getAutomaticCoverMs(latestDraft) !== atMs;
    if (isStale) {
      await dispatch(discardMedia([coverPath]));
    } else {
      dispatch(updateMoveDraft(draftId, {coverPath}));
    }
  };
}

export function resetCover(draftId: string): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(
      updateMoveDraft(draftId, {coverPath: undefined, coverSource: undefined}),
    );
    return dispatch(refreshAutomaticCover(draftId));
  };
}
