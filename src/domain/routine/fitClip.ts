import type {TimeRange} from '../clock/types';
import {
  getBeatDurationMs,
  getBeatPosition,
  getCountNumber,
  getStepTimeMs,
} from '../count/beatMath';
import {getSectionEndMs} from '../count/eights';
import type {CountSection} from '../count/types';
import {findPrimarySection} from '../move/moveBpm';
import type {Move} from '../move/types';

const MAX_CLIP_RATE = 1.4;
/** A trim set by hand may miss a beat by this fraction and still include it. */
const TRIM_TOLERANCE_BEATS = 0.25;
/** Count times are rounded up, which can leave a remainder of this length. */
const ROUNDING_TOLERANCE_MS = 3;

/** A span of routine time during which the video advances at one rate. */
export interface ClipSegment extends TimeRange {
  /** The position in the move's file at `startMs`. */
  sourceStartMs: number;
  /** File time per unit of routine time. 0 holds a frame. */
  rate: number;
  lapIndex: number;
}

/** The part of a move's file that a clip plays. */
export interface MovePhrase {
  startMs: number;
  /** Infinity when the file's duration is unknown. */
  lengthMs: number;
  /** The repeat period. Exceeds `lengthMs` for a move shorter than one cycle. */
  lapLengthMs: number;
  bpm?: number;
}

/** The rate that plays `moveBpm` at `sectionBpm`, halved or doubled into range. */
export function getFitRate(sectionBpm: number, moveBpm: number): number {
  const ratio = sectionBpm / moveBpm;
  const nearestRate = ratio / 2 ** Math.round(Math.log2(ratio));
  return nearestRate > MAX_CLIP_RATE ? nearestRate / 2 : nearestRate;
}

/** The first count 1 inside the trim, or its first count when it has no 1. */
function findPhraseStartMs(
  section: CountSection,
  inMs: number,
  endMs: number,
): number {
  const firstBeatIndex = Math.max(
    0,
    Math.ceil(getBeatPosition(section, inMs) - TRIM_TOLERANCE_BEATS),
  );
  const beatsUntilOne =
    (section.beatsPerCount + 1 - getCountNumber(section, firstBeatIndex)) %
    section.beatsPerCount;
  const lastBeatPosition =
    getBeatPosition(section, endMs) - TRIM_TOLERANCE_BEATS;
  const beatIndex = [firstBeatIndex + beatsUntilOne, firstBeatIndex].find(
    candidate => candidate < lastBeatPosition,
  );
  return beatIndex === undefined ? inMs : getStepTimeMs(section, beatIndex);
}

export function getMovePhrase(move: Move): MovePhrase {
  const outMs = move.outMs ?? move.durationMs ?? Infinity;
  const section = findPrimarySection(move);
  if (!section) {
    const lengthMs = outMs > move.inMs ? outMs - move.inMs : Infinity;
    return {startMs: move.inMs, lengthMs, lapLengthMs: lengthMs};
  }
  const sectionIndex = move.sections.indexOf(section);
  const sectionEndMs = getSectionEndMs(move.sections, sectionIndex, outMs);
  const startMs = findPhraseStartMs(section, move.inMs, sectionEndMs);
  const beatLengthMs = getBeatDurationMs(section.bpm);
  const beatCount =
    (sectionEndMs - startMs) / beatLengthMs + TRIM_TOLERANCE_BEATS;
  const cycleCount = Math.max(1, Math.floor(beatCount / section.beatsPerCount));
  return {
    startMs,
    lengthMs: outMs - startMs,
    lapLengthMs: cycleCount * section.beatsPerCount * beatLengthMs,
    bpm: section.bpm,
  };
}

export function getPhraseRate(
  phrase: MovePhrase,
  section: CountSection,
): number {
  return phrase.bpm !== undefined && section.kind === 'counted'
    ? getFitRate(section.bpm, phrase.bpm)
    : 1;
}

interface TempoSpan extends TimeRange {
  rate: number;
  /** File time played before `startMs`, summed over all laps. */
  elapsedMs: number;
}

function getElapsedMsAtEnd(span: TempoSpan): number {
  return span.elapsedMs + (span.endMs - span.startMs) * span.rate;
}

function splitByTempo(
  clip: TimeRange,
  phrase: MovePhrase,
  sections: readonly CountSection[],
): TempoSpan[] {
  const spans: TempoSpan[] = [];
  sections.forEach((section, index) => {
    const startMs = Math.max(clip.startMs, section.startMs);
    const endMs = getSectionEndMs(sections, index, clip.endMs);
    if (endMs <= startMs) {
      return;
    }
    let elapsedMs =
      spans.length > 0 ? getElapsedMsAtEnd(spans[spans.length - 1]) : 0;
    if (phrase.bpm !== undefined && section.kind === 'counted') {
      // The previous section may end between beats; this one starts on a beat.
      const beatLengthMs = getBeatDurationMs(phrase.bpm);
      elapsedMs = Math.round(elapsedMs / beatLengthMs) * beatLengthMs;
    }
    spans.push({
      startMs,
      endMs,
      elapsedMs,
      rate: getPhraseRate(phrase, section),
    });
  });
  return spans;
}

function splitByLap(span: TempoSpan, phrase: MovePhrase): ClipSegment[] {
  const segments: ClipSegment[] = [];
  const playedLengthMs = Math.min(phrase.lengthMs, phrase.lapLengthMs);
  let startMs = span.startMs;
  while (startMs < span.endMs) {
    const elapsedMs = span.elapsedMs + (startMs - span.startMs) * span.rate;
    const lapIndex = Math.floor(
      (elapsedMs + ROUNDING_TOLERANCE_MS) / phrase.lapLengthMs,
    );
    const offsetMs =
      lapIndex === 0
        ? elapsedMs
        : Math.max(0, elapsedMs - lapIndex * phrase.lapLengthMs);
    const isHeld = offsetMs >= playedLengthMs - ROUNDING_TOLERANCE_MS;
    const endOffsetMs = isHeld ? phrase.lapLengthMs : playedLengthMs;
    const boundaryMs =
      startMs + Math.round((endOffsetMs - offsetMs) / span.rate);
    const endMs =
      boundaryMs < span.endMs - ROUNDING_TOLERANCE_MS ? boundaryMs : span.endMs;
    segments.push({
      startMs,
      endMs,
      sourceStartMs: phrase.startMs + Math.min(offsetMs, playedLengthMs),
      rate: isHeld ? 0 : span.rate,
      lapIndex,
    });
    startMs = endMs;
  }
  return segments;
}

/** Contiguous segments that cover `clip`, with the move's 1 on its start. */
export function fitClip(
  clip: TimeRange,
  move: Move,
  sections: readonly CountSection[],
): ClipSegment[] {
  const phrase = getMovePhrase(move);
  const spans = splitByTempo(clip, phrase, sections);
  const isLongerThanMove = spans.some(
    span => getElapsedMsAtEnd(span) > phrase.lengthMs + ROUNDING_TOLERANCE_MS,
  );
  const lapLengthMs = isLongerThanMove ? phrase.lapLengthMs : Infinity;
  return spans.flatMap(span => splitByLap(span, {...phrase, lapLengthMs}));
}

/** The file position for `positionMs`, which is clamped to the segment. */
export function getSourcePositionMs(
  segment: ClipSegment,
  positionMs: number,
): number {
  const clampedMs = Math.min(
    Math.max(positionMs, segment.startMs),
    segment.endMs,
  );
  return segment.sourceStartMs + (clampedMs - segment.startMs) * segment.rate;
}
