import {
  ExpoSpeechRecognitionModule as SpeechRecognition,
  type ExpoSpeechRecognitionNativeEventMap as EventMap,
} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import {phoneVoice} from '../../src/services/phone/voice';
import {readText} from '../native/support/projectFiles';

jest.mock('expo-speech-recognition', () => {
  const {EventEmitter} = require('node:events');
  return {ExpoSpeechRecognitionModule: new EventEmitter()};
});

function emitEvent<Name extends keyof EventMap>(
  name: Name,
  event?: EventMap[Name],
) {
  SpeechRecognition.emit(name, event);
}

function setAndroidVersion(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function setInstalledLocales(installedLocales) {
  SpeechRecognition.getSupportedLocales = async () => ({
    locales: ['de-DE', 'en-IN', 'en-US'],
    installedLocales,
  });
}

function startSession() {
  const listener = {onTranscript: jest.fn(), onEnd: jest.fn()};
  const stopSession = phoneVoice.startRecognition('en-GB', listener);
  return {...listener, stopSession};
}

beforeEach(() => {
  SpeechRecognition.start = jest.fn();
  SpeechRecognition.abort = jest.fn();
  SpeechRecognition.supportsOnDeviceRecognition = () => true;
  setInstalledLocales(['en-US']);
});
afterEach(() => jest.restoreAllMocks());

test('a session requires on-device recognition', () => {
  startSession();

  expect(SpeechRecognition.start.mock.lastCall[0]).toMatchObject({
    lang: 'en-GB',
    requiresOnDeviceRecognition: true,
  });
});

test('the installed iOS library refuses to fall back to a server', () => {
  expect(
    readText(
      'node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift',
    ),
  ).toContain(
    'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition',
  );
});

test('a session keeps music on the speaker or A2DP', () => {
  startSession();

  expect(SpeechRecognition.start.mock.lastCall[0].iosCategory).toEqual({
    category: 'playAndRecord',
    mode: 'default',
    categoryOptions: [
      'mixWithOthers',
      'defaultToSpeaker',
      'allowBluetoothA2DP',
      'allowAirPlay',
    ],
  });
});

test('Android 12 is refused although it reports on-device support', async () => {
  setAndroidVersion(32);

  expect(await phoneVoice.checkSupport()).toEqual({
    problem: 'recognizerMissing',
  });
});

test('Android 13 without an on-device recognizer is refused', async () => {
  setAndroidVersion(33);
  SpeechRecognition.supportsOnDeviceRecognition = () => false;

  expect(await phoneVoice.checkSupport()).toEqual({
    problem: 'recognizerMissing',
  });
});

test.each([
  [['de-DE'], {problem: 'languageMissing'}],
  [['de-DE', 'en-IN'], {locale: 'en-IN'}],
])('installed locales %j give %j', async (installedLocales, expected) => {
  setAndroidVersion(33);
  setInstalledLocales(installedLocales);

  expect(await phoneVoice.checkSupport()).toEqual(expected);
});

test('a restricted speech permission is a refusal', async () => {
  SpeechRecognition.requestSpeechRecognizerPermissionsAsync = async () => ({
    status: 'denied',
    granted: false,
    restricted: true,
  });

  expect(await phoneVoice.requestSpeechPermission()).toBe(false);
});

test.each([
  ['ios', 0, false],
  ['ios', 0.9, true],
  ['android', 0.9, false],
])(
  'on %s, an interim result of confidence %d has isFinal %s',
  (platform, confidence, isFinal) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const {onTranscript} = startSession();

    emitEvent('start');
    emitEvent('result', {
      isFinal: false,
      results: [{transcript: 'Play', confidence, segments: []}],
    });

    expect(onTranscript.mock.calls).toEqual([[{text: 'Play', isFinal}]]);
  },
);

test('a result without alternatives is an empty transcript', () => {
  const {onTranscript} = startSession();

  emitEvent('start');
  emitEvent('result', {isFinal: true, results: []});

  expect(onTranscript).toHaveBeenCalledWith({text: '', isFinal: true});
});

test.each([
  ['no-speech', 'finished'],
  ['interrupted', 'finished'],
  ['busy', 'transientError'],
  ['audio-capture', 'transientError'],
  ['too-many-requests', 'transientError'],
  ['not-allowed', 'speechDenied'],
  ['service-not-allowed', 'recognizerMissing'],
  ['language-not-supported', 'languageMissing'],
])('error %s ends the session as %s', (error, expectedReason) => {
  const {onEnd} = startSession();

  emitEvent('error', {error, message: ''});
  emitEvent('end');

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
});

test("an aborted session's late events do not end the next session", () => {
  startSession().stopSession();
  const {onEnd} = startSession();

  emitEvent('error', {error: 'aborted', message: ''});
  emitEvent('end');

  expect(onEnd).not.toHaveBeenCalled();
});

test('a recognizer that starts after its session was stopped is aborted', () => {
  startSession().stopSession();
  SpeechRecognition.abort.mockClear();

  emitEvent('start');

  expect(SpeechRecognition.abort).toHaveBeenCalledTimes(1);
});
