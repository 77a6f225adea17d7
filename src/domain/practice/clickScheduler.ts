import {getMediaPositionMs} from '../clock/clockModel';
import type {Transport} from '../clock/Transport';
import type {CountSection} from '../count/types';
import {listClicks, type ClickKind} from './clicks';

const SCHEDULE_INTERVAL_MS = 40;
/** The longest stall of the JavaScript thread that leaves the click on time. */
const LOOKAHEAD_MS = 200;
/** A click that is later than this is dropped. */
const MAX_LATENESS_MS = 60;

/** Schedules a click on the audio clock and returns its cancel function. */
export type ScheduleClick = (kind: ClickKind, delayMs: number) => () => void;

interface PendingClick {
  positionMs: number;
  timeMs: number;
  cancel(): void;
}

/** Keeps clicks scheduled ahead of `transport`. Returns the stop function. */
export function startClickScheduler(
  transport: Transport,
  sections: readonly CountSection[],
  scheduleClick: ScheduleClick,
): () => void {
  const {clock} = transport;
  let {revision} = clock;
  let scheduledUntilMs = getMediaPositionMs(clock.state, Date.now());
  let pendingClicks: PendingClick[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelPendingClicks(): void {
    pendingClicks.forEach(click => click.cancel());
    pendingClicks = [];
  }

  function scheduleAhead(): void {
    clearTimeout(timer);
    const nowMs = Date.now();
    const {phase, rate, anchorPositionMs} = clock.state;
    pendingClicks = pendingClicks.filter(click => click.timeMs > nowMs);
    if (revision !== clock.revision) {
      revision = clock.revision;
      scheduledUntilMs = anchorPositionMs;
      cancelPendingClicks();
    }
    if (phase !== 'running') {
      return;
    }
    const mediaPositionMs = getMediaPositionMs(clock.state, nowMs);
    const endMs = Math.min(
      mediaPositionMs + LOOKAHEAD_MS * rate,
      transport.getActiveRange().endMs,
    );
    for (const {positionMs, kind} of listClicks(sections, {
      startMs: scheduledUntilMs,
      endMs,
    })) {
      const delayMs = (positionMs - mediaPositionMs) / rate;
      if (delayMs >= -MAX_LATENESS_MS) {
        const cancel = scheduleClick(kind, Math.max(0, delayMs));
        pendingClicks.push({positionMs, timeMs: nowMs + delayMs, cancel});
      }
    }
    scheduledUntilMs = Math.max(scheduledUntilMs, endMs);
    timer = setTimeout(scheduleAhead, SCHEDULE_INTERVAL_MS);
  }

  const unsubscribe = transport.subscribe(scheduleAhead);
  scheduleAhead();
  return () => {
    unsubscribe();
    clearTimeout(timer);
    cancelPendingClicks();
  };
}

/** Sounds each count-in of `transport`. Returns the stop function. */
export function startCountInScheduler(
  transport: Transport,
  scheduleClick: ScheduleClick,
): () => void {
  let scheduledCountIn = transport.countIn;
  let cancelFunctions: (() => void)[] = [];

  function cancelClicks(): void {
    cancelFunctions.forEach(cancel => cancel());
    cancelFunctions = [];
  }

  const unsubscribe = transport.subscribe(() => {
    const {countIn} = transport;
    if (countIn === scheduledCountIn) {
      return;
    }
    scheduledCountIn = countIn;
    cancelClicks();
    if (countIn) {
      cancelFunctions = countIn.counts.map((_count, index) =>
        scheduleClick('beat', index * countIn.intervalMs),
      );
    }
  });
  return () => {
    unsubscribe();
    cancelClicks();
  };
}
