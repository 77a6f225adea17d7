import round from 'lodash/round';
import {
  countBeats,
  getBeatPosition,
  getCountNumber,
  getStepTimeMs,
} from '../count/beatMath';
import {createSection} from '../count/section';
import type {CountSection} from '../count/types';
import {MINUTE_MS} from '../timeUnits';
import {FRAME_MS} from './constants';
import {getGridFrame} from './grid';
import type {SteadySpan} from './steadySpans';

/** Smoothing delays the peak of an onset by about half a frame. */
const ONSET_DELAY_MS = 5;
/** Produced music has a whole BPM; it is used if it moves no beat further than this. */
const WHOLE_BPM_TOLERANCE_MS = 5;
/** Beats this close are heard as one. */
const SAME_BEAT_MS = 80;

interface BoundedSection {
  section: CountSection;
  /** Time of the beat after the section's last. */
  endMs: number;
}

/** The same grid and counts, starting `beatCount` beats later. */
function skipBeats(section: CountSection, beatCount: number): CountSection {
  const firstCount = getCountNumber(section, beatCount);
  return createSection({
    startMs: getStepTimeMs(section, beatCount),
    bpm: section.bpm,
    beatsPerCount: section.beatsPerCount,
    ...(firstCount > 1 && {firstCount}),
  });
}

/** Rounds the tempo about the span's centre, which halves the error at its ends. */
function roundSpan({
  grid,
  beatCount,
  beatsPerCount,
  firstCount,
}: SteadySpan): BoundedSection {
  const centerIndex = (beatCount - 1) / 2;
  const centerMs = getGridFrame(grid, centerIndex) * FRAME_MS - ONSET_DELAY_MS;
  const getStartMs = (bpm: number): number =>
    centerMs - (centerIndex * MINUTE_MS) / bpm;
  const exactBpm = MINUTE_MS / (grid.period * FRAME_MS);
  const wholeBpmErrorMs = Math.abs(
    getStartMs(round(exactBpm)) - getStartMs(exactBpm),
  );
  const bpm = round(
    exactBpm,
    wholeBpmErrorMs <= WHOLE_BPM_TOLERANCE_MS ? 0 : 2,
  );
  const section = createSection({
    startMs: round(getStartMs(bpm)),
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

/** Where the rest after a section starts. A lone final hit on a 1 opens no eight. */
function getRestStartMs({section, endMs}: BoundedSection): number {
  const lastIndex = countBeats(section, endMs) - 1;
  return lastIndex > 0 && getCountNumber(section, lastIndex) === 1
    ? getStepTimeMs(section, lastIndex)
    : endMs;
}

/** A pickup of up to "5, 6, 7, 8" stays in the rest, where the lead-in counts it. */
function startAfterRest(
  {section, endMs}: BoundedSection,
  restStartMs: number,
): CountSection[] {
  const pickupBeats = section.beatsPerCount - getCountNumber(section, 0) + 1;
  const isPickup =
    pickupBeats <= section.beatsPerCount / 2 &&
    pickupBeats < countBeats(section, endMs);
  return [
    createRest(section, restStartMs),
    isPickup ? skipBeats(section, pickupBeats) : section,
  ];
}

function startRecording({section, endMs}: BoundedSection): CountSection[] {
  if (section.startMs < -FRAME_MS) {
    return startRecording({section: skipBeats(section, 1), endMs});
  }
  return section.startMs > FRAME_MS
    ? startAfterRest({section, endMs}, 0)
    : [{...section, startMs: 0}];
}

function followSection(
  {section, endMs}: BoundedSection,
  previous: BoundedSection,
): CountSection[] {
  const previousEndMs = previous.endMs;
  if (getBeatPosition(section, previousEndMs) < -1) {
    return startAfterRest({section, endMs}, getRestStartMs(previous));
  }
  const gapMs = section.startMs - previousEndMs;
  if (gapMs <= 0 || gapMs > SAME_BEAT_MS) {
    return [section];
  }
  // Closes the gap, in which the previous grid would count the same beat again.
  const stretchedBpm =
    (countBeats(section, endMs) * MINUTE_MS) / (endMs - previousEndMs);
  const bpm = gapMs > FRAME_MS ? round(stretchedBpm, 2) : section.bpm;
  return [{...section, startMs: previousEndMs, bpm}];
}

/** Converts at least one span to sections, with rests around the music. */
export function buildSections(
  spans: readonly SteadySpan[],
  durationMs: number,
): CountSection[] {
  const sections: CountSection[] = [];
  let endMs = 0;
  for (const bounded of spans.map(roundSpan)) {
    sections.push(
      ...(sections.length === 0
        ? startRecording(bounded)
        : followSection(bounded, {
            section: sections[sections.length - 1],
            endMs,
          })),
    );
    const added = sections[sections.length - 1];
    endMs = getStepTimeMs(added, countBeats(added, bounded.endMs));
  }
  if (durationMs - endMs > SAME_BEAT_MS) {
    const section = sections[sections.length - 1];
    sections.push(createRest(section, getRestStartMs({section, endMs})));
  }
  return sections;
}
