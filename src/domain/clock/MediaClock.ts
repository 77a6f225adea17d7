import clamp from 'lodash/clamp';
import {
  applyReading,
  getMediaPositionMs,
  INITIAL_CLOCK,
  seekClock,
  updateClock,
  wrapClock,
  type ClockState,
  type Reading,
} from './clockModel';
import {PositionPoller} from './PositionPoller';
import type {PlayerHandle} from './types';

/** A longer wait was buffering, which the next start is unlikely to repeat. */
const MAX_START_LATENCY_MS = 150;

/** Keeps the clock model in step with a player, or runs it free. */
export class MediaClock {
  state: ClockState = INITIAL_CLOCK;
  isFreeRunning = false;
  /** Increments whenever earlier predictions of the position become invalid. */
  revision = 0;
  /** How long the player last took to move after `start`. */
  startLatencyMs = 0;
  private startRevision = -1;
  private player: PlayerHandle | null = null;
  private readonly poller = new PositionPoller(reading =>
    this.addReading(reading),
  );

  constructor(private readonly onChange: () => void) {}

  /** Moves a newly loaded `player` to the clock's position. */
  setPlayer(player: PlayerHandle | null): void {
    if (player !== this.player) {
      this.player = player;
      this.startLatencyMs = 0;
      this.seekTo(getMediaPositionMs(this.state, Date.now()));
    }
  }

  configure(
    options: Partial<Pick<ClockState, 'speakerDelayMs' | 'maxPositionMs'>>,
  ): void {
    this.state = {...this.state, ...options};
    this.onChange();
  }

  start(): void {
    // A stop and a start within one frame leave the native `paused` prop unchanged.
    this.player?.resume();
    this.waitForPlayer();
    this.startRevision = this.revision;
  }

  /** The player stops later than the clock, so it is moved back as well. */
  pauseAt(positionMs: number): void {
    this.state = {...this.state, phase: 'paused'};
    this.seekTo(positionMs);
  }

  seekTo(positionMs: number): void {
    this.player?.seekTo(positionMs);
    this.restartFrom(seekClock(this.state, positionMs, Date.now()));
  }

  /** Starts the next lap as of `timeMs`, when the previous one ended. */
  wrapTo(startMs: number, timeMs: number, shouldPause: boolean): void {
    this.player?.seekTo(startMs);
    if (!shouldPause) {
      // A player that has reached the end of its file has paused itself.
      this.player?.resume();
    }
    this.restartFrom({
      ...wrapClock(this.state, startMs, timeMs),
      phase: shouldPause ? 'paused' : 'waiting',
    });
  }

  setRate(rate: number): void {
    this.applyDiscontinuity(updateClock(this.state, {rate}, Date.now()));
  }

  setBuffering(isBuffering: boolean): void {
    if (isBuffering && this.state.phase === 'running') {
      this.waitForPlayer();
    } else {
      this.restartPolling();
    }
  }

  addReading(reading: Reading): void {
    const previousState = this.state;
    this.state = applyReading(previousState, reading);
    if (this.state.phase !== previousState.phase) {
      this.measureStartLatency(previousState, reading);
      this.restartPolling();
    }
    if (this.state !== previousState) {
      this.onChange();
    }
  }

  private waitForPlayer(): void {
    this.restartFrom(updateClock(this.state, {phase: 'waiting'}, Date.now()));
  }

  private measureStartLatency(
    {anchorTimeMs, anchorPositionMs, rate}: ClockState,
    {timeMs, positionMs}: Reading,
  ): void {
    if (this.revision === this.startRevision) {
      const latencyMs =
        timeMs - anchorTimeMs - (positionMs - anchorPositionMs) / rate;
      this.startLatencyMs = clamp(latencyMs, 0, MAX_START_LATENCY_MS);
    }
  }

  /** Unless paused, waits for the player to move or runs free at once. */
  private restartFrom(state: ClockState): void {
    const activePhase = this.isFreeRunning ? 'running' : 'waiting';
    this.applyDiscontinuity(
      state.phase === 'paused' ? state : {...state, phase: activePhase},
    );
  }

  private applyDiscontinuity(state: ClockState): void {
    this.state = state;
    this.revision += 1;
    this.restartPolling();
    this.onChange();
  }

  private restartPolling(): void {
    if (this.player && this.state.phase !== 'paused') {
      this.poller.start(this.player);
    } else {
      this.poller.stop();
    }
  }
}
