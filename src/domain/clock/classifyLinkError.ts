import type {PlaybackError} from './types';

/** The fields of react-native-video's error event that identify a cause. */
export interface PlayerErrorDetails {
  code?: number;
  errorCode?: string;
  errorString?: string;
}

// Negative codes are AVFoundation's. The rest are Media3's, prefixed with "2".
const ERRORS_BY_CODE: Record<string, PlaybackError | undefined> = {
  '-1009': 'offline', // NotConnectedToInternet
  '-11828': 'notMedia', // FileFormatNotRecognized
  '-11850': 'notMedia', // ServerIncorrectlyConfigured
  '-11821': 'undecodable', // DecodeFailed
  '-11829': 'undecodable', // FileFailedToParse
  '-11833': 'undecodable', // DecoderNotFound
  '22003': 'notMedia', // IO_INVALID_HTTP_CONTENT_TYPE
  '23003': 'notMedia', // PARSING_CONTAINER_UNSUPPORTED
  '23001': 'undecodable', // PARSING_CONTAINER_MALFORMED
  '24001': 'undecodable', // DECODER_INIT_FAILED
  '24003': 'undecodable', // DECODING_FAILED
  '24004': 'undecodable', // DECODING_FORMAT_EXCEEDS_CAPABILITIES
  '24005': 'undecodable', // DECODING_FORMAT_UNSUPPORTED
};

export function classifyLinkError({
  code,
  errorCode,
  errorString = '',
}: PlayerErrorDetails): PlaybackError {
  // A demuxer error means that the server answered with something else.
  const fallback = /demuxer/i.test(errorString) ? 'notMedia' : 'deadLink';
  return ERRORS_BY_CODE[errorCode ?? String(code)] ?? fallback;
}
