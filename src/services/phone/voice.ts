import {
  ExpoSpeechRecognitionModule as SpeechRecognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import {VOICE_COMMANDS, type Transcript} from '../../domain/handsFree/types';
import type {
  RecognitionEndReason,
  RecognitionListener,
  VoiceService,
  VoiceSupport,
} from '../voice';
import {RECORD_CATEGORY_OPTIONS} from './audio';

/** Before Android 13, `requiresOnDeviceRecognition` is only a preference. */
const ON_DEVICE_API_LEVEL = 33;
const DEFAULT_LOCALE = 'en-US';

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  // On Android, this also makes the library capture the audio itself, without a beep.
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  contextualStrings: [...VOICE_COMMANDS],
  // The library always sets a category, so it is given the audio service's.
  iosCategory: {
    category: 'playAndRecord',
    mode: 'default',
    categoryOptions: [...RECORD_CATEGORY_OPTIONS],
  },
};

/** Any other error code is a `transientError`. */
const END_REASONS: Partial<
  Record<ExpoSpeechRecognitionErrorCode, RecognitionEndReason>
> = {
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  interrupted: 'finished',
  'not-allowed': 'speechDenied',
  'service-not-allowed': 'recognizerMissing',
  'language-not-supported': 'languageMissing',
};

interface Session {
  listener: RecognitionListener;
  /** Null until the session starts or fails. Earlier events are the previous session's. */
  endReason: RecognitionEndReason | null;
}

let activeSession: Session | null = null;

function convertResult({
  isFinal,
  results,
}: ExpoSpeechRecognitionResultEvent): Transcript {
  const {transcript = '', confidence = 0} = results[0] ?? {};
  // Before iOS 18, only a non-zero confidence marks the end of an utterance.
  return {
    text: transcript,
    isFinal: isFinal || (Platform.OS === 'ios' && confidence > 0),
  };
}

function reportTranscript(transcript: Transcript): void {
  if (activeSession?.endReason) {
    activeSession.listener.onTranscript(transcript);
  }
}

SpeechRecognition.addListener('start', () => {
  if (activeSession) {
    activeSession.endReason = 'finished';
  } else {
    // On iOS, `abort` can overtake `start` and leave the microphone open.
    SpeechRecognition.abort();
  }
});
SpeechRecognition.addListener('result', event =>
  reportTranscript(convertResult(event)),
);
SpeechRecognition.addListener('nomatch', () =>
  reportTranscript({text: '', isFinal: true}),
);
SpeechRecognition.addListener('error', ({error}) => {
  if (activeSession && error !== 'aborted') {
    activeSession.endReason = END_REASONS[error] ?? 'transientError';
  }
});
SpeechRecognition.addListener('end', () => {
  if (activeSession?.endReason) {
    const {listener, endReason} = activeSession;
    activeSession = null;
    listener.onEnd(endReason);
  }
});

async function checkSupport(): Promise<VoiceSupport> {
  // iOS reports support only for the device's locale, so the patched `start` checks it.
  if (
    Platform.OS === 'android' &&
    (Platform.Version < ON_DEVICE_API_LEVEL ||
      !SpeechRecognition.supportsOnDeviceRecognition())
  ) {
    return {problem: 'recognizerMissing'};
  }
  const {installedLocales} = await SpeechRecognition.getSupportedLocales({});
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  const locale = [deviceLocale, DEFAULT_LOCALE, ...installedLocales].find(
    candidate =>
      candidate.startsWith('en-') && installedLocales.includes(candidate),
  );
  return locale ? {locale} : {problem: 'languageMissing'};
}

export const phoneVoice: VoiceService = {
  checkSupport,
  async requestSpeechPermission() {
    const {granted} =
      await SpeechRecognition.requestSpeechRecognizerPermissionsAsync();
    return granted;
  },
  startRecognition(locale, listener) {
    const session: Session = {listener, endReason: null};
    activeSession = session;
    SpeechRecognition.start({...RECOGNITION_OPTIONS, lang: locale});
    return () => {
      if (activeSession === session) {
        activeSession = null;
        SpeechRecognition.abort();
      }
    };
  },
};
