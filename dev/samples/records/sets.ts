import type {MoveSet, SetItem} from '../../../src/domain/set/types';
import {createSampleId} from './createSampleId';
import {getPastTimestamp} from './dates';
import {MEDIA_PATHS} from './mediaPaths';
import {MOVES, type SampleMove} from './moves';

type SampleSet = Omit<MoveSet, 'createdAt'>;

function createItems(setIndex: number, moves: SampleMove[]): SetItem[] {
  return moves.map((move, index) => ({
    id: createSampleId('setItem', setIndex, index),
    moveId: move.id,
  }));
}

export const WARM_UP_SET: SampleSet = {
  id: createSampleId('set', 0),
  name: 'Daily warm-up',
  coverPath: MEDIA_PATHS.bodyRollCover,
  notes: 'Mark it small the first time through, then go full out.',
  suggestedMusic: 'Laid-back hip hop or funk with a clear snare',
  startBpm: 90,
  items: createItems(0, [
    MOVES.twoStep,
    MOVES.bodyRoll,
    MOVES.grapevine,
    MOVES.jazzSquare,
    MOVES.twoStep,
  ]),
};

export const PROGRESSION_SET: SampleSet = {
  id: createSampleId('set', 1),
  name: 'Road to the running man',
  coverPath: MEDIA_PATHS.runningManCover,
  notes:
    'Find the bounce, then the &, then the balance on one leg. Add 5 BPM after two clean rounds.',
  suggestedMusic: 'New jack swing to start, then classic house',
  startBpm: 100,
  items: createItems(1, [
    MOVES.twoStep,
    MOVES.houseJack,
    MOVES.charleston,
    MOVES.runningMan,
  ]),
};

export function createSets(now: Date): MoveSet[] {
  return [
    {...WARM_UP_SET, createdAt: getPastTimestamp(now, 22)},
    {...PROGRESSION_SET, createdAt: getPastTimestamp(now, 18)},
  ];
}
