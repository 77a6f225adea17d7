import noop from 'lodash/noop';
import {Platform} from 'react-native';
import {AudioManager, type SessionOptions} from 'react-native-audio-api';
import type {AudioService, AudioSessionMode} from '../audio';
import {createTonePlayer} from '../tonePlayer';

export const RECORD_CATEGORY_OPTIONS = [
  'mixWithOthers',
  'defaultToSpeaker',
  'allowBluetoothA2DP',
  'allowAirPlay',
] as const;

// Mixing lets a dancer film, or run the count, over music from another app.
const SESSION_OPTIONS: Record<AudioSessionMode, SessionOptions> = {
  playback: {
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  },
  record: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: [...RECORD_CATEGORY_OPTIONS],
  },
};

/** An estimate, because react-native-audio-api does not expose the real value. */
const OUTPUT_LATENCY_MS = 20;

const tonePlayer = createTonePlayer(() => OUTPUT_LATENCY_MS);
const holders = new Set<{mode: AudioSessionMode}>();

function configureSession(): void {
  const isRecording = [...holders].some(holder => holder.mode === 'record');
  AudioManager.setAudioSessionOptions(
    SESSION_OPTIONS[isRecording ? 'record' : 'playback'],
  );
  // iOS refuses these during a phone call, and they are repeated after it.
  if (holders.size > 0) {
    AudioManager.setAudioSessionActivity(true).catch(noop);
    tonePlayer.resumeOutput().catch(noop);
  } else {
    tonePlayer.suspendOutput().catch(noop);
  }
}

export const phoneAudio: AudioService = {
  acquireSession(mode) {
    const holder = {mode};
    holders.add(holder);
    configureSession();
    return () => {
      holders.delete(holder);
      configureSession();
    };
  },
  playTone: tonePlayer.playTone,
  subscribeToInterruption(listener) {
    // On Android, observing would take the audio focus from the player, which
    // reports its loss itself.
    if (Platform.OS !== 'ios') {
      return noop;
    }
    AudioManager.observeAudioInterruptions(true);
    const subscription = AudioManager.addSystemEventListener(
      'interruption',
      ({type}) => {
        if (type === 'began') {
          listener();
        } else {
          configureSession();
        }
      },
    );
    return () => subscription?.remove();
  },
};
