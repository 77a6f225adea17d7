export type ReferenceType = 'move' | 'set' | 'routine';

export interface HealthReadings {
  avgHr?: number;
  calories?: number;
  /** Minutes per 5 BPM heart-rate band, keyed by the band's lower bound. */
  minutesByHeartRateBand?: Record<string, number>;
}

export interface PracticeSession {
  id: string;
  refType: ReferenceType;
  refId: string;
  /** Copied, so that history outlives the referenced item. */
  refName: string;
  startedAt: string;
  endedAt: string;
  /** YYYY-MM-DD in the time zone where the practice started. */
  localDate: string;
  /** Foreground time only. Milliseconds, so 4:59 never rounds to 5 minutes. */
  durationMs: number;
  speed: number;
  /** Omitted from snapshots. */
  health?: HealthReadings;
}
