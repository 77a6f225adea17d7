import type {ActiveCountIn, CountIn} from './types';

/** Converts a count-in to wall-clock time, and reports when the media is due. */
export class CountInTimer {
  /** Outlives the timer, because the last counts may overlap the media. */
  activeCountIn: ActiveCountIn | null = null;
  isPending = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onMediaDue: () => void) {}

  /** Fires `latencyMs` early, so that the media is moving on the beat. */
  start(
    {counts, beatMs, delayMs}: CountIn,
    rate: number,
    latencyMs: number,
  ): void {
    this.cancel();
    this.activeCountIn = {
      counts,
      startTimeMs: Date.now(),
      intervalMs: beatMs / rate,
    };
    this.isPending = true;
    this.timer = setTimeout(
      () => {
        this.isPending = false;
        this.onMediaDue();
      },
      Math.max(0, delayMs / rate - latencyMs),
    );
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.activeCountIn = null;
    this.isPending = false;
  }
}
