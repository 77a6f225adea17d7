import type {PackageItems} from '../../domain/package/format';
import {PackageError} from '../../domain/package/packageError';
import {
  detectPictureFormat,
  PICTURE_SIGNATURE_BYTES,
} from '../../domain/package/pictures';
import {openByteSource, probeMedia} from '../media/probeMedia';
import {VIDEO_EXTENSION} from '../move/videoSource';
import {inspectMusic} from '../routine/importMusic';
import type {AppThunk} from '../store';

/** Readers differ over encoder padding. */
const DURATION_TOLERANCE_MS = 1000;

function isSameDuration(actualMs: number, declaredMs = 0): boolean {
  return Math.abs(actualMs - declaredMs) <= DURATION_TOLERANCE_MS;
}

function detectExtension(
  items: PackageItems,
  name: string,
  path: string,
): AppThunk<Promise<string | null>> {
  return async dispatch => {
    const moves = items.moves.filter(move => move.videoPath === name);
    if (moves.length > 0) {
      const video = await dispatch(probeMedia(path));
      const isValid =
        video.hasPicture &&
        video.extension === VIDEO_EXTENSION &&
        moves.every(move => isSameDuration(video.durationMs, move.durationMs));
      return isValid ? VIDEO_EXTENSION : null;
    }
    const routine = items.routines.find(({musicPath}) => musicPath === name);
    if (routine) {
      const music = await dispatch(inspectMusic(path));
      const isValid = isSameDuration(music.durationMs, routine.musicDurationMs);
      return isValid ? music.extension : null;
    }
    const {readByteRange} = await dispatch(openByteSource(path));
    return detectPictureFormat(await readByteRange(0, PICTURE_SIGNATURE_BYTES));
  };
}

/**
 * Checks that the entry `name`, unpacked at `path`, is what `items` declare.
 * Resolves to the extension that matches its content.
 */
export function verifyMedia(
  items: PackageItems,
  name: string,
  path: string,
): AppThunk<Promise<string>> {
  return async dispatch => {
    const extension = await dispatch(detectExtension(items, name, path)).catch(
      () => null,
    );
    if (!extension) {
      throw new PackageError(
        'missingMedia',
        `${name} is not the media that the manifest declares`,
      );
    }
    return extension;
  };
}
