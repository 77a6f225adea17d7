import {MAX_NAME_LENGTH} from '../../domain/limits';
import {UnusableMediaError} from '../../domain/media/mediaProblem';
import type {RoutineMusic} from '../../domain/routine/createRoutine';
import truncate from 'lodash/truncate';
import {adoptMediaFile, discardMedia, importMediaFile} from '../media';
import type {CopySource} from '../media/copyWithProgress';
import {probeMedia} from '../media/probeMedia';
import type {AppThunk} from '../store';

/** From the probed container to a file extension. Both phones play these. */
const MUSIC_EXTENSIONS: Record<string, string | undefined> = {
  mp3: 'mp3',
  mp4: 'm4a',
  wav: 'wav',
};
const MUSIC_EXTENSION_PATTERN = /(\.(mp3|m4a|mp4|wav))+$/i;

export class VideoAsMusicError extends Error {
  override name = 'VideoAsMusicError';
}

export function inspectMusic(
  path: string,
): AppThunk<Promise<{durationMs: number; extension: string}>> {
  return async dispatch => {
    const info = await dispatch(probeMedia(path));
    const extension = MUSIC_EXTENSIONS[info.extension];
    if (info.hasPicture) {
      throw new VideoAsMusicError(`${path} has a video track`);
    }
    if (!info.hasSound) {
      throw new UnusableMediaError('notMedia');
    }
    if (!extension) {
      throw new UnusableMediaError(
        'unsupportedFormat',
        info.extension.toUpperCase(),
      );
    }
    return {durationMs: info.durationMs, extension};
  };
}

function getMusicName(fileName: string): string {
  const stem = fileName
    .normalize('NFC')
    .replace(MUSIC_EXTENSION_PATTERN, '')
    .trim();
  return truncate(stem || fileName, {length: MAX_NAME_LENGTH, omission: '…'});
}

/** Resolves to null when the picker is cancelled. No record owns the file yet. */
export function pickAndImportMusic(
  options: Pick<CopySource, 'signal' | 'onProgress'> = {},
): AppThunk<Promise<RoutineMusic | null>> {
  return async (dispatch, _getState, {services: {mediaPicker}}) => {
    const file = await mediaPicker.pickDocument('audio');
    if (!file) {
      return null;
    }
    const {path, inspection} = await dispatch(
      importMediaFile({
        ...options,
        uri: file.uri,
        sizeBytes: file.sizeBytes,
        extension: 'audio',
        inspectFile: stagedPath => dispatch(inspectMusic(stagedPath)),
      }),
    ).finally(() => mediaPicker.releaseFile(file.uri));

    try {
      return {
        // iOS chooses a decoder by extension, and `file.name` may have a wrong one.
        musicPath: await dispatch(adoptMediaFile(path, inspection.extension)),
        musicName: getMusicName(file.name),
        musicDurationMs: inspection.durationMs,
      };
    } catch (error) {
      await dispatch(discardMedia([path]));
      throw error;
    }
  };
}
