import {weakMapMemoize} from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import type {Services} from '../../services';
import type {FileEntry} from '../../services/files';
import {RELEASED_KEY_PREFIX} from '../persistence/format';
import type {RootState} from '../rootReducer';
import {createTaskQueue} from '../taskQueue';
import {
  getWaveformPath,
  isMediaPath,
  isVideoPath,
  listMediaFiles,
} from './paths';
import {findReferencedPaths} from './references';

/** The thunks in `mediaLifetime.ts` document these methods. */
export interface MediaCollector {
  /** Adds `paths` to the candidates and deletes the unused ones. Never rejects. */
  collectMedia(paths: readonly string[]): Promise<void>;
  retainMedia(paths: readonly string[]): () => void;
  findOrphanedVideos(): Promise<FileEntry[]>;
}

interface StateSource {
  getCurrentState(): RootState;
  getPendingState(): RootState;
  getStoredState(): RootState;
}

/** Deletes only paths that it is given. It never sweeps a directory. */
export function createMediaCollector(
  {files, keyValueStore}: Services,
  {getCurrentState, getPendingState, getStoredState}: StateSource,
): MediaCollector {
  const candidatePaths = new Set<string>();
  const leases = new Set<ReadonlySet<string>>();
  const enqueueCollection = createTaskQueue();
  const getReferencedPaths = weakMapMemoize(findReferencedPaths);

  function isLeased(path: string): boolean {
    return Array.from(leases).some(lease => lease.has(path));
  }

  async function collectCandidate(path: string): Promise<void> {
    if (isLeased(path)) {
      return;
    }
    const isStored = getReferencedPaths(getStoredState()).has(path);
    const isAwaitingWrite =
      getReferencedPaths(getCurrentState()).has(path) ||
      getReferencedPaths(getPendingState()).has(path);
    if (!isStored && isAwaitingWrite) {
      return;
    }
    // A stored path becomes a candidate again when its record releases it.
    candidatePaths.delete(path);
    if (!isStored) {
      await files.deletePath(path);
      await files.deletePath(getWaveformPath(path));
    }
    await keyValueStore.removeMany([RELEASED_KEY_PREFIX + path]);
  }

  function collectMedia(paths: readonly string[]): Promise<void> {
    paths.filter(isMediaPath).forEach(path => candidatePaths.add(path));
    return enqueueCollection(async () => {
      for (const path of Array.from(candidatePaths)) {
        // After a failure, the `released/` key retries it on the next launch.
        await collectCandidate(path).catch(noop);
      }
    });
  }

  function retainMedia(paths: readonly string[]): () => void {
    const lease = new Set(paths);
    leases.add(lease);
    return () => {
      leases.delete(lease);
      collectMedia(Array.from(lease).filter(path => !isVideoPath(path)));
    };
  }

  function isOrphaned(path: string): boolean {
    return (
      !candidatePaths.has(path) &&
      !isLeased(path) &&
      !getReferencedPaths(getCurrentState()).has(path) &&
      !getReferencedPaths(getStoredState()).has(path)
    );
  }

  function findOrphanedVideos(): Promise<FileEntry[]> {
    // Queued, so the listing holds no file that is being deleted.
    return enqueueCollection(async () => {
      const mediaFiles = await listMediaFiles(files);
      return mediaFiles.filter(
        ({path, sizeBytes}) =>
          sizeBytes > 0 && isVideoPath(path) && isOrphaned(path),
      );
    });
  }

  return {collectMedia, retainMedia, findOrphanedVideos};
}
