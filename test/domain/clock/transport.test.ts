import sortedUniq from 'lodash/sortedUniq';
import {classifyLinkError} from '../../../src/domain/clock/classifyLinkError';
import {UNBOUNDED_RANGE} from '../../../src/domain/clock/timeRange';
import {countAt} from '../../../src/domain/count/countAt';
import {createSection} from '../../../src/domain/count/section';
import {
  getCountInCount,
  planCountIn,
} from '../../../src/domain/practice/countIn';
import {
  createPlayerTransport,
  createSilentTransport,
  sampleFrames,
} from '../../support/simulatedPlayer';

const SECTIONS = [createSection()];
const SECOND_EIGHT = {startMs: 4000, endMs: 8000};

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.clearAllTimers());

describe('with a player', () => {
  test.each([1, 0.5, 0.25])(
    'the clock follows a slow start within 8 ms at rate %d',
    async rate => {
      const {transport, getPlayerPositionMs} = createPlayerTransport({
        latencyMs: 130,
      });
      transport.setRate(rate);
      transport.play();

      const errorsMs = await sampleFrames(
        3000,
        () =>
          Math.abs(transport.getPositionMs() - getPlayerPositionMs()) / rate,
      );

      expect(Math.max(...errorsMs)).toBeLessThanOrEqual(8);
    },
  );

  test('the start latency includes a stall after the first movement', async () => {
    const {transport, player} = createPlayerTransport({
      progressIntervalMs: 60_000,
    });
    player.readPositionMs = async () =>
      Math.max(Math.min(Date.now(), 20), Date.now() - 60);

    transport.play();
    await jest.advanceTimersByTimeAsync(1000);

    expect(transport.clock.startLatencyMs).toBe(60);
  });

  test('the clock holds while buffering', async () => {
    const {transport, player} = createPlayerTransport({
      progressIntervalMs: 60_000,
    });
    transport.play();
    await jest.advanceTimersByTimeAsync(1000);

    player.readPositionMs = async () => 1000;
    transport.clock.setBuffering(true);
    await jest.advanceTimersByTimeAsync(3000);

    expect(transport.getPositionMs()).toBe(1000);
  });

  test('pausing returns the player to the position that was heard', async () => {
    const {transport, getPlayerPositionMs} = createPlayerTransport();
    transport.clock.configure({speakerDelayMs: 200});
    transport.play();
    await jest.advanceTimersByTimeAsync(1000);

    transport.pause();

    expect([transport.getPositionMs(), getPlayerPositionMs()]).toEqual([
      800, 800,
    ]);
  });

  test('pausing stops the player before it is moved back', () => {
    const {transport, player} = createPlayerTransport();
    transport.play();
    const commands = [];
    player.pause = () => commands.push('pause');
    player.seekTo = () => commands.push('seekTo');

    transport.pause();

    expect(commands).toEqual(['pause', 'seekTo']);
  });

  describe('whose loop seek to 4,000 ms lands on 3,850', () => {
    async function playThroughLap() {
      const {transport, seekTargetsMs} = createPlayerTransport({
        seekErrorMs: -150,
      });
      transport.setLoop(SECOND_EIGHT);
      transport.seekTo(7400);
      seekTargetsMs.length = 0;
      transport.play();
      const counts = await sampleFrames(
        1500,
        () => countAt(SECTIONS, transport.getPositionMs())?.count,
      );
      return {counts, seekTargetsMs};
    }

    test('there is no second seek', async () => {
      expect((await playThroughLap()).seekTargetsMs).toEqual([4000]);
    });

    test('there is no flash of 8', async () => {
      expect(sortedUniq((await playThroughLap()).counts)).toEqual([7, 8, 1, 2]);
    });
  });

  test('a late end event does not count as another lap', async () => {
    const {transport} = createPlayerTransport();
    transport.callbacks.onLap = jest.fn();
    transport.setLoop({startMs: 56_000, endMs: 60_000});
    transport.play();
    await jest.advanceTimersByTimeAsync(4050);

    transport.handleMediaEnd();

    expect(transport.callbacks.onLap).toHaveBeenCalledTimes(1);
  });

  test('play before the source has loaded starts on load', async () => {
    const {transport, player} = createPlayerTransport();
    transport.openSource(
      {kind: 'file', path: 'media/b.mp4'},
      UNBOUNDED_RANGE,
      0,
    );
    transport.play();
    await jest.advanceTimersByTimeAsync(700);

    transport.handleLoad(player, 5000);
    await jest.advanceTimersByTimeAsync(300);

    expect(transport.getPositionMs()).toBe(300);
  });

  test('the clock runs free for a link that is not media', () => {
    const {transport} = createPlayerTransport({progressIntervalMs: 60_000});
    transport.handleError('notMedia');
    transport.clock.setPlayer(null);

    transport.play();
    jest.advanceTimersByTime(5000);

    expect(transport.getPositionMs()).toBe(5000);
  });
});

describe('a trim', () => {
  const trim = {startMs: 3000, endMs: 5000};

  test('limits seeking', () => {
    const transport = createSilentTransport({trim});
    transport.seekTo(0);

    expect(transport.getPositionMs()).toBe(3000);
  });

  test('stops playback on its last millisecond', () => {
    const transport = createSilentTransport({trim});
    transport.play();
    jest.advanceTimersByTime(9000);

    expect([transport.state.isPlaying, transport.getPositionMs()]).toEqual([
      false,
      4999,
    ]);
  });

  test('plays again from its start after ending', () => {
    const transport = createSilentTransport({trim});
    transport.seekTo(5000);
    transport.play();

    expect(transport.getPositionMs()).toBe(3000);
  });
});

describe('a loop', () => {
  test('does not drift on a free clock', () => {
    const transport = createSilentTransport();
    transport.setLoop(SECOND_EIGHT);
    transport.play();
    jest.advanceTimersByTime(100 * 4000 + 250);

    expect(transport.getPositionMs()).toBe(4250);
  });

  test('ends on a seek outside it', () => {
    const transport = createSilentTransport();
    transport.setLoop(SECOND_EIGHT);
    transport.seekTo(9000);

    expect([transport.state.loop, transport.getPositionMs()]).toEqual([
      null,
      9000,
    ]);
  });
});

describe('a count-in', () => {
  function startCountIn() {
    const transport = createSilentTransport();
    transport.callbacks.getCountIn = positionMs =>
      planCountIn(SECTIONS, positionMs);
    transport.setLoop(SECOND_EIGHT);
    transport.play();
    return transport;
  }

  test('calls 5, 6, 7, 8', async () => {
    const transport = startCountIn();

    const counts = await sampleFrames(2100, () =>
      getCountInCount(transport.countIn, Date.now()),
    );

    expect(sortedUniq(counts)).toEqual([5, 6, 7, 8, null]);
  });

  test('delays each lap by four beats', () => {
    const transport = startCountIn();
    jest.advanceTimersByTime(2000 + 4000 + 2000 + 100);

    expect(transport.getPositionMs()).toBe(4100);
  });

  test('starts a slow player early, so that it moves on the beat', async () => {
    const {transport, getPlayerPositionMs} = createPlayerTransport({
      latencyMs: 90,
    });
    transport.play();
    await jest.advanceTimersByTimeAsync(300);
    transport.pause();
    transport.callbacks.getCountIn = positionMs =>
      planCountIn(SECTIONS, positionMs);

    transport.play();
    await jest.advanceTimersByTimeAsync(2000 + 500);

    expect(getPlayerPositionMs()).toBe(500);
  });

  test('is cancelled by pause', () => {
    const transport = startCountIn();
    transport.pause();
    jest.advanceTimersByTime(5000);

    expect([transport.countIn, transport.getPositionMs()]).toEqual([
      null,
      4000,
    ]);
  });

  test('starts again at a new rate', () => {
    const transport = startCountIn();
    jest.advanceTimersByTime(700);
    transport.setRate(0.5);

    expect(transport.countIn).toMatchObject({
      startTimeMs: 700,
      intervalMs: 1000,
    });
  });
});

test.each([
  [{code: -1009}, 'offline'],
  [{code: -11828}, 'notMedia'],
  [{errorCode: '23003'}, 'notMedia'],
  [{errorCode: '24005'}, 'undecodable'],
  [{errorCode: '22004'}, 'deadLink'],
])('link error %j is %s', (details, expected) => {
  expect(classifyLinkError(details)).toBe(expected);
});
