import type {Transcript, VoiceProblem} from '../domain/handsFree/types';

export type VoiceSupport = {locale: string} | {problem: VoiceProblem};

/** A session may be restarted after `finished` or `transientError`. */
export type RecognitionEndReason = 'finished' | 'transientError' | VoiceProblem;

export interface RecognitionListener {
  onTranscript(transcript: Transcript): void;
  /** Called at most once, asynchronously, and never after the session is stopped. */
  onEnd(reason: RecognitionEndReason): void;
}

/** English speech recognition that never sends audio off the device. */
export interface VoiceService {
  /** Shows no prompt. */
  checkSupport(): Promise<VoiceSupport>;
  /** Resolves to whether speech recognition is allowed. */
  requestSpeechPermission(): Promise<boolean>;
  /**
   * Starts a session and returns its stop function. The caller must have the
   * microphone permission and hold the audio session in `record` mode.
   */
  startRecognition(locale: string, listener: RecognitionListener): () => void;
}
