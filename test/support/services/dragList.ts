export function createFakeDragList() {
  return {isScrollGestureEnabled: true};
}
