import {createSection} from '../../../src/domain/count/section';
import {applyTypedBpm} from '../../../src/domain/move/applyTypedBpm';
import {buildMove} from '../../support/records';

const detectedMove = buildMove({
  inMs: 9000,
  countSource: 'detected',
  sections: [createSection(), createSection({startMs: 8000, bpm: 90})],
});

test('a move without counts gets its 1 at the start of the trim', () => {
  expect(applyTypedBpm(buildMove({inMs: 2500}), 96).sections).toMatchObject([
    {startMs: 0, kind: 'rest'},
    {startMs: 2500, kind: 'counted', bpm: 96},
  ]);
});

test('only the first counted section inside the trim changes', () => {
  expect(applyTypedBpm(detectedMove, 92.5)).toMatchObject({
    countSource: 'manual',
    sections: [{bpm: 120}, {startMs: 8000, bpm: 92.5}],
  });
});

test('the same tempo stays detected', () => {
  expect(applyTypedBpm(detectedMove, 90).countSource).toBe('detected');
});

test('an empty field removes the counts', () => {
  expect(applyTypedBpm(detectedMove, undefined).sections).toEqual([]);
});
