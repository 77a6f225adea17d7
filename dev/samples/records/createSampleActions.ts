import type {UnknownAction} from '@reduxjs/toolkit';
import {addRecords} from '../../../src/core/actions';
import {unlockAchievement} from '../../../src/core/slices/achievements.slice';
import {saveCvEntry} from '../../../src/core/slices/cvEntries.slice';
import {savePractice} from '../../../src/core/slices/practices.slice';
import {saveTrophy} from '../../../src/core/slices/trophies.slice';
import {createAchievements, createCvEntries, createTrophies} from './career';
import {createMoves} from './moves';
import {createPractices} from './practices';
import {createRoutines} from './routines';
import {createSets} from './sets';
import {createWorkbooks} from './workbooks';

/** The store actions that add the sample library, dated relative to `now`. */
export function createSampleActions(now: Date): UnknownAction[] {
  return [
    // First, so that the records below are not announced as new achievements.
    ...createAchievements(now).map(achievement =>
      unlockAchievement(achievement),
    ),
    addRecords({
      moves: createMoves(now),
      sets: createSets(now),
      routines: createRoutines(now),
      workbooks: createWorkbooks(now),
    }),
    ...createPractices(now).map(practice => savePractice(practice)),
    ...createTrophies(now).map(trophy => saveTrophy(trophy)),
    ...createCvEntries(now).map(entry => saveCvEntry(entry)),
  ];
}
