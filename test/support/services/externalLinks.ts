export function createFakeExternalLinks() {
  return {};
}
