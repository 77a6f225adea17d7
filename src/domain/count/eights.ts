import {countBeats, getCountNumber, getStepTimeMs} from './beatMath';
import type {CountSection, Eight} from './types';

export function getSectionEndMs(
  sections: readonly CountSection[],
  sectionIndex: number,
  durationMs: number,
): number {
  return Math.min(sections[sectionIndex + 1]?.startMs ?? Infinity, durationMs);
}

/** Every numbered eight before `durationMs`, in order. */
export function listEights(
  sections: readonly CountSection[],
  durationMs: number,
): Eight[] {
  const eights: Eight[] = [];
  sections.forEach((section, sectionIndex) => {
    const sectionEndMs = getSectionEndMs(sections, sectionIndex, durationMs);
    const sectionBeatCount = countBeats(section, sectionEndMs);
    let firstBeatIndex = 0;
    while (firstBeatIndex < sectionBeatCount) {
      const firstCount = getCountNumber(section, firstBeatIndex);
      const nextBeatIndex = Math.min(
        firstBeatIndex + section.beatsPerCount - firstCount + 1,
        sectionBeatCount,
      );
      eights.push({
        number: eights.length + 1,
        sectionIndex,
        startMs: getStepTimeMs(section, firstBeatIndex),
        endMs:
          nextBeatIndex === sectionBeatCount
            ? sectionEndMs
            : getStepTimeMs(section, nextBeatIndex),
        firstBeatIndex,
        firstCount,
        beatCount: nextBeatIndex - firstBeatIndex,
      });
      firstBeatIndex = nextBeatIndex;
    }
  });
  return eights;
}
