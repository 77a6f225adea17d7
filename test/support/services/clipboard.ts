export function createFakeClipboard() {
  return {};
}
