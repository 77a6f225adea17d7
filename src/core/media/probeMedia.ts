import type {ByteSource} from '../../domain/media/byteSource';
import {
  readMediaInfo,
  type MediaInfo,
  type MediaInfoOptions,
} from '../../domain/media/readMediaInfo';
import type {AppThunk} from '../store';

/** A missing file has a size of 0. */
export function openByteSource(path: string): AppThunk<Promise<ByteSource>> {
  return async (_dispatch, _getState, {services}) => ({
    sizeBytes: (await services.files.getSizeBytes(path)) ?? 0,
    readByteRange: (startByte, endByte) =>
      services.videoInspector.readByteRange(path, startByte, endByte),
  });
}

/** Identifies a stored video or audio file. Rejects with `UnusableMediaError`. */
export function probeMedia(
  path: string,
  options?: MediaInfoOptions,
): AppThunk<Promise<MediaInfo>> {
  return async dispatch =>
    readMediaInfo(await dispatch(openByteSource(path)), options);
}
