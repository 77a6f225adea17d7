import {matchCounted, matchRest, runDetection} from './detection';
import {
  createDrone,
  createMusic,
  createNoise,
  createSilence,
  createSpeech,
} from './signals';

const music = createMusic({bpm: 120, beatCount: 32});

function createHeldChord(durationSeconds) {
  return createDrone([131, 165, 196], durationSeconds).map(
    sample => sample / 2,
  );
}

test('a break in which the recording stops is counted through', () => {
  const {sections} = runDetection(music, createHeldChord(7.5));
  expect(sections).toMatchObject([matchCounted(0, 120)]);
});

test('a closing break of over two eights is a rest', () => {
  const {sections} = runDetection(music, createHeldChord(10));
  expect(sections).toMatchObject([matchCounted(0, 120), {kind: 'rest'}]);
});

test('room noise after the music is a rest', () => {
  const noise = createNoise(3).map(sample => 0.02 * sample);
  const {sections} = runDetection(music, noise);
  expect(sections).toMatchObject([matchCounted(0, 120), matchRest(16_000)]);
});

test('room noise before the music is a rest', () => {
  const noise = createNoise(4).map(sample => 0.02 * sample);
  const {sections} = runDetection(noise, music);
  expect(sections).toMatchObject([matchRest(0), matchCounted(4000, 120)]);
});

test('speech after the music is a rest', () => {
  const {sections} = runDetection(music, createSpeech(6));
  expect(sections).toMatchObject([matchCounted(0, 120), {kind: 'rest'}]);
});

test('a lone final hit on a 1 opens no eight', () => {
  const {sections} = runDetection(
    createMusic({bpm: 120, beatCount: 33}),
    createSilence(4),
  );
  expect(sections).toMatchObject([matchCounted(0, 120), matchRest(16_000)]);
});
