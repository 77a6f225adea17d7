export function createFakeCamera(_files) {
  return {};
}
