import {combineSlices} from '@reduxjs/toolkit';
import {achievementsSlice} from './slices/achievements.slice';
import {cvEntriesSlice} from './slices/cvEntries.slice';
import {entitlementSlice} from './slices/entitlement.slice';
import {moveDraftsSlice} from './slices/moveDrafts.slice';
import {movesSlice} from './slices/moves.slice';
import {practicesSlice} from './slices/practices.slice';
import {routinesSlice} from './slices/routines.slice';
import {setsSlice} from './slices/sets.slice';
import {settingsSlice} from './slices/settings.slice';
import {trophiesSlice} from './slices/trophies.slice';
import {workbooksSlice} from './slices/workbooks.slice';
import {workbookVersionsSlice} from './slices/workbookVersions.slice';

export const rootReducer = combineSlices(
  achievementsSlice,
  cvEntriesSlice,
  entitlementSlice,
  moveDraftsSlice,
  movesSlice,
  practicesSlice,
  routinesSlice,
  setsSlice,
  settingsSlice,
  trophiesSlice,
  workbooksSlice,
  workbookVersionsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
