import {createSelector} from '@reduxjs/toolkit';
import {listEarnedAchievements} from '../../domain/progress/achievements';
import {getBestStreakDayCount} from '../../domain/progress/streaks';
import type {RootState} from '../rootReducer';

const selectPractices = createSelector(
  (state: RootState) => state.practices,
  practices => Object.values(practices),
);

const selectBestStreakDayCount = createSelector(
  selectPractices,
  getBestStreakDayCount,
);

/** The achievements that are earned but not yet stored as unlocked. */
export const selectPendingAchievementIds = createSelector(
  [
    selectPractices,
    selectBestStreakDayCount,
    (state: RootState) => state.routines,
    (state: RootState) => state.trophies,
    (state: RootState) => state.moves,
    (state: RootState) => state.achievements,
  ],
  (practices, bestStreakDayCount, routines, trophies, moves, achievements) =>
    listEarnedAchievements({
      practiceCount: practices.length,
      bestStreakDayCount,
      routines: Object.values(routines),
      trophyCount: Object.keys(trophies).length,
      moveCount: Object.keys(moves).length,
    }).filter(id => !achievements[id]),
);
