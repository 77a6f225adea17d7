export function createFakeViewCapture(_files) {
  return {};
}
