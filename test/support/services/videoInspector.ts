export function createFakeVideoInspector(_files) {
  return {};
}
