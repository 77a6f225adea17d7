import {UNBOUNDED_RANGE} from '../../src/domain/clock/timeRange';
import {Transport} from '../../src/domain/clock/Transport';

/** A transport whose clock runs free. Requires fake timers. */
export function createSilentTransport({
  durationMs = 60_000,
  trim = UNBOUNDED_RANGE,
} = {}) {
  const transport = new Transport();
  transport.openSource({kind: 'silent', durationMs}, trim, 0);
  return transport;
}

/**
 * A transport driven by a simulated player, which starts `latencyMs` after each
 * command and lands `seekErrorMs` from each seek target. Requires fake timers.
 */
export function createPlayerTransport({
  latencyMs = 0,
  seekErrorMs = 0,
  progressIntervalMs = 250,
} = {}) {
  const transport = new Transport();
  const {clock} = transport;
  const seekTargetsMs: number[] = [];
  let anchor = {positionMs: 0, timeMs: 0, rate: 0};

  const getPlayerPositionMs = () =>
    anchor.positionMs + Math.max(0, Date.now() - anchor.timeMs) * anchor.rate;

  const player = {
    seekTo(targetMs: number) {
      seekTargetsMs.push(targetMs);
      anchor = {
        ...anchor,
        positionMs: Math.max(0, targetMs + seekErrorMs),
        timeMs: Date.now() + latencyMs,
      };
    },
    pause: jest.fn(),
    resume: jest.fn(),
    readPositionMs: async () => getPlayerPositionMs(),
  };

  transport.subscribe(() => {
    const rate = clock.state.phase === 'paused' ? 0 : clock.state.rate;
    if (rate !== anchor.rate) {
      anchor = {
        positionMs: getPlayerPositionMs(),
        timeMs: Date.now() + latencyMs,
        rate,
      };
    }
  });
  setInterval(
    () =>
      clock.addReading({positionMs: getPlayerPositionMs(), timeMs: Date.now()}),
    progressIntervalMs,
  );

  transport.openSource({kind: 'file', path: 'media/a.mp4'}, UNBOUNDED_RANGE, 0);
  transport.handleLoad(player, 60_000);
  return {transport, player, seekTargetsMs, getPlayerPositionMs};
}

/** Calls `readValue` on each 16 ms frame for `durationMs`. */
export async function sampleFrames<Value>(
  durationMs: number,
  readValue: () => Value,
) {
  const values = [readValue()];
  for (let elapsedMs = 16; elapsedMs <= durationMs; elapsedMs += 16) {
    await jest.advanceTimersByTimeAsync(16);
    values.push(readValue());
  }
  return values;
}
