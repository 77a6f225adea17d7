import {matchCounted, runDetection} from './detection';
import {createMusic, createSilence, createSpeech} from './signals';

function addOffset(samples) {
  return samples.map(sample => 0.2 * sample + 0.5);
}

test.each([NaN, Infinity, -1e30])('a sample of %d is ignored', value => {
  const music = createMusic({bpm: 120, beatCount: 16});
  music[20_000] = value;
  expect(runDetection(music).sections).toMatchObject([matchCounted(0, 120)]);
});

test('clipping keeps the count', () => {
  const music = createMusic({bpm: 120, beatCount: 16}).map(sample =>
    Math.max(-1, Math.min(1, 8 * sample)),
  );
  expect(runDetection(music).sections).toMatchObject([matchCounted(0, 120)]);
});

describe('a DC offset', () => {
  test('keeps the count', () => {
    const music = addOffset(createMusic({bpm: 120, beatCount: 16}));
    expect(runDetection(music).sections).toMatchObject([matchCounted(0, 120)]);
  });

  test('gives speech no tempo', () => {
    expect(runDetection(addOffset(createSpeech(10))).reason).toBe('noBeat');
  });

  test('is silence by itself', () => {
    expect(runDetection(addOffset(createSilence(5))).reason).toBe('silence');
  });
});
