import type {TimeRange} from '../clock/types';
import type {Move} from '../move/types';
import {listTrackClips} from './clipEdits';
import {fitClip, type ClipSegment} from './fitClip';
import type {Routine} from './types';

/** One fitted segment of a clip, with what the stage needs to play it. */
export interface Scene extends ClipSegment {
  clipId: string;
  move: Move;
  /** Laps alternate between two players, so that a repeat needs no visible seek. */
  playerKey: string;
}

export interface Preload {
  scene: Scene;
  /** The routine position at which the scene will be entered. */
  entryMs: number;
}

/** The scenes of `track`, in order. Gaps have none. */
export function listScenes(
  {clips, sections}: Pick<Routine, 'clips' | 'sections'>,
  movesById: Readonly<Record<string, Move | undefined>>,
  track: number,
): Scene[] {
  return listTrackClips(clips, track).flatMap(clip => {
    const move = movesById[clip.moveId];
    return move
      ? fitClip(clip, move, sections).map(segment => ({
          ...segment,
          clipId: clip.id,
          move,
          playerKey: `${clip.id}:${segment.lapIndex % 2}`,
        }))
      : [];
  });
}

/** The first scene that is due, after the current one, on another player. */
export function findPreload(
  scenes: readonly Scene[],
  nextIndex: number,
  currentScene: Scene | undefined,
  loop: TimeRange | null,
): Preload | undefined {
  const isOnOtherPlayer = (scene: Scene): boolean =>
    scene.playerKey !== currentScene?.playerKey;
  const nextScene = scenes.slice(nextIndex).find(isOnOtherPlayer);
  if (!loop || (nextScene && nextScene.startMs < loop.endMs)) {
    return nextScene && {scene: nextScene, entryMs: nextScene.startMs};
  }
  const firstScene = scenes.find(scene => scene.endMs > loop.startMs);
  return firstScene && isOnOtherPlayer(firstScene)
    ? {scene: firstScene, entryMs: Math.max(firstScene.startMs, loop.startMs)}
    : undefined;
}
