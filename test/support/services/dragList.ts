export function createFakeDragList() {
  return {};
}
