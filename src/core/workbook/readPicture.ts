import {
  formatPictureDataUri,
  isPictureName,
} from '../../domain/workbook/notes/markup';
import {getMediaPath} from '../media';
import type {AppThunk} from '../store';

/** Resolves to a data URI, or to null when `name` is not a readable picture. */
export function readPicture(name: string): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, {services}) => {
    if (!isPictureName(name)) {
      return null;
    }
    try {
      const base64 = await services.files.readFile(
        getMediaPath(name),
        'base64',
      );
      return formatPictureDataUri(name, base64);
    } catch {
      return null;
    }
  };
}
