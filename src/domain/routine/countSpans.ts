import type {TimeRange} from '../clock/types';
import {findSectionIndex, getBeatDurationMs} from '../count/beatMath';
import {snapToCount} from '../count/snapToCount';
import type {CountSection} from '../count/types';

// A rest is measured at its stored `bpm`, so that a clip keeps a length in it.

/** The fractional number of counts in `span`, across tempo changes. */
export function measureCounts(
  sections: readonly CountSection[],
  span: TimeRange,
): number {
  'worklet';
  let total = 0;
  for (let index = 0; index < sections.length; index += 1) {
    const startMs = Math.max(span.startMs, sections[index].startMs);
    const endMs = Math.min(
      span.endMs,
      sections[index + 1]?.startMs ?? Infinity,
    );
    total +=
      Math.max(0, endMs - startMs) / getBeatDurationMs(sections[index].bpm);
  }
  return total;
}

/** The unrounded time `countOffset` counts from `positionMs`; may be negative. */
function addCounts(
  sections: readonly CountSection[],
  positionMs: number,
  countOffset: number,
): number {
  'worklet';
  let remainingCounts =
    measureCounts(sections, {startMs: 0, endMs: positionMs}) + countOffset;
  let index = 0;
  for (; index < sections.length - 1; index += 1) {
    const lengthMs = sections[index + 1].startMs - sections[index].startMs;
    const sectionCounts = lengthMs / getBeatDurationMs(sections[index].bpm);
    if (remainingCounts < sectionCounts) {
      break;
    }
    remainingCounts -= sectionCounts;
  }
  return (
    sections[index].startMs +
    remainingCounts * getBeatDurationMs(sections[index].bpm)
  );
}

/** The count nearest `countOffset` counts from `positionMs`, at or after 0. */
export function offsetByCounts(
  sections: readonly CountSection[],
  positionMs: number,
  countOffset: number,
): number {
  'worklet';
  return snapToCount(
    sections,
    Math.max(0, addCounts(sections, positionMs, countOffset)),
  );
}

/** Moves `span` to `startMs`, keeping its number of counts (at least one). */
export function moveSpan(
  sections: readonly CountSection[],
  span: TimeRange,
  startMs: number,
): TimeRange {
  'worklet';
  const countLength = Math.max(1, measureCounts(sections, span));
  return {startMs, endMs: offsetByCounts(sections, startMs, countLength)};
}

export function getSectionAt(
  sections: readonly CountSection[],
  positionMs: number,
): CountSection {
  return sections[Math.max(0, findSectionIndex(sections, positionMs))];
}
