export function createFakeArchive(_files) {
  return {};
}
