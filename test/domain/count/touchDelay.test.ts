import {createTouchDelayMeter} from '../../../src/domain/count/touchDelay';

test('a touch that is handled late reports its delay', () => {
  const measureDelay = createTouchDelayMeter();
  measureDelay(1000, 90_000);

  expect(measureDelay(1500, 90_680)).toBe(180);
});

test('an event clock that stopped during sleep is not a delay', () => {
  const measureDelay = createTouchDelayMeter();
  measureDelay(1000, 90_000);

  expect(measureDelay(4000, 150_000)).toBe(0);
});
