import {
  createSection,
  createSteadySections,
} from '../../../src/domain/count/section';
import {listClicks} from '../../../src/domain/practice/clicks';
import {
  startClickScheduler,
  startCountInScheduler,
} from '../../../src/domain/practice/clickScheduler';
import {planCountIn} from '../../../src/domain/practice/countIn';
import {
  createPlayerTransport,
  createSilentTransport,
} from '../../support/simulatedPlayer';

const SECTIONS = [createSection()];

function createClickRecorder() {
  const clicks = new Set<{timeMs: number}>();
  return {
    listTimesMs: () => [...clicks].map(click => click.timeMs),
    scheduleClick(_kind: string, delayMs: number) {
      const click = {timeMs: Date.now() + delayMs};
      clicks.add(click);
      return () => click.timeMs >= Date.now() && clicks.delete(click);
    },
  };
}

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.clearAllTimers());

test('the 1, other counts and subdivisions click differently', () => {
  const clicks = listClicks([createSection({subdivision: 'eighth'})], {
    startMs: 0,
    endMs: 750,
  });

  expect(clicks.map(click => click.kind)).toEqual([
    'accent',
    'subdivision',
    'beat',
  ]);
});

test('silent counts have no click', () => {
  const clicks = listClicks([createSection({silentCounts: [4, 8]})], {
    startMs: 0,
    endMs: 4000,
  });

  expect(clicks.map(click => click.positionMs)).toEqual([
    0, 500, 1000, 2000, 2500, 3000,
  ]);
});

test('a rest has no click', () => {
  expect(
    listClicks(createSteadySections(120, 1300), {startMs: 0, endMs: 1500}),
  ).toEqual([{positionMs: 1300, kind: 'accent'}]);
});

describe('the scheduler', () => {
  function startClicks(transport = createSilentTransport()) {
    const {scheduleClick, listTimesMs} = createClickRecorder();
    startClickScheduler(transport, SECTIONS, scheduleClick);
    startCountInScheduler(transport, scheduleClick);
    return {transport, listTimesMs};
  }

  test('follows the rate', () => {
    const {transport, listTimesMs} = startClicks();
    transport.setRate(0.5);
    transport.play();
    jest.advanceTimersByTime(2500);

    expect(listTimesMs()).toEqual([0, 1000, 2000]);
  });

  test('clicks the 1 once on each lap', () => {
    const {transport, listTimesMs} = startClicks();
    transport.setLoop({startMs: 0, endMs: 1000});
    transport.play();
    jest.advanceTimersByTime(2100);

    expect(listTimesMs()).toEqual([0, 500, 1000, 1500, 2000]);
  });

  describe('near the end of a lap', () => {
    function playUntilLapClickIsScheduled() {
      const {transport, listTimesMs} = startClicks();
      transport.setLoop({startMs: 0, endMs: 1000});
      transport.play();
      jest.advanceTimersByTime(900);
      return {transport, listTimesMs};
    }

    test('has scheduled the next 1', () => {
      const {listTimesMs} = playUntilLapClickIsScheduled();

      expect(listTimesMs()).toEqual([0, 500, 1000]);
    });

    test('cancels the next 1 on pause', () => {
      const {transport, listTimesMs} = playUntilLapClickIsScheduled();

      transport.pause();

      expect(listTimesMs()).toEqual([0, 500]);
    });

    test('clicks once when the loop is turned off', () => {
      const {transport, listTimesMs} = playUntilLapClickIsScheduled();

      transport.setLoop(null);
      jest.advanceTimersByTime(200);

      expect(listTimesMs()).toEqual([0, 500, 1000]);
    });

    test('clicks once when the next lap changes the rate', () => {
      const {transport, listTimesMs} = playUntilLapClickIsScheduled();

      transport.callbacks.onLap = () => transport.setRate(0.5);
      jest.advanceTimersByTime(1100);

      expect(listTimesMs()).toEqual([0, 500, 1000, 2000]);
    });
  });

  test('times the 1 of a later lap by the latency of the first', async () => {
    const {transport, listTimesMs} = startClicks(
      createPlayerTransport({latencyMs: 100}).transport,
    );
    transport.setLoop({startMs: 0, endMs: 1000});
    transport.play();
    await jest.advanceTimersByTimeAsync(2900);

    expect(listTimesMs().slice(4)).toEqual([2300, 2800]);
  });

  test('times the click at a seek target by the previous seek', async () => {
    const {transport, listTimesMs} = startClicks(
      createPlayerTransport({latencyMs: 100}).transport,
    );
    transport.play();
    transport.seekTo(4000);
    await jest.advanceTimersByTimeAsync(300);

    transport.seekTo(8000);
    await jest.advanceTimersByTimeAsync(700);

    expect(listTimesMs().slice(1)).toEqual([400, 900]);
  });

  test('cancels a scheduled click on pause', () => {
    const {transport, listTimesMs} = startClicks();
    transport.play();
    jest.advanceTimersByTime(950);
    transport.pause();

    expect(listTimesMs()).toEqual([0, 500]);
  });

  test('waits for a player that starts late', async () => {
    const {transport, listTimesMs} = startClicks(
      createPlayerTransport({latencyMs: 100}).transport,
    );
    transport.play();
    await jest.advanceTimersByTimeAsync(1200);

    expect(listTimesMs().slice(1)).toEqual([600, 1100]);
  });

  test('moves a scheduled click when the clock is corrected', () => {
    const {transport, listTimesMs} = startClicks();
    transport.play();
    jest.advanceTimersByTime(400);

    transport.clock.addReading({positionMs: 370, timeMs: 400, isExact: true});

    expect(listTimesMs()).toEqual([0, 530]);
  });

  test('ignores the speaker delay, which delays the click as well', () => {
    const {transport, listTimesMs} = startClicks();
    transport.clock.configure({speakerDelayMs: 200});
    transport.play();
    jest.advanceTimersByTime(600);

    expect(listTimesMs()).toEqual([0, 500]);
  });

  test('keeps the beat from the count-in into the music', () => {
    const {transport, listTimesMs} = startClicks();
    transport.callbacks.getCountIn = positionMs =>
      planCountIn(SECTIONS, positionMs);
    transport.play();
    jest.advanceTimersByTime(2600);

    expect(listTimesMs()).toEqual([0, 500, 1000, 1500, 2000, 2500]);
  });
});
