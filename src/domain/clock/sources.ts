import {getMoveLink} from '../link/moveLink';
import type {Move} from '../move/types';
import type {Routine} from '../routine/types';
import {MINUTE_MS} from '../timeUnits';
import type {PlaybackSource, TimeRange} from './types';

/** How long the count runs for a link that opens in another app. */
export const PAGE_LINK_DURATION_MS = 10 * MINUTE_MS;

export function getMoveSource(move: Move): PlaybackSource {
  const {videoPath, durationMs} = move;
  if (videoPath) {
    return {kind: 'file', path: videoPath, durationMs, requiresPicture: true};
  }
  const link = getMoveLink(move);
  return link && link.kind !== 'page'
    ? {kind: 'url', url: link.url, durationMs}
    : {kind: 'silent', durationMs: PAGE_LINK_DURATION_MS};
}

/** `endMs` is Infinity for a move that plays to the end of its file. */
export function getMoveRange({
  inMs,
  outMs = Infinity,
}: Pick<Move, 'inMs' | 'outMs'>): TimeRange {
  return {startMs: inMs, endMs: outMs};
}

export function getRoutineSource({
  musicPath,
  musicDurationMs,
}: Pick<Routine, 'musicPath' | 'musicDurationMs'>): PlaybackSource {
  return musicPath
    ? {kind: 'file', path: musicPath, durationMs: musicDurationMs}
    : {kind: 'silent', durationMs: musicDurationMs};
}

/** Equal for sources that need no reload. */
export function getSourceKey(source: PlaybackSource): string {
  switch (source.kind) {
    case 'file':
      return source.path;
    case 'url':
      return source.url;
    case 'silent':
      return `silent:${source.durationMs}`;
  }
}
