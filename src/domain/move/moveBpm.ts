import {getSectionEndMs} from '../count/eights';
import type {CountSection} from '../count/types';
import type {Move} from './types';

type MoveTiming = Pick<Move, 'sections' | 'inMs' | 'outMs'>;

/** The first counted section that overlaps the move's trim. */
export function findPrimarySection({
  sections,
  inMs,
  outMs = Infinity,
}: MoveTiming): CountSection | undefined {
  return sections.find(
    (section, index) =>
      section.kind === 'counted' &&
      section.startMs < outMs &&
      getSectionEndMs(sections, index, outMs) > inMs,
  );
}

export function getMoveBpm(move: MoveTiming): number | undefined {
  return findPrimarySection(move)?.bpm;
}
