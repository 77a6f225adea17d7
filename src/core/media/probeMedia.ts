import {
  readMediaInfo,
  type MediaInfo,
  type MediaInfoOptions,
} from '../../domain/media/readMediaInfo';
import type {AppThunk} from '../store';

/** Identifies a stored video or audio file. Rejects with `UnusableMediaError`. */
export function probeMedia(
  path: string,
  options?: MediaInfoOptions,
): AppThunk<Promise<MediaInfo>> {
  return async (_dispatch, _getState, {services}) =>
    readMediaInfo(
      {
        sizeBytes: (await services.files.getSizeBytes(path)) ?? 0,
        readByteRange: (startByte, endByte) =>
          services.videoInspector.readByteRange(path, startByte, endByte),
      },
      options,
    );
}
