import type {AudioSessionMode, Tone} from '../../../src/services/audio';

export function createFakeAudio() {
  const sessionModes: AudioSessionMode[] = [];
  const tones: (Tone & {timeMs: number; isCancelled: boolean})[] = [];
  const interruptionListeners = new Set<() => void>();
  return {
    /** One entry per current holder of the session. */
    sessionModes,
    tones,
    emitInterruption: () =>
      interruptionListeners.forEach(listener => listener()),
    subscribeToInterruption(listener: () => void) {
      interruptionListeners.add(listener);
      return () => interruptionListeners.delete(listener);
    },
    acquireSession(mode: AudioSessionMode) {
      sessionModes.push(mode);
      return () => {
        sessionModes.splice(sessionModes.indexOf(mode), 1);
      };
    },
    playTone(tone: Tone, delayMs = 0) {
      const entry = {...tone, timeMs: Date.now() + delayMs, isCancelled: false};
      tones.push(entry);
      return () => {
        entry.isCancelled = true;
      };
    },
  };
}
