export function createFakeHandTracking() {
  return {};
}
