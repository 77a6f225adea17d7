import {formatDuration} from '../formatDuration';

/** Formats as m:ss.t, with tenths of a second. */
export function formatPosition(positionMs: number): string {
  return `${formatDuration(positionMs)}.${Math.floor(positionMs / 100) % 10}`;
}
