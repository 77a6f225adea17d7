import {getSectionEndMs} from '../../../domain/count/eights';
import type {CountSection} from '../../../domain/count/types';
import type {Palette} from '../../../utils/themes';
import type {TimeRange} from '../../../widgets/Player';

interface SectionBand {
  left: number;
  width: number;
  backgroundColor: string;
}

export function getSectionColor(
  section: CountSection,
  index: number,
  {chart, outline}: Palette,
): string {
  return section.kind === 'rest' ? outline : chart[index % chart.length];
}

/** A style for each section that overlaps `range`, which is `width` points wide. */
export function listSectionBands(
  sections: readonly CountSection[],
  range: TimeRange,
  width: number,
  palette: Palette,
): SectionBand[] {
  const pointsPerMs = width / (range.endMs - range.startMs);
  return sections
    .map((section, index) => {
      const startMs = Math.max(section.startMs, range.startMs);
      const endMs = getSectionEndMs(sections, index, range.endMs);
      return {
        left: (startMs - range.startMs) * pointsPerMs,
        width: (endMs - startMs) * pointsPerMs,
        backgroundColor: getSectionColor(section, index, palette),
      };
    })
    .filter(band => band.width > 0);
}
