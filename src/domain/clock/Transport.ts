import {getHeardPositionMs, getMediaPositionMs} from './clockModel';
import {CountInTimer} from './CountInTimer';
import {MediaClock} from './MediaClock';
import {PAGE_LINK_DURATION_MS} from './sources';
import {
  clampToRange,
  intersectRanges,
  isInRange,
  limitRange,
  UNBOUNDED_RANGE,
} from './timeRange';
import type {
  ActiveCountIn,
  CountIn,
  PlaybackError,
  PlaybackSource,
  PlaybackState,
  PlayerHandle,
  TimeRange,
  TransportCallbacks,
} from './types';

/** An end event this soon after a boundary reports that same boundary. */
const STALE_END_WINDOW_MS = 500;

/** Play, pause, seek, loop and count-in, on top of one `MediaClock`. */
export class Transport {
  state: PlaybackState = {
    isPlaying: false,
    rate: 1,
    loop: null,
    durationMs: 0,
    status: 'loading',
    error: null,
  };

  callbacks: TransportCallbacks = {};
  readonly clock = new MediaClock(() => {
    this.scheduleBoundary();
    this.notifyListeners();
  });
  private trim = UNBOUNDED_RANGE;
  private boundaryTimer?: ReturnType<typeof setTimeout>;
  private boundaryTimeMs = -Infinity;
  private readonly countInTimer = new CountInTimer(() => this.clock.start());
  private readonly listeners = new Set<() => void>();

  get countIn(): ActiveCountIn | null {
    return this.countInTimer.activeCountIn;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getPositionMs = (): number =>
    getHeardPositionMs(this.clock.state, Date.now());

  /** The loop if there is one, or else all that can be played. */
  getActiveRange(): TimeRange {
    return this.state.loop ?? this.getPlayableRange();
  }

  /** Null without a loop, and when a count-in separates the laps. */
  getNextLapStartMs(): number | null {
    const {loop} = this.state;
    return loop && !this.callbacks.getCountIn?.(loop.startMs)
      ? loop.startMs
      : null;
  }

  play = (): void => {
    if (this.state.isPlaying || this.state.status === 'error') {
      return;
    }
    const {startMs, endMs} = this.getActiveRange();
    if (this.getPositionMs() >= endMs - 1) {
      this.clock.seekTo(startMs);
    }
    this.updateState({isPlaying: true});
    if (this.state.status === 'ready') {
      this.startPlayback();
    }
  };

  pause = (): void => {
    if (this.state.isPlaying) {
      this.stopAt(Math.floor(this.getPositionMs()));
    }
  };

  /** A target outside the loop ends the loop. */
  seekTo = (positionMs: number): void => {
    const targetMs = clampToRange(this.getPlayableRange(), positionMs);
    if (this.state.loop && !isInRange(this.state.loop, targetMs)) {
      this.setLoop(null);
    }
    const wasCountingIn = this.countInTimer.isPending;
    this.countInTimer.cancel();
    this.clock.seekTo(targetMs);
    if (wasCountingIn) {
      this.startPlayback();
    }
  };

  setRate = (rate: number): void => {
    if (rate !== this.state.rate) {
      this.updateState({rate});
      this.clock.setRate(rate);
      if (this.countInTimer.isPending) {
        this.startPlayback();
      }
    }
  };

  /** Seeks to the loop's start unless the position is already inside it. */
  setLoop = (range: TimeRange | null): void => {
    const positionMs = this.getPositionMs();
    const loop = range && intersectRanges(range, this.getPlayableRange());
    this.updateState({loop});
    const activeRange = this.getActiveRange();
    this.clock.configure({maxPositionMs: clampToRange(activeRange, Infinity)});
    if (!isInRange(activeRange, positionMs)) {
      this.seekTo(loop ? loop.startMs : positionMs);
    }
  };

  setTrim(trim: TimeRange): void {
    this.trim = trim;
    this.setLoop(this.state.loop);
  }

  /** Resets everything but the rate for a new source. */
  openSource(
    source: PlaybackSource,
    trim: TimeRange,
    positionMs: number,
  ): void {
    this.clock.isFreeRunning = source.kind === 'silent';
    this.updateState({
      loop: null,
      durationMs: source.durationMs ?? 0,
      status: source.kind === 'silent' ? 'ready' : 'loading',
      error: null,
    });
    this.setTrim(trim);
    this.stopAt(clampToRange(this.getPlayableRange(), positionMs));
  }

  handleLoad(player: PlayerHandle, durationMs: number): void {
    const isStartPending =
      this.state.isPlaying && this.state.status === 'loading';
    this.updateState({
      status: 'ready',
      durationMs: durationMs || this.state.durationMs,
    });
    this.setTrim(this.trim);
    this.clock.setPlayer(player);
    if (isStartPending) {
      this.startPlayback();
    }
  }

  handleError(error: PlaybackError): void {
    this.pause();
    if (error === 'notMedia') {
      this.openSource(
        {kind: 'silent', durationMs: PAGE_LINK_DURATION_MS},
        this.trim,
        0,
      );
      this.updateState({error});
    } else {
      this.updateState({status: 'error', error});
    }
  }

  handleMediaEnd(): void {
    const nowMs = Date.now();
    const isStale = nowMs - this.boundaryTimeMs < STALE_END_WINDOW_MS;
    if (this.clock.state.phase !== 'paused' && !isStale) {
      this.handleBoundary(nowMs);
    }
  }

  retryLoad = (): void => this.updateState({status: 'loading', error: null});

  private getPlayableRange(): TimeRange {
    return limitRange(this.trim, this.state.durationMs);
  }

  private startPlayback(): void {
    this.countInTimer.cancel();
    const positionMs = this.getPositionMs();
    const countIn = this.callbacks.getCountIn?.(positionMs);
    if (!countIn) {
      this.clock.start();
      return;
    }
    const startMs = clampToRange(this.getActiveRange(), countIn.startMs);
    if (startMs !== positionMs) {
      this.clock.seekTo(startMs);
    }
    this.startCountIn(countIn);
  }

  private startCountIn(countIn: CountIn): void {
    const {state, startLatencyMs} = this.clock;
    // A range that begins in mid-beat starts after `countIn.startMs`.
    const delayMs = countIn.delayMs + state.anchorPositionMs - countIn.startMs;
    this.countInTimer.start({...countIn, delayMs}, state.rate, startLatencyMs);
    this.notifyListeners();
  }

  private stopAt(positionMs: number): void {
    this.countInTimer.cancel();
    this.clock.pauseAt(positionMs);
    this.updateState({isPlaying: false});
  }

  /** Predicts the end of the range, since a callback would report it late. */
  private scheduleBoundary(): void {
    clearTimeout(this.boundaryTimer);
    const {state} = this.clock;
    const {endMs} = this.getActiveRange();
    if (state.phase === 'running' && Number.isFinite(endMs)) {
      const nowMs = Date.now();
      const delayMs = Math.max(
        0,
        (endMs - getMediaPositionMs(state, nowMs)) / state.rate,
      );
      this.boundaryTimer = setTimeout(
        () => this.handleBoundary(Math.min(nowMs + delayMs, Date.now())),
        delayMs,
      );
    }
  }

  private handleBoundary(timeMs: number): void {
    const {loop} = this.state;
    this.boundaryTimeMs = timeMs;
    if (!loop) {
      this.stopAt(this.clock.state.maxPositionMs);
      this.callbacks.onEnd?.();
      return;
    }
    this.callbacks.onLap?.();
    const countIn = this.callbacks.getCountIn?.(loop.startMs);
    this.clock.wrapTo(loop.startMs, timeMs, Boolean(countIn));
    if (countIn) {
      this.startCountIn(countIn);
    }
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = {...this.state, ...changes};
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
