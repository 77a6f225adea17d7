import fc from 'fast-check';
import {
  createModelInput,
  RESIZED_FRAME_SIZE,
} from '../../../src/domain/handsFree/handModel';
import {
  advanceHandSearch,
  INITIAL_HAND_SEARCH,
} from '../../../src/domain/handsFree/handSearch';
import {getGestureZone} from '../../../src/domain/handsFree/zone';
import {NO_HAND, OPEN_PALM} from '../../support/handReadings';

function expectInside({x, y, size}, width, height) {
  expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
  expect(x + size).toBeLessThanOrEqual(width);
  expect(y + size).toBeLessThanOrEqual(height);
}

describe.each([
  [195, 360, 3 / 4],
  [390, 180, 3 / 4],
  [320, 120, 9 / 16],
  [250, 390, 4 / 3],
  [844, 390, 16 / 9],
])('in a %d by %d view of a frame with ratio %d', (width, height, ratio) => {
  const {inFrame, inView} = getGestureZone({width, height}, ratio);

  test('the mark is visible', () => expectInside(inView, width, height));

  test('the crop is inside the centre square', () =>
    expectInside(inFrame, 1, 1));
});

test('the mark and the crop cover the same pixels', () => {
  // The frame is drawn 300 by 400, so its centre square starts at (-50, 50).
  const {inFrame, inView} = getGestureZone({width: 200, height: 400}, 3 / 4);

  expect(inView).toEqual({
    x: expect.closeTo(inFrame.x * 300 - 50),
    y: expect.closeTo(inFrame.y * 300 + 50),
    size: inFrame.size * 300,
  });
});

test('the model input holds only the crop, as RGB from 0 to 1', () => {
  const framePixels = new Uint8Array(RESIZED_FRAME_SIZE ** 2 * 3);
  const quarter = RESIZED_FRAME_SIZE / 4;
  for (let row = quarter; row < quarter * 2; row++) {
    for (let column = quarter * 2; column < quarter * 3; column++) {
      framePixels.set([255, 51, 102], (row * RESIZED_FRAME_SIZE + column) * 3);
    }
  }

  const input = new Float32Array(
    createModelInput(framePixels, {x: 0.5, y: 0.25, size: 0.25}),
  );

  expect([...new Set(input)]).toEqual([1, 0.2, 0.4].map(Math.fround));
});

test('a search without a hand examines six crops and starts again', () => {
  const crops = new Set();
  let search = INITIAL_HAND_SEARCH;
  for (let index = 0; index < 6; index++) {
    crops.add(search.crop);
    search = advanceHandSearch(search, NO_HAND);
  }

  expect(crops.size).toBe(6);
  expect(search).toEqual(INITIAL_HAND_SEARCH);
});

test('the next crop is centred on a detected hand', () => {
  const search = {crop: {x: 0.25, y: 0.25, size: 0.5}, searchIndex: 1};

  const {crop} = advanceHandSearch(search, OPEN_PALM);

  expect(crop.x + crop.size / 2).toBeCloseTo(0.455, 3);
  expect(crop.y + crop.size / 2).toBeCloseTo(0.51, 3);
});

test('a hand is never followed out of the zone', () => {
  const coordinate = fc.double({min: -2, max: 3, noNaN: true});
  const points = fc.array(fc.record({x: coordinate, y: coordinate}), {
    minLength: 1,
  });
  fc.assert(
    fc.property(points, landmarks => {
      const {crop} = advanceHandSearch(INITIAL_HAND_SEARCH, {
        presence: 1,
        landmarks,
      });
      expectInside(crop, 1, 1);
    }),
    {seed: 8},
  );
});
