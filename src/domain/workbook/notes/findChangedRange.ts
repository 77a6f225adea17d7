interface ChangedRange {
  start: number;
  oldEnd: number;
  newEnd: number;
}

/** The indices between the common prefix and the common suffix of two sequences. */
export function findChangedRange<Item>(
  oldItems: ArrayLike<Item>,
  newItems: ArrayLike<Item>,
): ChangedRange {
  let start = 0;
  let oldEnd = oldItems.length;
  let newEnd = newItems.length;
  while (start < oldEnd && oldItems[start] === newItems[start]) {
    start += 1;
  }
  while (
    Math.min(oldEnd, newEnd) > start &&
    oldItems[oldEnd - 1] === newItems[newEnd - 1]
  ) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return {start, oldEnd, newEnd};
}
