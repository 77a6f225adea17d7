import {getBeatPosition, getStepTimeMs} from '../count/beatMath';
import {createSection} from '../count/section';
import type {CountSection} from '../count/types';
import {FRAME_MS, FRAMES_PER_MINUTE} from './constants';
import type {SteadySpan} from './steadySpans';

/** An onset peaks this long before the attack reaches the window's centre. */
const ONSET_LEAD_MS = -5;
/** A whole-number BPM is preferred if it moves no beat further than this. */
const WHOLE_BPM_TOLERANCE_MS = 5;
/** Two grids' beats that are this close are heard as the same beat. */
const SAME_BEAT_MS = 80;

interface TimedSection {
  section: CountSection;
  /** Time of the beat after the section's last. */
  endMs: number;
}

function createTimedSection({
  grid,
  beatCount,
  beatsPerCount,
  firstCount,
}: SteadySpan): TimedSection {
  const exactBpm = FRAMES_PER_MINUTE / grid.period;
  const getStartShiftMs = (candidateBpm: number): number =>
    ((beatCount - 1) / 2) * (60_000 / exactBpm - 60_000 / candidateBpm);
  const bpm =
    Math.abs(getStartShiftMs(Math.round(exactBpm))) <= WHOLE_BPM_TOLERANCE_MS
      ? Math.round(exactBpm)
      : Math.round(exactBpm * 100) / 100;
  const startMs = Math.max(
    0,
    Math.round(
      grid.firstFrame * FRAME_MS + ONSET_LEAD_MS + getStartShiftMs(bpm),
    ),
  );
  const section = createSection({
    startMs,
    bpm,
    beatsPerCount,
    ...(firstCount > 1 && {firstCount}),
  });
  return {section, endMs: getStepTimeMs(section, beatCount)};
}

function createRest(
  {bpm, beatsPerCount}: CountSection,
  startMs: number,
): CountSection {
  return createSection({kind: 'rest', startMs, bpm, beatsPerCount});
}

/** Starts `section` on its first 1 if only a pickup precedes it: the lead-in counts that. */
function skipPickup(section: CountSection): CountSection {
  const {firstCount = 1, ...fields} = section;
  const pickupBeats = section.beatsPerCount - firstCount + 1;
  return pickupBeats <= section.beatsPerCount / 2
    ? {...fields, startMs: getStepTimeMs(section, pickupBeats)}
    : section;
}

export function buildSections(
  spans: readonly SteadySpan[],
  durationMs: number,
): CountSection[] {
  const sections: CountSection[] = [];
  let previous: TimedSection | undefined;
  for (const {section, endMs} of spans.map(createTimedSection)) {
    if (previous === undefined) {
      const opening = skipPickup(section);
      sections.push(
        ...(opening.startMs > 0 ? [createRest(section, 0)] : []),
        opening,
      );
    } else if (getBeatPosition(section, previous.endMs) < -1) {
      sections.push(createRest(section, previous.endMs), skipPickup(section));
    } else if (section.startMs - previous.endMs < SAME_BEAT_MS) {
      sections.push({
        ...section,
        startMs: Math.min(section.startMs, previous.endMs),
      });
    } else {
      sections.push(section);
    }
    const added = sections[sections.length - 1];
    previous = {
      section: added,
      endMs: getStepTimeMs(added, Math.round(getBeatPosition(added, endMs))),
    };
  }
  if (previous !== undefined && durationMs - previous.endMs > SAME_BEAT_MS) {
    sections.push(createRest(previous.section, previous.endMs));
  }
  return sections;
}
