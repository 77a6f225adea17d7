const SILENCE_SECONDS = 10;

/** Every file decodes to silence unless a test mocks the result. */
export function createFakeAudioDecoder() {
  return {
    decodeChannels: jest.fn(async (_path, sampleRate) => [
      new Float32Array(SILENCE_SECONDS * sampleRate),
    ]),
  };
}
