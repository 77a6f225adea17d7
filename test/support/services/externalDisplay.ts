export function createFakeExternalDisplay() {
  return {};
}
