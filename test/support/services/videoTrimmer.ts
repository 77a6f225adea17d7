export function createFakeVideoTrimmer(_files) {
  return {};
}
