import {findSectionIndex, getBeatPosition, getStepTimeMs} from './beatMath';
import type {CountSection} from './types';

/**
 * The time of the count nearest `positionMs`. A position in a rest is kept,
 * unless it is within half a step of the following counted section.
 */
export function snapToCount(
  sections: readonly CountSection[],
  positionMs: number,
  stepsPerBeat: number = 1,
): number {
  'worklet';
  const sectionIndex = findSectionIndex(sections, positionMs);
  const section: CountSection | undefined = sections[sectionIndex];
  const nextSection: CountSection | undefined = sections[sectionIndex + 1];
  if (section?.kind !== 'counted') {
    const isNearNextSection =
      nextSection?.kind === 'counted' &&
      getBeatPosition(nextSection, positionMs, stepsPerBeat) >= -0.5;
    return isNearNextSection
      ? nextSection.startMs
      : Math.max(0, Math.round(positionMs));
  }
  const stepIndex = Math.floor(
    getBeatPosition(section, positionMs, stepsPerBeat),
  );
  const previousMs = getStepTimeMs(section, stepIndex, stepsPerBeat);
  const nextMs = Math.min(
    getStepTimeMs(section, stepIndex + 1, stepsPerBeat),
    nextSection?.startMs ?? Infinity,
  );
  return positionMs - previousMs < nextMs - positionMs ? previousMs : nextMs;
}
