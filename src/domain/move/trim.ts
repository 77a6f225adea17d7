import clamp from 'lodash/clamp';
import {snapToCount} from '../count/snapToCount';
import type {Move} from './types';

export const MIN_TRIM_LENGTH_MS = 500;

export type Trim = Pick<Move, 'inMs' | 'outMs'>;
export type TrimEdge = 'in' | 'out';
type TrimmedVideo = Pick<Move, 'inMs' | 'outMs' | 'durationMs'>;

export function getTrimEndMs({outMs, durationMs = 0}: TrimmedVideo): number {
  return outMs ?? durationMs;
}

/** Moves one edge, keeping it inside the file and clear of the other edge. */
export function moveTrimEdge(
  video: TrimmedVideo,
  edge: TrimEdge,
  positionMs: number,
): Trim {
  const {inMs, outMs, durationMs = 0} = video;
  if (edge === 'in') {
    const maxInMs = Math.max(0, getTrimEndMs(video) - MIN_TRIM_LENGTH_MS);
    return {inMs: clamp(Math.round(positionMs), 0, maxInMs), outMs};
  }
  const endMs = Math.max(Math.round(positionMs), inMs + MIN_TRIM_LENGTH_MS);
  return {inMs, outMs: endMs < durationMs ? endMs : undefined};
}

/**
 * Puts one edge on the count nearest `positionMs`, so that the loop keeps time.
 * If that passes the other edge, the other edge returns to its end of the file.
 */
export function markTrimEdge(
  video: TrimmedVideo & Pick<Move, 'sections'>,
  edge: TrimEdge,
  positionMs: number,
): Trim {
  const countMs = snapToCount(video.sections, positionMs);
  const isPastOtherEdge =
    edge === 'in'
      ? countMs > getTrimEndMs(video) - MIN_TRIM_LENGTH_MS
      : countMs < video.inMs;
  const untrimmedVideo = {inMs: 0, durationMs: video.durationMs};
  return moveTrimEdge(isPastOtherEdge ? untrimmedVideo : video, edge, countMs);
}

/** The part after the trim or, failing that, the part before it or the whole file. */
export function getRemainingTrim(video: TrimmedVideo): Trim {
  const endMs = getTrimEndMs(video);
  if ((video.durationMs ?? 0) - endMs >= MIN_TRIM_LENGTH_MS) {
    return {inMs: endMs};
  }
  return video.inMs >= MIN_TRIM_LENGTH_MS
    ? {inMs: 0, outMs: video.inMs}
    : {inMs: 0};
}

/** The middle of the trim, because a take starts and ends at the phone. */
export function getAutomaticCoverMs(video: TrimmedVideo): number {
  return Math.round((video.inMs + getTrimEndMs(video)) / 2);
}
