import type {TimeRange} from '../clock/types';
import {
  findSectionIndex,
  getBeatPosition,
  getCountNumber,
  getStepTimeMs,
} from '../count/beatMath';
import {createSection} from '../count/section';
import type {CountSection} from '../count/types';
import {getTrimEndMs} from '../move/trim';
import type {Move} from '../move/types';
import {getMovePhrase} from '../routine/fitClip';

export interface VideoCut {
  /** The time in the original file at which the cut file starts. */
  offsetMs: number;
  durationMs: number;
}

/** The trim, and a count 1 just before it, from which a routine plays the move. */
export function getSharedSpan(move: Move): TimeRange {
  return {
    startMs: Math.min(move.inMs, getMovePhrase(move).startMs),
    endMs: getTrimEndMs(move),
  };
}

export function isTrimmed({videoPath, inMs, outMs}: Move): boolean {
  return videoPath !== undefined && (inMs > 0 || outMs !== undefined);
}

/** False unless the cover is certain to show nothing that was trimmed away. */
export function isCoverShareable(move: Move): boolean {
  const {coverSource, coverFrameMs = -1, inMs, outMs = Infinity} = move;
  return (
    !isTrimmed(move) ||
    coverSource === 'photo' ||
    (coverSource === 'frame' && coverFrameMs >= inMs && coverFrameMs <= outMs)
  );
}

/** Restarts `section`, whose `startMs` is negative, on its first beat from 0. */
function restartSection(section: CountSection, endMs: number): CountSection[] {
  if (section.kind === 'rest' || section.startMs === 0) {
    return [{...section, startMs: 0}];
  }
  const beatIndex = Math.floor(getBeatPosition(section, -1)) + 1;
  const beatMs = getStepTimeMs(section, beatIndex);
  // Rounded down, so that a trim that starts on a count still shows that count.
  const isExact = getBeatPosition(section, beatMs) === beatIndex;
  const startMs = Math.max(0, isExact ? beatMs : beatMs - 1);
  const count = getCountNumber(section, beatIndex);
  const firstCount = count === 1 ? undefined : count;
  return [
    ...(startMs > 0 ? [createSection({kind: 'rest', bpm: section.bpm})] : []),
    ...(startMs < endMs ? [{...section, startMs, firstCount}] : []),
  ];
}

function cutSections(
  sections: readonly CountSection[],
  {startMs, endMs}: TimeRange,
): CountSection[] {
  const [first, ...following] = sections
    .slice(findSectionIndex(sections, startMs))
    .filter(section => section.startMs < endMs)
    .map(section => ({...section, startMs: section.startMs - startMs}));
  const firstEndMs = following[0]?.startMs ?? endMs - startMs;
  return first ? [...restartSection(first, firstEndMs), ...following] : [];
}

/** Converts the move's times to those of its cut file. */
export function cutMove(move: Move, {offsetMs, durationMs}: VideoCut): Move {
  const endMs = getTrimEndMs(move);
  const outMs = endMs - offsetMs;
  const {coverSource, coverFrameMs} = move;
  return {
    ...move,
    durationMs,
    inMs: move.inMs - offsetMs,
    outMs: outMs < durationMs ? outMs : undefined,
    sections: cutSections(move.sections, {startMs: offsetMs, endMs}),
    coverFrameMs:
      coverSource === 'frame' && coverFrameMs !== undefined
        ? coverFrameMs - offsetMs
        : undefined,
  };
}
