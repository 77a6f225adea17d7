import type {CountSection, CountSource} from '../count/types';

export type MoveSourceType = 'recorded' | 'imported' | 'link';

/** Paths are relative to app storage. Times are in the video file's own time. */
export interface Move {
  id: string;
  name: string;
  sourceType: MoveSourceType;
  /** Moves cut from one recording share a `videoPath`. */
  videoPath?: string;
  linkUrl?: string;
  /** `linkUrl` answered with something that is not media. */
  isPageLink?: boolean;
  coverPath?: string;
  /** Absent for an automatic cover, which follows the trim. */
  coverSource?: 'frame' | 'photo';
  /** The time of the chosen frame. Read it only when `coverSource` is `frame`. */
  coverFrameMs?: number;
  tags: string[];
  notes: string;
  /** Length of the whole file, before trimming. */
  durationMs?: number;
  inMs: number;
  /** Absent when the move plays to the end of the file. */
  outMs?: number;
  /** Empty when the move has no counts. */
  sections: CountSection[];
  countSource: CountSource;
  createdAt: string;
  updatedAt: string;
}

/** An unsaved new move, or unsaved edits to the move with the same `id`. */
export type MoveDraft = Move;
