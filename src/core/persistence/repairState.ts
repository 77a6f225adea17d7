import {createNextState} from '@reduxjs/toolkit';
import get from 'lodash/get';
import remove from 'lodash/remove';
import set from 'lodash/set';
import type {FileService} from '../../services/files';
import {listMediaFiles} from '../media/paths';
import type {RootState} from '../rootReducer';
import {diffStates} from './diffStates';
import {HEADER_KEY, INITIAL_STATE} from './format';
import type {ReadResult} from './readLibrary';

/**
 * Takes only the lost records from `snapshotState`, since every readable
 * record is at least as recent as its copy in a snapshot.
 */
export function mergeSnapshot(
  {state, entries, damagedKeys}: ReadResult,
  snapshotState: RootState,
): RootState {
  // Every batch includes the header, so its absence means that rows were lost.
  const hasLostRows = !(HEADER_KEY in entries);
  const damagedKeySet = new Set(damagedKeys);
  const lostKeys = diffStates(INITIAL_STATE, snapshotState)
    .map(({key}) => key)
    .filter(
      key => damagedKeySet.has(key) || (hasLostRows && !(key in entries)),
    );

  return createNextState(state, draft => {
    for (const key of lostKeys) {
      const statePath = key.split('/');
      set(draft, statePath, get(snapshotState, statePath));
    }
  });
}

function removeMissingRecordReferences(state: RootState): void {
  for (const moveSet of Object.values(state.sets)) {
    remove(moveSet.items, item => !state.moves[item.moveId]);
  }
  for (const routine of Object.values(state.routines)) {
    remove(routine.clips, clip => !state.moves[clip.moveId]);
  }
  for (const entry of Object.values(state.cvEntries)) {
    if (entry.routineId && !state.routines[entry.routineId]) {
      delete entry.routineId;
    }
  }
}

/** A move with a missing video is kept, for its notes, counts and clips. */
function removeMissingMediaReferences(
  state: RootState,
  existingPaths: Set<string>,
): void {
  const isMissing = (path?: string): boolean =>
    path !== undefined && !existingPaths.has(path);

  for (const collection of [state.moves, state.moveDrafts, state.sets]) {
    for (const record of Object.values<{coverPath?: string}>(collection)) {
      if (isMissing(record.coverPath)) {
        delete record.coverPath;
      }
    }
  }
  for (const moveDraft of Object.values(state.moveDrafts)) {
    if (isMissing(moveDraft.videoPath)) {
      delete state.moveDrafts[moveDraft.id];
    }
  }
  for (const routine of Object.values(state.routines)) {
    if (isMissing(routine.musicPath)) {
      delete routine.musicPath;
      delete routine.musicName;
    }
  }
}

/** Removes a restored state's references to missing records and media. */
export async function repairReferences(
  files: FileService,
  state: RootState,
): Promise<RootState> {
  const mediaFiles = await listMediaFiles(files);
  const existingPaths = new Set(mediaFiles.map(({path}) => path));
  return createNextState(state, draft => {
    removeMissingRecordReferences(draft);
    removeMissingMediaReferences(draft, existingPaths);
  });
}
