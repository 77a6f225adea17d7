import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import {MINUTE_MS} from '../timeUnits';
import {getLocalDay} from './calendar';

/** After a longer interruption, the next play starts a new practice. */
const MAX_GAP_MS = 30 * MINUTE_MS;
const MIN_GAP_MS = 1000;

export type ReferenceType = 'move' | 'set' | 'routine';

/** In milliseconds since the Unix epoch. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface HealthReadings {
  avgHr?: number;
  calories?: number;
  /** Minutes per 5 BPM heart-rate band, keyed by the band's lower bound. */
  minutesByHeartRateBand?: Record<string, number>;
  /** The time of the last read. Absent while a watch may still be syncing. */
  settledAt?: string;
}

export interface PracticeDetails {
  refType: ReferenceType;
  refId: string;
  /** Copied, so that history outlives the referenced item. */
  refName: string;
  speed: number;
}

export interface PracticeSession extends PracticeDetails {
  id: string;
  startedAt: string;
  endedAt: string;
  /** YYYY-MM-DD in the time zone where the practice started. */
  localDate: string;
  utcOffsetMinutes?: number;
  /** Foreground time only. Milliseconds, so 4:59 never rounds to 5 minutes. */
  durationMs: number;
  /** The uncounted intervals between `startedAt` and `endedAt`, in order. */
  gaps?: TimeInterval[];
  /** Omitted from snapshots. */
  health?: HealthReadings;
}

export function createPractice(
  id: string,
  details: PracticeDetails,
  nowMs: number,
): PracticeSession {
  const startedAt = new Date(nowMs).toISOString();
  return {
    id,
    ...details,
    ...getLocalDay(nowMs),
    startedAt,
    endedAt: startedAt,
    durationMs: 0,
  };
}

export function extendPractice(
  practice: PracticeSession,
  elapsedMs: number,
): PracticeSession {
  return {
    ...practice,
    endedAt: new Date(Date.parse(practice.endedAt) + elapsedMs).toISOString(),
    durationMs: practice.durationMs + elapsedMs,
  };
}

/** Records the gap up to `nowMs`. Returns undefined if it is too long to resume. */
export function resumePractice(
  practice: PracticeSession,
  nowMs: number,
): PracticeSession | undefined {
  const gap = {startMs: Date.parse(practice.endedAt), endMs: nowMs};
  const gapMs = gap.endMs - gap.startMs;
  if (Math.abs(gapMs) > MAX_GAP_MS) {
    return undefined;
  }
  if (gapMs < MIN_GAP_MS) {
    return practice;
  }
  return {
    ...practice,
    endedAt: new Date(nowMs).toISOString(),
    gaps: [...(practice.gaps ?? []), gap],
  };
}

export function listCountedIntervals({
  startedAt,
  endedAt,
  gaps = [],
}: PracticeSession): TimeInterval[] {
  const startTimes = [Date.parse(startedAt), ...gaps.map(gap => gap.endMs)];
  const endTimes = [...gaps.map(gap => gap.startMs), Date.parse(endedAt)];
  return startTimes.map((startMs, index) => ({
    startMs,
    endMs: endTimes[index],
  }));
}

/** Rounds down, so that a total of 4:59 is 4 minutes. */
export function sumWholeMinutes(practices: readonly PracticeSession[]): number {
  return Math.floor(sumBy(practices, 'durationMs') / MINUTE_MS);
}

export function sortNewestFirst(
  practices: readonly PracticeSession[],
): PracticeSession[] {
  return orderBy(practices, 'startedAt', 'desc');
}
