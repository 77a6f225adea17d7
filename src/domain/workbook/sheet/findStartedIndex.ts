/**
 * Index of the last of the sorted `startsMs` at or before `positionMs`, or -1.
 * It runs on the UI thread, where lodash is unavailable.
 */
export function findStartedIndex(
  startsMs: readonly number[],
  positionMs: number,
): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = startsMs.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (startsMs[middleIndex] <= positionMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
}
