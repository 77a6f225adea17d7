import clamp from 'lodash/clamp';
import {getMoveBpm} from '../move/moveBpm';
import type {Move} from '../move/types';
import {FULL_RATE, MIN_RATE} from '../practice/speed';
import type {MoveSet} from './types';

/** The rate nearest to playing the set's first counted move at `startBpm`. */
export function getSetStartRate(
  {items, startBpm}: MoveSet,
  movesById: Readonly<Record<string, Move>>,
): number {
  const firstBpm = items
    .map(item => getMoveBpm(movesById[item.moveId]))
    .find(bpm => bpm !== undefined);
  return startBpm && firstBpm
    ? clamp(startBpm / firstBpm, MIN_RATE, FULL_RATE)
    : FULL_RATE;
}
