import {SPEECH_CHANNEL_NAME} from '../../../dev/speechChannel';

/** Sends one utterance to the preview's recognizer, which must be listening. */
export function sendSpeech(page, text) {
  return page.evaluate(
    ([channelName, message]) =>
      new BroadcastChannel(channelName).postMessage(message),
    [SPEECH_CHANNEL_NAME, text],
  );
}
