import {
  countEights,
  findSectionIndex,
  getBeatOffset,
  getBeatPosition,
  getCountNumber,
} from './beatMath';
import type {Count, CountSection, Subdivision} from './types';

/** The syllables spoken after the beat's numeral. */
export const SUBDIVISION_SYLLABLES: Record<Subdivision, readonly string[]> = {
  none: [],
  eighth: ['&'],
  triplet: ['&', 'a'],
  sixteenth: ['e', '&', 'a'],
};

export function getStepsPerBeat(subdivision: Subdivision): number {
  'worklet';
  return SUBDIVISION_SYLLABLES[subdivision].length + 1;
}

function getLeadInCount(
  sections: readonly CountSection[],
  sectionIndex: number,
  positionMs: number,
): Count | null {
  'worklet';
  const section: CountSection | undefined = sections[sectionIndex];
  if (section?.kind !== 'counted') {
    return null;
  }
  const beatIndex = Math.floor(getBeatPosition(section, positionMs));
  if (beatIndex < -section.beatsPerCount) {
    return null;
  }
  const count = getCountNumber(section, beatIndex);
  return {
    eight: null,
    count,
    subdivisionIndex: 0,
    label: String(count),
    leadIn: true,
    sectionIndex,
  };
}

function countEightsBefore(
  sections: readonly CountSection[],
  sectionIndex: number,
): number {
  'worklet';
  let total = 0;
  for (let index = 0; index < sectionIndex; index += 1) {
    total += countEights(sections[index], sections[index + 1].startMs);
  }
  return total;
}

/** The count displayed at `positionMs`, or null in a rest. */
export function countAt(
  sections: readonly CountSection[],
  positionMs: number,
): Count | null {
  'worklet';
  const sectionIndex = findSectionIndex(sections, positionMs);
  const section: CountSection | undefined = sections[sectionIndex];
  if (section?.kind !== 'counted') {
    return getLeadInCount(sections, sectionIndex + 1, positionMs);
  }
  const stepsPerBeat = getStepsPerBeat(section.subdivision);
  const stepIndex = Math.floor(
    getBeatPosition(section, positionMs, stepsPerBeat),
  );
  const beatIndex = Math.floor(stepIndex / stepsPerBeat);
  const subdivisionIndex = stepIndex % stepsPerBeat;
  const count = getCountNumber(section, beatIndex);
  const cycleIndex = Math.floor(
    (beatIndex + getBeatOffset(section)) / section.beatsPerCount,
  );
  return {
    eight: countEightsBefore(sections, sectionIndex) + cycleIndex + 1,
    count,
    subdivisionIndex,
    label:
      subdivisionIndex === 0
        ? String(count)
        : SUBDIVISION_SYLLABLES[section.subdivision][subdivisionIndex - 1],
    leadIn: false,
    sectionIndex,
  };
}
