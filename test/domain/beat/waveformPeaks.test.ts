import {runTask} from '../../../bench/beats/runTask';
import {computeWaveformPeaks} from '../../../src/domain/beat/waveformPeaks';
import {createSignal, createSilence} from './signals';

test('there are 100 peaks per second', () => {
  expect(runTask(computeWaveformPeaks(createSilence(60)))).toHaveLength(6000);
});

test('peaks are magnitudes, scaled so that the loudest is 255', () => {
  const samples = createSignal(2, seconds => (seconds < 1 ? 0.04 : -0.2));
  expect(runTask(computeWaveformPeaks(samples))).toEqual([
    ...Array(100).fill(51),
    ...Array(100).fill(255),
  ]);
});

test('inaudible sound is not amplified', () => {
  const samples = createSignal(1, () => 0.0001);
  expect(runTask(computeWaveformPeaks(samples))).toEqual(Array(100).fill(0));
});

test('an empty recording has no peaks', () => {
  expect(runTask(computeWaveformPeaks(createSilence(0)))).toEqual([]);
});

test('an infinite sample does not flatten the other peaks', () => {
  const samples = createSignal(1, () => 0.5);
  samples[0] = Infinity;
  expect(runTask(computeWaveformPeaks(samples))).toEqual([
    0,
    ...Array(99).fill(255),
  ]);
});
