export type MediaProblem =
  | 'empty'
  | 'notMedia'
  | 'truncated'
  | 'noPicture'
  | 'unsupportedFormat'
  | 'tooLong';

export class UnusableMediaError extends Error {
  override name = 'UnusableMediaError';
  readonly problem: MediaProblem;
  /** The codec or container, when `problem` is `unsupportedFormat`. */
  readonly formatName?: string;

  constructor(problem: MediaProblem, formatName?: string) {
    super(`The media file is unusable, problem is "${problem}"`);
    this.problem = problem;
    this.formatName = formatName;
  }
}
