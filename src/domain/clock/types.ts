/** Includes `startMs` and excludes `endMs`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export type PlaybackSource =
  | {
      kind: 'file';
      path: string;
      /** Used until the player reports a duration. */
      durationMs?: number;
      /** Treats a file that loads without a picture as undecodable. */
      requiresPicture?: boolean;
    }
  | {kind: 'url'; url: string; durationMs?: number}
  | {kind: 'silent'; durationMs: number};

export type PlaybackError =
  'offline' | 'deadLink' | 'notMedia' | 'missingFile' | 'undecodable';

export interface PlaybackState {
  /** Also true during a count-in and while buffering. */
  isPlaying: boolean;
  rate: number;
  loop: TimeRange | null;
  /** Length of the whole source, or 0 while unknown. */
  durationMs: number;
  status: 'loading' | 'ready' | 'error';
  /** `notMedia` leaves `status` ready, because the clock then runs free. */
  error: PlaybackError | null;
}

/** The commands that the clock needs from a mounted media player. */
export interface PlayerHandle {
  seekTo(positionMs: number): void;
  pause(): void;
  resume(): void;
  readPositionMs(): Promise<number>;
}

/** Durations are in media time. */
export interface CountIn {
  counts: number[];
  beatMs: number;
  /** The position that the media starts from. */
  startMs: number;
  /** From the first count until the media starts. */
  delayMs: number;
}

/** A count-in in progress, in wall-clock time. */
export interface ActiveCountIn {
  counts: number[];
  startTimeMs: number;
  intervalMs: number;
}

export interface TransportCallbacks {
  /** Called before play and between laps. Null starts without a count-in. */
  getCountIn?(positionMs: number): CountIn | null;
  /** Called at the end of each lap, before the next one starts. */
  onLap?(): void;
  /** Called after playback has stopped at the end of the range. */
  onEnd?(): void;
}
