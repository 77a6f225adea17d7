/** `record` adds the microphone, for filming and voice commands. */
export type AudioSessionMode = 'playback' | 'record';

export interface Tone {
  frequencyHz: number;
  durationMs: number;
  /** From 0 to 1. */
  volume: number;
}

export const COUNTDOWN_TONE: Tone = {
  frequencyHz: 880,
  durationMs: 180,
  volume: 0.8,
};

/** The one owner of the audio session. No other code configures it. */
export interface AudioService {
  /**
   * Keeps the session active until the returned function is called. The session
   * allows recording while any holder has asked for `record`.
   */
  acquireSession(mode: AudioSessionMode): () => void;
  /**
   * Schedules `tone` to leave the phone in `delayMs`, and returns its cancel
   * function. The caller must hold the session.
   */
  playTone(tone: Tone, delayMs?: number): () => void;
  /** Reports a phone call or an alarm. Returns the unsubscribe function. */
  subscribeToInterruption(listener: () => void): () => void;
}
