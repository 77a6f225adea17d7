import times from 'lodash/times';
import {listEarnedAchievements} from '../../../src/domain/progress/achievements';
import {buildClip} from '../../support/timelineRecords';

const buildClips = (clipCount: number) => ({
  clips: times(clipCount, () => buildClip()),
});

const BELOW_THRESHOLDS = {
  practiceCount: 0,
  bestStreakDayCount: 6,
  routines: [buildClips(9), buildClips(9)],
  trophyCount: 0,
  moveCount: 24,
};

test.each([
  ['firstEight', {practiceCount: 1}],
  ['fullOut', {bestStreakDayCount: 7}],
  ['choreographer', {routines: [buildClips(10)]}],
  ['showcase', {trophyCount: 1}],
  ['libraryBuilder', {moveCount: 25}],
])('only %s is earned at its threshold', (expectedId, inputs) => {
  expect(listEarnedAchievements({...BELOW_THRESHOLDS, ...inputs})).toEqual([
    expectedId,
  ]);
});
