import {createSteadySections} from '../count/section';
import {getMoveBpm} from './moveBpm';
import type {Move} from './types';

export type MoveSource = Pick<
  Move,
  | 'sourceType'
  | 'videoPath'
  | 'linkUrl'
  | 'isPageLink'
  | 'durationMs'
  | 'coverPath'
>;

/**
 * Drops what described the previous video: its trim, frame cover and beat
 * positions. A photo cover and a tempo that the dancer set are kept.
 */
export function replaceMoveSource(move: Move, source: MoveSource): Move {
  const bpm = move.countSource === 'manual' ? getMoveBpm(move) : undefined;
  const hasPhotoCover = move.coverSource === 'photo';
  return {
    ...move,
    sourceType: source.sourceType,
    videoPath: source.videoPath,
    linkUrl: source.linkUrl,
    isPageLink: source.isPageLink,
    durationMs: source.durationMs,
    coverPath: hasPhotoCover ? move.coverPath : source.coverPath,
    coverSource: hasPhotoCover ? 'photo' : undefined,
    inMs: 0,
    outMs: undefined,
    sections: bpm ? createSteadySections(bpm, 0) : [],
    countSource: bpm ? 'manual' : 'default',
  };
}
