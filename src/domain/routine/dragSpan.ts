import type {TimeRange} from '../clock/types';
import {snapToCount} from '../count/snapToCount';
import type {CountSection} from '../count/types';
import {measureCounts, moveSpan, offsetByCounts} from './countSpans';

export type DragHandle = 'body' | 'start' | 'end';

function dragBody(
  sections: readonly CountSection[],
  durationMs: number,
  span: TimeRange,
  deltaMs: number,
): TimeRange {
  'worklet';
  const latestStartMs = offsetByCounts(
    sections,
    durationMs,
    -Math.max(1, measureCounts(sections, span)),
  );
  const startMs = snapToCount(sections, Math.max(0, span.startMs + deltaMs));
  const moved = moveSpan(sections, span, Math.min(startMs, latestStartMs));
  return {startMs: moved.startMs, endMs: Math.min(moved.endMs, durationMs)};
}

/**
 * The span after dragging `handle` by `deltaMs`: snapped to counts, at least one
 * count long, and within `durationMs`.
 */
export function dragSpan(
  sections: readonly CountSection[],
  durationMs: number,
  span: TimeRange,
  handle: DragHandle,
  deltaMs: number,
): TimeRange {
  'worklet';
  if (handle === 'body') {
    return dragBody(sections, durationMs, span, deltaMs);
  }
  if (handle === 'start') {
    const startMs = snapToCount(sections, Math.max(0, span.startMs + deltaMs));
    const latestStartMs = offsetByCounts(sections, span.endMs, -1);
    return {startMs: Math.min(startMs, latestStartMs), endMs: span.endMs};
  }
  const endMs = snapToCount(sections, Math.max(0, span.endMs + deltaMs));
  const earliestEndMs = offsetByCounts(sections, span.startMs, 1);
  return {
    startMs: span.startMs,
    endMs: Math.min(Math.max(endMs, earliestEndMs), durationMs),
  };
}
