export function createFakeMediaPicker(_files) {
  return {};
}
