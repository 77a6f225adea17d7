import differenceBy from 'lodash/differenceBy';
import remove from 'lodash/remove';
import {getMediaPositionMs} from '../clock/clockModel';
import type {Transport} from '../clock/Transport';
import type {CountSection} from '../count/types';
import {listClicks, type ClickKind} from './clicks';

const SCHEDULE_INTERVAL_MS = 40;
/** The longest stall of the JavaScript thread that leaves the click on time. */
const LOOKAHEAD_MS = 200;
/** A click that is later than this is dropped. */
const MAX_LATENESS_MS = 60;
/** A click this soon after a start or seek is timed by the player's last latency. */
const RESTART_WINDOW_MS = 40;
const MAX_DRIFT_MS = 10;
/** A click that is due sooner may already be in the output buffer. */
const MIN_CANCEL_LEAD_MS = 50;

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
  /** The first click of the next lap, once it is scheduled. */
  let lapClick: PendingClick | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getDelayMs(positionMs: number, nowMs: number): number {
    return (
      (positionMs - getMediaPositionMs(clock.state, nowMs)) / clock.state.rate
    );
  }

  /** Cancels the clicks that a jump, a correction or a new loop has made wrong. */
  function cancelStaleClicks(nowMs: number, hasJumped: boolean): void {
    remove(pendingClicks, click => click.timeMs < nowMs);
    const staleClicks = remove(
      pendingClicks,
      ({positionMs, timeMs}) =>
        timeMs - nowMs >= MIN_CANCEL_LEAD_MS &&
        (hasJumped ||
          positionMs >= transport.getActiveRange().endMs ||
          Math.abs(timeMs - nowMs - getDelayMs(positionMs, nowMs)) >
            MAX_DRIFT_MS),
    );
    staleClicks.forEach(click => click.cancel());
    scheduledUntilMs = hasJumped
      ? clock.state.anchorPositionMs
      : Math.min(
          scheduledUntilMs,
          ...staleClicks.map(click => click.positionMs),
        );
  }

  /** Waiting until the player is seen moving would make this click late. */
  function scheduleRestartClick(): void {
    const latencyMs = clock.restart
      ? clock.getLatencyMs(clock.restart.kind)
      : null;
    const {anchorPositionMs, rate} = clock.state;
    const endMs = anchorPositionMs + RESTART_WINDOW_MS * rate;
    const [click] = listClicks(sections, {startMs: scheduledUntilMs, endMs});
    if (click && latencyMs !== null) {
      scheduleClick(
        click.kind,
        latencyMs + (click.positionMs - anchorPositionMs) / rate,
      );
      scheduledUntilMs = click.positionMs + 1;
    }
  }

  /** Schedules across the end of a loop, where a free clock has no gap. */
  function scheduleLapClick(nowMs: number): void {
    const startMs = transport.getNextLapStartMs();
    const lapEndDelayMs = getDelayMs(transport.getActiveRange().endMs, nowMs);
    if (lapClick || startMs === null || lapEndDelayMs > LOOKAHEAD_MS) {
      return;
    }
    const latencyMs = clock.getLatencyMs('lap') ?? clock.getLatencyMs('seek');
    const [click] = listClicks(sections, {startMs, endMs: startMs + 1});
    if (click && latencyMs !== null) {
      const delayMs = Math.max(0, lapEndDelayMs) + latencyMs;
      const cancel = scheduleClick(click.kind, delayMs);
      lapClick = {positionMs: startMs, timeMs: nowMs + delayMs, cancel};
    }
  }

  /** Keeps the lap's click if its lap has begun, and cancels it if none will. */
  function reconcileLapClick(nowMs: number, hasJumped: boolean): void {
    if (!lapClick || lapClick.timeMs < nowMs - LOOKAHEAD_MS) {
      lapClick = null;
      return;
    }
    const {positionMs, timeMs, cancel} = lapClick;
    const {phase, anchorPositionMs} = clock.state;
    if (hasJumped && phase !== 'paused' && anchorPositionMs === positionMs) {
      scheduledUntilMs = positionMs + 1;
      lapClick = null;
    } else if (
      timeMs - nowMs >= MIN_CANCEL_LEAD_MS &&
      (hasJumped || transport.getNextLapStartMs() !== positionMs)
    ) {
      cancel();
      lapClick = null;
    }
  }

  function scheduleAhead(): void {
    clearTimeout(timer);
    const nowMs = Date.now();
    const hasJumped = revision !== clock.revision;
    revision = clock.revision;
    cancelStaleClicks(nowMs, hasJumped);
    reconcileLapClick(nowMs, hasJumped);
    if (hasJumped && clock.state.phase === 'waiting') {
      scheduleRestartClick();
    }
    if (clock.state.phase !== 'running') {
      return;
    }
    const endMs = Math.min(
      getMediaPositionMs(clock.state, nowMs + LOOKAHEAD_MS),
      transport.getActiveRange().endMs,
    );
    const dueClicks = listClicks(sections, {startMs: scheduledUntilMs, endMs});
    for (const {positionMs, kind} of differenceBy(
      dueClicks,
      pendingClicks,
      'positionMs',
    )) {
      const delayMs = getDelayMs(positionMs, nowMs);
      if (delayMs >= -MAX_LATENESS_MS) {
        const cancel = scheduleClick(kind, Math.max(0, delayMs));
        pendingClicks.push({positionMs, timeMs: nowMs + delayMs, cancel});
      }
    }
    scheduledUntilMs = Math.max(scheduledUntilMs, endMs);
    scheduleLapClick(nowMs);
    timer = setTimeout(scheduleAhead, SCHEDULE_INTERVAL_MS);
  }

  const unsubscribe = transport.subscribe(scheduleAhead);
  scheduleAhead();
  return () => {
    unsubscribe();
    clearTimeout(timer);
    pendingClicks.forEach(click => click.cancel());
    lapClick?.cancel();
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
