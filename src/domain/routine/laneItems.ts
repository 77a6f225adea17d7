import type {TimeRange} from '../clock/types';
import {snapToCount} from '../count/snapToCount';
import type {CountSection} from '../count/types';
import {putClip} from './clipEdits';
import {offsetByCounts} from './countSpans';
import {putCue} from './cueEdits';
import {dragSpan, type DragHandle} from './dragSpan';
import {acceptEdit, type EditResult} from './editResult';
import type {Cue, Routine, TimelineClip} from './types';

/** A clip or a cue, reduced to what selecting and dragging need. */
export interface LaneItem extends TimeRange {
  kind: 'clip' | 'cue';
  id: string;
  /** A clip's track. Cues use the lane after the last track. */
  lane: number;
}

export interface DragTarget {
  item: LaneItem;
  handle: DragHandle;
}

interface DragBounds {
  sections: readonly CountSection[];
  durationMs: number;
  trackCount: number;
}

export function getClipItem({
  id,
  track,
  startMs,
  endMs,
}: TimelineClip): LaneItem {
  return {kind: 'clip', id, lane: track, startMs, endMs};
}

export function getCueItem(
  {id, atMs, durationMs}: Cue,
  lane: number,
): LaneItem {
  return {kind: 'cue', id, lane, startMs: atMs, endMs: atMs + durationMs};
}

/** Edge handles lie mostly outside the item, so a short item keeps a body. */
export function findHandleAt(
  item: TimeRange,
  positionMs: number,
  handleLengthMs: number,
): DragHandle | null {
  'worklet';
  const insideMs = Math.min(handleLengthMs, item.endMs - item.startMs) / 4;
  const outsideMs = handleLengthMs - insideMs;
  if (
    positionMs < item.startMs - outsideMs ||
    positionMs > item.endMs + outsideMs
  ) {
    return null;
  }
  if (positionMs < item.startMs + insideMs) {
    return 'start';
  }
  return positionMs > item.endMs - insideMs ? 'end' : 'body';
}

export function dragItem(
  {sections, durationMs, trackCount}: DragBounds,
  {item, handle}: DragTarget,
  deltaMs: number,
  pointerLane: number,
): LaneItem {
  'worklet';
  if (item.kind === 'cue' && handle === 'body') {
    const startMs = Math.min(
      snapToCount(sections, Math.max(0, item.startMs + deltaMs)),
      offsetByCounts(sections, durationMs - 1, -0.5),
    );
    return {...item, startMs, endMs: startMs + item.endMs - item.startMs};
  }
  return {
    ...item,
    ...dragSpan(sections, durationMs, item, handle, deltaMs),
    lane:
      handle === 'body'
        ? Math.min(Math.max(pointerLane, 0), trackCount - 1)
        : item.lane,
  };
}

export function dropItem(
  routine: Routine,
  {id, lane, startMs, endMs}: LaneItem,
): EditResult {
  const clip = routine.clips.find(other => other.id === id);
  if (clip) {
    return putClip(routine, {...clip, track: lane, startMs, endMs});
  }
  const cue = routine.cues.find(other => other.id === id);
  return cue
    ? putCue(routine, {...cue, atMs: startMs, durationMs: endMs - startMs})
    : acceptEdit(routine);
}
