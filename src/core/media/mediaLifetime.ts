import type {FileEntry} from '../../services/files';
import type {AppThunk} from '../store';

/**
 * Keeps `paths` until the returned function is called. That call deletes the
 * unreferenced ones, except a video that no stored record has ever referenced:
 * it stays as an orphan unless it is passed to `discardMedia`.
 */
export function retainMedia(paths: readonly string[]): AppThunk<() => void> {
  return (_dispatch, _getState, {mediaCollector}) =>
    mediaCollector.retainMedia(paths);
}

/**
 * Deletes files that never got a record, such as those of a failed import.
 * Skips referenced paths, defers leased ones, and never rejects.
 */
export function discardMedia(
  paths: readonly string[],
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {mediaCollector}) =>
    mediaCollector.collectMedia(paths);
}

/** Videos in `media/` and `recordings/` with no record, draft or lease. */
export function findOrphanedVideos(): AppThunk<Promise<FileEntry[]>> {
  return (_dispatch, _getState, {mediaCollector}) =>
    mediaCollector.findOrphanedVideos();
}
