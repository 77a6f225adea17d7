import once from 'lodash/once';
import {AudioContext} from 'react-native-audio-api';
import type {AudioService} from './audio';

/** An exponential ramp cannot reach 0. */
const SILENT_GAIN = 0.001;

interface TonePlayer extends Pick<AudioService, 'playTone'> {
  /** Starts the audio clock, whose start-up would delay the first tones. */
  resumeOutput(): Promise<void>;
  suspendOutput(): Promise<void>;
}

export function createTonePlayer(getOutputLatencyMs: () => number): TonePlayer {
  const getContext = once(() => new AudioContext());

  return {
    playTone({frequencyHz, durationMs, volume}, delayMs = 0) {
      const context = getContext();
      const startSeconds =
        context.currentTime +
        Math.max(0, delayMs - getOutputLatencyMs()) / 1000;
      const endSeconds = startSeconds + durationMs / 1000;
      const envelope = context.createGain();
      envelope.gain.setValueAtTime(volume, startSeconds);
      envelope.gain.exponentialRampToValueAtTime(SILENT_GAIN, endSeconds);
      envelope.connect(context.destination);
      const oscillator = context.createOscillator();
      oscillator.frequency.value = frequencyHz;
      oscillator.connect(envelope);
      oscillator.start(startSeconds);
      oscillator.stop(endSeconds);
      return () => envelope.disconnect();
    },
    resumeOutput: () => getContext().resume(),
    suspendOutput: () => getContext().suspend(),
  };
}
