import range from 'lodash/range';
import {runTask} from '../../../bench/beats/runTask';
import {POP} from '../../../dev/samples/generator/music/grooves';
import {FRAMES_PER_MINUTE} from '../../../src/domain/beat/constants';
import {computeOnsets} from '../../../src/domain/beat/onsets';
import {
  measureBassLevel,
  measureTimbreAlternation,
} from '../../../src/domain/beat/timbre';
import {createMusic} from './signals';

const groove = {
  chords: POP.chords,
  drums: {kick: 'x.......', snare: '....x...', openHat: '..x.'},
  keys: '.',
};
const onsets = runTask(
  computeOnsets(createMusic({bpm: 120, beatCount: 8, groove})),
);
const period = FRAMES_PER_MINUTE / 120;

function createBeat(beatIndex) {
  return {frame: beatIndex * period, period, weight: 1};
}

function measureAlternation(beatIndexes) {
  return runTask(measureTimbreAlternation(onsets, beatIndexes.map(createBeat)));
}

test('a kick has a higher bass level than a snare', () => {
  expect(measureBassLevel(onsets, createBeat(2))).toBeGreaterThan(
    2 * measureBassLevel(onsets, createBeat(3)),
  );
});

test('kick and snare alternate in timbre', () => {
  expect(measureAlternation(range(8))).toBeGreaterThan(0.5);
});

test('repeated kicks do not alternate in timbre', () => {
  expect(measureAlternation(range(0, 8, 2))).toBeLessThan(0.1);
});
