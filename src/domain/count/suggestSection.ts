import {findSectionIndex} from './beatMath';
import {createSection} from './section';
import {snapToCount} from './snapToCount';
import type {CountSection} from './types';

/** A new section on the count nearest `positionMs`, counted like the current one. */
export function suggestSection(
  sections: readonly CountSection[],
  positionMs: number,
): CountSection {
  const {bpm, beatsPerCount, subdivision, silentCounts} =
    sections[findSectionIndex(sections, positionMs)];
  return createSection({
    startMs: snapToCount(sections, positionMs),
    bpm,
    beatsPerCount,
    subdivision,
    silentCounts,
  });
}
