import {countBeats, findSectionIndex, getBeatPosition} from '../count/beatMath';
import type {CountSection} from '../count/types';

/** The next section's BPM during the last cycle of counts before it differs. */
export function findUpcomingBpm(
  sections: readonly CountSection[],
  positionMs: number,
): number | null {
  'worklet';
  const sectionIndex = findSectionIndex(sections, positionMs);
  const section: CountSection | undefined = sections[sectionIndex];
  const nextSection: CountSection | undefined = sections[sectionIndex + 1];
  if (
    section?.kind !== 'counted' ||
    nextSection?.kind !== 'counted' ||
    nextSection.bpm === section.bpm
  ) {
    return null;
  }
  const remainingBeats =
    countBeats(section, nextSection.startMs) -
    getBeatPosition(section, positionMs);
  return remainingBeats <= section.beatsPerCount ? nextSection.bpm : null;
}

/** The BPM at `positionMs`. In a rest, that of the next counted section. */
export function findCurrentBpm(
  sections: readonly CountSection[],
  positionMs: number,
): number | null {
  'worklet';
  const sectionIndex = findSectionIndex(sections, positionMs);
  return (
    sections.find(
      (section, index) => index >= sectionIndex && section.kind === 'counted',
    )?.bpm ?? null
  );
}
