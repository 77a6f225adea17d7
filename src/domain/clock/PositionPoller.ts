import type {Reading} from './clockModel';
import type {PlayerHandle} from './types';

const POLL_INTERVAL_MS = 8;
const POLL_DURATION_MS = 600;
/** A reply within this round trip counts as an exact reading. */
const MAX_EXACT_ROUND_TRIP_MS = 6;

/**
 * Queries the player for a short period after a start, seek or rate change,
 * when its progress callbacks are too sparse to show when it responded.
 */
export class PositionPoller {
  private timer?: ReturnType<typeof setTimeout>;
  /** Invalidates replies that were requested before `stop`. */
  private generation = 0;

  constructor(private readonly onReading: (reading: Reading) => void) {}

  start(player: PlayerHandle): void {
    this.stop();
    this.schedulePoll(player, Date.now() + POLL_DURATION_MS);
  }

  stop(): void {
    this.generation += 1;
    clearTimeout(this.timer);
  }

  private schedulePoll(player: PlayerHandle, deadlineMs: number): void {
    this.timer = setTimeout(
      () => this.pollPosition(player, deadlineMs),
      POLL_INTERVAL_MS,
    );
  }

  private async pollPosition(
    player: PlayerHandle,
    deadlineMs: number,
  ): Promise<void> {
    const {generation} = this;
    const requestTimeMs = Date.now();
    // A player that is being released rejects the query.
    const positionMs = await player.readPositionMs().catch(() => null);
    if (positionMs === null || generation !== this.generation) {
      return;
    }
    const timeMs = Date.now();
    if (timeMs < deadlineMs) {
      this.schedulePoll(player, deadlineMs);
    }
    this.onReading({
      positionMs,
      timeMs,
      isExact: timeMs - requestTimeMs <= MAX_EXACT_ROUND_TRIP_MS,
    });
  }
}
