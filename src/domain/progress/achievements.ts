import type {Routine} from '../routine/types';
import {ACHIEVEMENT_IDS, type AchievementId} from './types';

const FULL_OUT_DAY_COUNT = 7;
const CHOREOGRAPHER_CLIP_COUNT = 10;
const LIBRARY_BUILDER_MOVE_COUNT = 25;

export interface AchievementInputs {
  practiceCount: number;
  bestStreakDayCount: number;
  routines: readonly Pick<Routine, 'clips'>[];
  trophyCount: number;
  moveCount: number;
}

export function listEarnedAchievements(
  inputs: AchievementInputs,
): AchievementId[] {
  const isEarned: Record<AchievementId, boolean> = {
    firstEight: inputs.practiceCount > 0,
    fullOut: inputs.bestStreakDayCount >= FULL_OUT_DAY_COUNT,
    choreographer: inputs.routines.some(
      ({clips}) => clips.length >= CHOREOGRAPHER_CLIP_COUNT,
    ),
    showcase: inputs.trophyCount > 0,
    libraryBuilder: inputs.moveCount >= LIBRARY_BUILDER_MOVE_COUNT,
  };
  return ACHIEVEMENT_IDS.filter(id => isEarned[id]);
}
