import findLast from 'lodash/findLast';
import {countBeats, getCountNumber, getStepTimeMs} from './beatMath';
import {countAt} from './countAt';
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

/** The time of the first count 1, or 0 when there is none. */
export function findFirstOneMs(
  sections: readonly CountSection[],
  durationMs: number,
): number {
  const eights = listEights(sections, durationMs);
  return eights.find(eight => eight.firstCount === 1)?.startMs ?? 0;
}

/** Whether an edit left the last counted section in position but renumbered it. */
export function hasRenumberedEights(
  previousSections: readonly CountSection[],
  sections: readonly CountSection[],
): boolean {
  const [previousStartMs, startMs] = [previousSections, sections].map(
    list => findLast(list, {kind: 'counted'})?.startMs,
  );
  return (
    startMs !== undefined &&
    startMs === previousStartMs &&
    countAt(sections, startMs)?.eight !==
      countAt(previousSections, startMs)?.eight
  );
}
