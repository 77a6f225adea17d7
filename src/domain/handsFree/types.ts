export const VOICE_COMMANDS = [
  'play',
  'pause',
  'restart',
  'slower',
  'faster',
] as const;

export type VoiceCommand = (typeof VOICE_COMMANDS)[number];
export type HandsFreeCommand = VoiceCommand | 'toggle';

export type VoiceProblem =
  | 'microphoneDenied'
  | 'speechDenied'
  | 'recognizerMissing'
  | 'languageMissing'
  | 'recognizerFailed';

/** The reason that a hands-free mode was turned off. */
export type HandsFreeProblem = VoiceProblem | 'handTrackingUnavailable';

export interface Transcript {
  /** The whole utterance so far. A later transcript may revise any word. */
  text: string;
  isFinal: boolean;
}

export interface Point {
  x: number;
  y: number;
}

/** A square whose top-left corner is at (`x`, `y`). */
export interface Square extends Point {
  size: number;
}

export interface HandReading {
  /** The probability that the examined square contains a hand. */
  presence: number;
  /** MediaPipe's 21 landmarks, from 0 to 1 across that square. `y` runs down. */
  landmarks: Point[];
}
