export function createFakeClipboard() {
  return {readText: async () => ''};
}
