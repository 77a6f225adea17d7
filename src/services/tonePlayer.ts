import {AudioContext} from 'react-native-audio-api';
import type {AudioService} from './audio';

/** An exponential ramp cannot reach 0. */
const SILENT_GAIN = 0.001;

interface TonePlayer extends Pick<AudioService, 'playTone'> {
  /** Releases the audio output until the next tone. */
  suspendOutput(): Promise<void>;
}

export function createTonePlayer(): TonePlayer {
  let context: AudioContext | undefined;

  return {
    playTone({frequencyHz, durationMs, volume}, delayMs = 0) {
      context ??= new AudioContext();
      if (context.state === 'suspended') {
        context.resume();
      }
      const startSeconds = context.currentTime + delayMs / 1000;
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
    async suspendOutput() {
      await context?.suspend();
    },
  };
}
