import type {TimeRange} from '../clock/types';
import {
  getBeatPosition,
  getCountNumber,
  getStepTimeMs,
} from '../count/beatMath';
import {getStepsPerBeat} from '../count/countAt';
import {getSectionEndMs} from '../count/eights';
import type {CountSection} from '../count/types';

export type ClickKind = 'accent' | 'beat' | 'subdivision';

export interface Click {
  positionMs: number;
  kind: ClickKind;
}

function listSectionClicks(
  section: CountSection,
  {startMs, endMs}: TimeRange,
): Click[] {
  const stepsPerBeat = getStepsPerBeat(section.subdivision);
  const firstStepIndex = Math.max(
    0,
    Math.floor(getBeatPosition(section, startMs, stepsPerBeat)),
  );
  const endStepIndex = getBeatPosition(section, endMs, stepsPerBeat);
  const clicks: Click[] = [];
  for (let index = firstStepIndex; index < endStepIndex; index += 1) {
    const positionMs = getStepTimeMs(section, index, stepsPerBeat);
    const count = getCountNumber(section, Math.floor(index / stepsPerBeat));
    if (
      positionMs >= startMs &&
      positionMs < endMs &&
      !section.silentCounts?.includes(count)
    ) {
      const beatKind = count === 1 ? 'accent' : 'beat';
      clicks.push({
        positionMs,
        kind: index % stepsPerBeat === 0 ? beatKind : 'subdivision',
      });
    }
  }
  return clicks;
}

/** The clicks inside `range`. Rests and silent counts have none. */
export function listClicks(
  sections: readonly CountSection[],
  range: TimeRange,
): Click[] {
  return sections.flatMap((section, index) =>
    section.kind === 'counted'
      ? listSectionClicks(section, {
          startMs: range.startMs,
          endMs: getSectionEndMs(sections, index, range.endMs),
        })
      : [],
  );
}
