import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import moment from 'moment';
import {createUniqueName} from '../../domain/move/moveName';
import {replaceMoveSource, type MoveSource} from '../../domain/move/moveSource';
import {getRemainingTrim} from '../../domain/move/trim';
import type {MoveDraft} from '../../domain/move/types';
import {i18n} from '../../utils/i18n';
import {discardMedia} from '../media';
import type {RootState} from '../rootReducer';
import {deleteMoveDraft, saveMoveDraft} from '../slices/moveDrafts.slice';
import type {AppThunk} from '../store';

export type DraftChanges = Partial<Omit<MoveDraft, 'id'>>;

function suggestName(state: RootState, preferredName?: string): string {
  const records = [
    ...Object.values(state.moves),
    ...Object.values(state.moveDrafts),
  ];
  return createUniqueName(
    preferredName ??
      i18n.t('moveEditor.suggestedName', {date: moment().format('D MMM')}),
    new Set(records.map(record => record.name)),
  );
}

/** Returns the new draft's id. Without a `name`, it is named after today's date. */
export function createMoveDraft(
  fields: MoveSource & DraftChanges,
): AppThunk<string> {
  return (dispatch, getState, {services}) => {
    const timestamp = new Date().toISOString();
    const draft: MoveDraft = {
      tags: [],
      notes: '',
      inMs: 0,
      sections: [],
      countSource: 'default',
      ...fields,
      id: services.createId(),
      name: suggestName(getState(), fields.name),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    dispatch(saveMoveDraft(draft));
    return draft.id;
  };
}

/** Creates a draft of a saved move, unless it already has one. */
export function openMoveDraft(moveId: string): AppThunk {
  return (dispatch, getState) => {
    const {moves, moveDrafts} = getState();
    if (moves[moveId] && !moveDrafts[moveId]) {
      dispatch(saveMoveDraft(moves[moveId]));
    }
  };
}

/** Does nothing once the draft is saved or discarded. */
export function updateMoveDraft(
  draftId: string,
  changes: DraftChanges,
): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().moveDrafts[draftId];
    if (draft) {
      dispatch(saveMoveDraft({...draft, ...changes}));
    }
  };
}

/** The move keeps its id, and so its set items and timeline clips. */
export function replaceDraftSource(
  draftId: string,
  source: MoveSource,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(openMoveDraft(draftId));
    const draft = getState().moveDrafts[draftId];
    if (draft) {
      dispatch(saveMoveDraft(replaceMoveSource(draft, source)));
    }
  };
}

/** Creates a draft over the rest of a saved move's video, and returns its id. */
export function cutAnotherMove(moveId: string): AppThunk<string> {
  return (dispatch, getState) => {
    const move = getState().moves[moveId];
    return dispatch(
      createMoveDraft({
        name: move.name,
        sourceType: move.sourceType,
        videoPath: move.videoPath,
        durationMs: move.durationMs,
        tags: move.tags,
        sections: move.sections,
        countSource: move.countSource,
        ...getRemainingTrim(move),
      }),
    );
  };
}

/** Media that only the draft used is deleted once this change is written. */
export function discardMoveDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().moveDrafts[draftId];
    dispatch(deleteMoveDraft(draftId));
    // On a full disk the draft was never written, so no write releases its files.
    dispatch(discardMedia(compact([draft?.videoPath, draft?.coverPath])));
  };
}

/** Removes the draft of a saved move when it holds no change. */
export function closeMoveDraft(moveId: string): AppThunk {
  return (dispatch, getState) => {
    const {moves, moveDrafts} = getState();
    if (moves[moveId] && isEqual(moves[moveId], moveDrafts[moveId])) {
      dispatch(deleteMoveDraft(moveId));
    }
  };
}
