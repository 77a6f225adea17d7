/** A BroadcastChannel on which each message is the text of one utterance. */
export const SPEECH_CHANNEL_NAME = 'eightbook/speech';
