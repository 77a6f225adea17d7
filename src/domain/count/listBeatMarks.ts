import range from 'lodash/range';
import type {TimeRange} from '../clock/types';
import {getBeatPosition, getCountNumber, getStepTimeMs} from './beatMath';
import {getSectionEndMs} from './eights';
import type {CountSection} from './types';

export interface BeatMark {
  timeMs: number;
  count: number;
  isLeadIn: boolean;
}

/** Every displayed count inside `timeRange`, lead-ins included. */
export function listBeatMarks(
  sections: readonly CountSection[],
  timeRange: TimeRange,
): BeatMark[] {
  return sections.flatMap((section, index) => {
    if (section.kind === 'rest') {
      return [];
    }
    const previous: CountSection | undefined = sections[index - 1];
    const firstMarkMs =
      previous?.kind === 'rest'
        ? Math.max(
            previous.startMs,
            getStepTimeMs(section, -section.beatsPerCount),
          )
        : section.startMs;
    const startMs = Math.max(timeRange.startMs, firstMarkMs);
    const endMs = getSectionEndMs(sections, index, timeRange.endMs);
    return range(
      Math.floor(getBeatPosition(section, startMs)),
      Math.ceil(getBeatPosition(section, endMs)),
      1,
    )
      .map(beatIndex => ({
        timeMs: getStepTimeMs(section, beatIndex),
        count: getCountNumber(section, beatIndex),
        isLeadIn: beatIndex < 0,
      }))
      .filter(({timeMs}) => timeMs >= startMs && timeMs < endMs);
  });
}
