/** `listener` is the running session's, or null. */
export function createFakeVoice() {
  const voice = {
    support: {locale: 'en-US'},
    isSpeechAllowed: true,
    listener: null,
    checkSupport: async () => voice.support,
    requestSpeechPermission: async () => voice.isSpeechAllowed,
    startRecognition(_locale, listener) {
      voice.listener = listener;
      return () => {
        voice.listener = null;
      };
    },
    emitSpeech(text) {
      voice.listener?.onTranscript({text, isFinal: false});
      voice.listener?.onTranscript({text, isFinal: true});
    },
    endSession(reason) {
      const {listener} = voice;
      voice.listener = null;
      listener.onEnd(reason);
    },
  };
  return voice;
}
