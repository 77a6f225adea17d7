import type {AppThunk} from '../store';
import {importMediaFile} from './importMedia';

const PHOTO_EDGE_PX = 1600;

/** Resolves to the stored JPEG's path, or to null when the picker is cancelled. */
export function pickAndImportPhoto(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, {services: {mediaPicker}}) => {
    const photo = await mediaPicker.pickPhoto(PHOTO_EDGE_PX);
    if (!photo) {
      return null;
    }
    const {uri, sizeBytes} = photo;
    try {
      const {path} = await dispatch(
        importMediaFile({uri, sizeBytes, extension: 'jpg'}),
      );
      return path;
    } finally {
      await mediaPicker.releaseFile(uri);
    }
  };
}
