import {createSteadySections} from '../count/section';
import {findPrimarySection} from './moveBpm';
import type {Move} from './types';

type MoveCounts = Pick<Move, 'sections' | 'countSource'>;

/** An undefined `bpm` removes the counts. An unchanged `bpm` keeps their source. */
export function applyTypedBpm(
  move: MoveCounts & Pick<Move, 'inMs' | 'outMs'>,
  bpm: number | undefined,
): MoveCounts {
  const primarySection = findPrimarySection(move);
  if (bpm === primarySection?.bpm) {
    return {sections: move.sections, countSource: move.countSource};
  }
  if (bpm === undefined) {
    return {sections: [], countSource: 'manual'};
  }
  const sections = primarySection
    ? move.sections.map(section =>
        section === primarySection ? {...section, bpm} : section,
      )
    : createSteadySections(bpm, move.inMs);
  return {sections, countSource: 'manual'};
}
