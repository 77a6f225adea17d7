import type {Cue} from './types';

/** Index of the cue displayed at `positionMs`, or -1. The latest start wins. */
export function findActiveCueIndex(
  cues: readonly Cue[],
  positionMs: number,
): number {
  'worklet';
  let activeIndex = -1;
  for (let index = 0; index < cues.length; index += 1) {
    const {atMs, durationMs} = cues[index];
    const isActive = positionMs >= atMs && positionMs < atMs + durationMs;
    if (isActive && (activeIndex === -1 || atMs >= cues[activeIndex].atMs)) {
      activeIndex = index;
    }
  }
  return activeIndex;
}
