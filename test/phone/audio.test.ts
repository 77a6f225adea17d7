import {AudioManager} from 'react-native-audio-api';
import {phoneAudio} from '../../src/services/phone/audio';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.requireActual('react-native-audio-api/mock').AudioContext,
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

const getCategory = () =>
  jest.mocked(AudioManager.setAudioSessionOptions).mock.lastCall?.[0]
    .iosCategory;

test('a player does not take the session from the microphone', () => {
  const releaseRecording = phoneAudio.acquireSession('record');
  phoneAudio.acquireSession('playback')();

  expect(getCategory()).toBe('playAndRecord');
  releaseRecording();
});

test('the session returns to playback when recording ends', () => {
  phoneAudio.acquireSession('record')();

  expect(getCategory()).toBe('playback');
});

test('only the start of an interruption is reported', () => {
  const listener = jest.fn();
  phoneAudio.subscribeToInterruption(listener);
  const [, emitEvent] = jest.mocked(AudioManager.addSystemEventListener).mock
    .lastCall!;

  emitEvent({type: 'began', shouldResume: false});
  emitEvent({type: 'ended', shouldResume: true});

  expect(listener).toHaveBeenCalledTimes(1);
});
