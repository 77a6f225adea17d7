import keyBy from 'lodash/keyBy';
import {createSection} from '../../../src/domain/count/section';
import {getSetStartRate} from '../../../src/domain/set/startRate';
import {buildMove, buildSetOfMoves} from '../../support/records';

test.each([
  ['plays the first move at the starting BPM', 90, [120, 100], 0.75],
  ['ignores moves without counts', 50, [undefined, 100], 0.5],
  ['never exceeds full speed', 140, [120], 1],
  ['never falls below quarter speed', 20, [120], 0.25],
  ['is full speed without a starting BPM', undefined, [120], 1],
  ['is full speed when no move has counts', 90, [undefined], 1],
])('the start rate %s', (_title, startBpm, moveBpms, expectedRate) => {
  const moves = moveBpms.map(bpm =>
    buildMove({sections: bpm ? [createSection({bpm})] : []}),
  );

  expect(
    getSetStartRate(buildSetOfMoves(moves, {startBpm}), keyBy(moves, 'id')),
  ).toBe(expectedRate);
});
