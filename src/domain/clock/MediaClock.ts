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
const MAX_LATENCY_MS = 250;
const LATENCY_WINDOW_MS = 500;

/** A command to the player whose latency is being measured. */
interface Restart {
  /** Laps share a target, so their latency varies less than that of seeks. */
  kind: 'start' | 'seek' | 'lap';
  positionMs: number;
  timeMs: number;
}

interface Latency {
  rate: number;
  durationMs: number;
}

/** Keeps the clock model in step with a player, or runs it free. */
export class MediaClock {
  state: ClockState = INITIAL_CLOCK;
  isFreeRunning = false;
  /** Increments whenever earlier predictions of the position become invalid. */
  revision = 0;
  /** The cause of the latest discontinuity, if it was a start, seek or lap. */
  restart?: Restart;
  private latencies: Partial<Record<Restart['kind'], Latency>> = {};
  private player: PlayerHandle | null = null;
  private readonly poller = new PositionPoller(reading =>
    this.addReading(reading),
  );

  constructor(private readonly onChange: () => void) {}

  /** How long the player last took to move after `start`, at any rate. */
  get startLatencyMs(): number {
    return this.latencies.start?.durationMs ?? 0;
  }

  /** Moves a newly loaded `player` to the clock's position. */
  setPlayer(player: PlayerHandle | null): void {
    if (player !== this.player) {
      this.player = player;
      this.latencies = {};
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
    this.waitForPlayer('start');
  }

  /** The player stops later than the clock, so it is moved back as well. */
  pauseAt(positionMs: number): void {
    // The `paused` prop arrives a render later, and the player would run on.
    this.player?.pause();
    this.state = {...this.state, phase: 'paused'};
    this.seekTo(positionMs);
  }

  seekTo(positionMs: number): void {
    this.player?.seekTo(positionMs);
    this.restartFrom(seekClock(this.state, positionMs, Date.now()), 'seek');
  }

  /** Starts the next lap as of `timeMs`, when the previous one ended. */
  wrapTo(startMs: number, timeMs: number, shouldPause: boolean): void {
    if (shouldPause) {
      this.player?.pause();
    }
    this.player?.seekTo(startMs);
    if (!shouldPause) {
      // A player that has reached the end of its file has paused itself.
      this.player?.resume();
    }
    this.restartFrom(
      {
        ...wrapClock(this.state, startMs, timeMs),
        phase: shouldPause ? 'paused' : 'waiting',
      },
      'lap',
    );
  }

  /** How long the player last took to move after `kind` at this rate, or null. */
  getLatencyMs(kind: Restart['kind']): number | null {
    if (this.isFreeRunning) {
      return 0;
    }
    const latency = this.latencies[kind];
    return latency?.rate === this.state.rate ? latency.durationMs : null;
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
    if (this.restart && this.state.phase === 'running') {
      this.measureLatency(this.restart);
    }
    if (this.state.phase !== previousState.phase) {
      this.restartPolling();
    }
    if (this.state !== previousState) {
      this.onChange();
    }
  }

  private waitForPlayer(kind?: Restart['kind']): void {
    this.restartFrom(
      updateClock(this.state, {phase: 'waiting'}, Date.now()),
      kind,
    );
  }

  /** Repeats on each early reading, since a player may move and then stall. */
  private measureLatency(restart: Restart): void {
    const {anchorTimeMs, anchorPositionMs, rate} = this.state;
    const elapsedMs = anchorTimeMs - restart.timeMs;
    if (elapsedMs > LATENCY_WINDOW_MS) {
      return;
    }
    const playedMs = (anchorPositionMs - restart.positionMs) / rate;
    const durationMs = clamp(elapsedMs - playedMs, 0, MAX_LATENCY_MS);
    this.latencies[restart.kind] = {rate, durationMs};
  }

  /** Unless paused, waits for the player to move or runs free at once. */
  private restartFrom(state: ClockState, kind?: Restart['kind']): void {
    const activePhase = this.isFreeRunning ? 'running' : 'waiting';
    this.applyDiscontinuity(
      state.phase === 'paused' ? state : {...state, phase: activePhase},
      kind && {kind, positionMs: state.anchorPositionMs, timeMs: Date.now()},
    );
  }

  private applyDiscontinuity(state: ClockState, restart?: Restart): void {
    this.state = state;
    this.restart = restart;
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
