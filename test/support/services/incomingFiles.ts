export function createFakeIncomingFiles() {
  return {};
}
