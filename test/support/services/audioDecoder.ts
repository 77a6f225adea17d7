export function createFakeAudioDecoder() {
  return {};
}
