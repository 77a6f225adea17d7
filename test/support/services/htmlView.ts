export function createFakeHtmlView() {
  return {};
}
