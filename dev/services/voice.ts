import type {VoiceService} from '../../src/services/voice';
import {getConditions} from '../deviceConditions';
import {SPEECH_CHANNEL_NAME} from '../speechChannel';

/** Takes its words from the panel, because a browser's recognizer uploads audio. */
export function createBrowserVoice(): VoiceService {
  return {
    checkSupport: async () =>
      getConditions().isRecognizerMissing
        ? {problem: 'recognizerMissing'}
        : {locale: 'en-US'},
    requestSpeechPermission: async () => !getConditions().isSpeechDenied,
    startRecognition(_locale, {onTranscript, onEnd}) {
      // The panel's permission changes pass through the background, which restarts the session.
      const {isMicrophoneDenied, isSpeechDenied} = getConditions();
      if (isMicrophoneDenied || isSpeechDenied) {
        const timer = setTimeout(() =>
          onEnd(isMicrophoneDenied ? 'microphoneDenied' : 'speechDenied'),
        );
        return () => clearTimeout(timer);
      }
      const channel = new BroadcastChannel(SPEECH_CHANNEL_NAME);
      channel.onmessage = ({data: text}: MessageEvent<string>) => {
        const words = text.split(' ');
        words.forEach((_word, index) =>
          onTranscript({
            text: words.slice(0, index + 1).join(' '),
            isFinal: false,
          }),
        );
        onTranscript({text, isFinal: true});
      };
      return () => channel.close();
    },
  };
}
