import {isOpenPalm} from '../../../src/domain/handsFree/openPalm';
import {
  advancePalmGesture,
  ARMED_GESTURE,
} from '../../../src/domain/handsFree/palmGesture';
import {
  createHandReading,
  FIST,
  NO_HAND,
  OPEN_PALM,
} from '../../support/handReadings';

const transformPalm = transform => ({
  ...OPEN_PALM,
  landmarks: OPEN_PALM.landmarks.map(transform),
});

/** Each span is a reading and its duration. A null reading is a stopped camera. */
function countToggles(spans, intervalMs = 100) {
  const readings = spans.flatMap(([reading, durationMs]) =>
    Array(durationMs / intervalMs).fill(reading),
  );
  let gesture = ARMED_GESTURE;
  let toggleCount = 0;
  readings.forEach((reading, index) => {
    const next = reading
      ? advancePalmGesture(gesture, reading, index * intervalMs)
      : gesture;
    if (next.phase === 'triggered' && gesture.phase !== 'triggered') {
      toggleCount++;
    }
    gesture = next;
  });
  return toggleCount;
}

test.each([
  ['an upright open hand', OPEN_PALM],
  ['the other hand', transformPalm(({x, y}) => ({x: 1 - x, y}))],
  ['a distant hand', transformPalm(({x, y}) => ({x: x / 3, y: y / 3}))],
])('%s is an open palm', (_name, reading) => {
  expect(isOpenPalm(reading)).toBe(true);
});

test.each([
  ['a fist', FIST],
  [
    'a hand with one curled finger',
    createHandReading(['extended', 'extended', 'curled', 'extended']),
  ],
  ['a hand that hangs down', transformPalm(({x, y}) => ({x, y: 1 - y}))],
  ['a hand that extends sideways', transformPalm(({x, y}) => ({x: y, y: x}))],
  ['clutter with palm-shaped landmarks', {...OPEN_PALM, presence: 0.7}],
  [
    'a hand with fingers bent towards the camera',
    transformPalm(({x, y}) => ({x, y: Math.max(y, 0.3)})),
  ],
  ['a single point', transformPalm(() => ({x: 0.5, y: 0.5}))],
])('%s is not an open palm', (_name, reading) => {
  expect(isOpenPalm(reading)).toBe(false);
});

test('a palm toggles once, however long it is held', () => {
  expect(countToggles([[OPEN_PALM, 10_000]])).toBe(1);
});

test('a palm that passes through twice does not toggle', () => {
  expect(
    countToggles([
      [OPEN_PALM, 500],
      [NO_HAND, 400],
      [OPEN_PALM, 500],
    ]),
  ).toBe(0);
});

test('a blurred frame does not restart the hold', () => {
  expect(
    countToggles([
      [OPEN_PALM, 300],
      [NO_HAND, 100],
      [OPEN_PALM, 300],
    ]),
  ).toBe(1);
});

test('time with the camera stopped does not count as holding', () => {
  expect(
    countToggles([
      [OPEN_PALM, 100],
      [null, 5000],
      [OPEN_PALM, 100],
    ]),
  ).toBe(0);
});

test('a device that reads twice a second still toggles', () => {
  expect(countToggles([[OPEN_PALM, 1500]], 500)).toBe(1);
});

test('the gesture re-arms after the hand leaves', () => {
  expect(
    countToggles([
      [OPEN_PALM, 2000],
      [NO_HAND, 1000],
      [OPEN_PALM, 700],
    ]),
  ).toBe(2);
});

test('the gesture does not re-arm during the cooldown', () => {
  expect(
    countToggles([
      [OPEN_PALM, 700],
      [NO_HAND, 1000],
      [OPEN_PALM, 700],
    ]),
  ).toBe(1);
});

test('losing the hand for one search of the zone does not re-arm', () => {
  expect(
    countToggles([
      [OPEN_PALM, 3000],
      [NO_HAND, 700],
      [OPEN_PALM, 3000],
    ]),
  ).toBe(1);
});

test('closing the hand inside the zone does not re-arm', () => {
  expect(
    countToggles([
      [OPEN_PALM, 1000],
      [FIST, 3000],
      [OPEN_PALM, 1000],
    ]),
  ).toBe(1);
});
