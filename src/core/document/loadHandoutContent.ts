import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type {Routine} from '../../domain/routine/types';
import {listUsedMoves} from '../../domain/workbook/handout/moveBlocks';
import type {HandoutContent} from '../../domain/workbook/handout/types';
import {listPictureNames} from '../../domain/workbook/notes/references';
import {getFileName} from '../media/paths';
import type {AppDispatch, AppThunk} from '../store';
import {readPicture} from '../workbook/readPicture';

export interface LoadedHandoutContent extends HandoutContent {
  /** Pictures and covers whose files could not be read. */
  missingPictureCount: number;
}

/** Data URIs by media path or file name. Omits the files that cannot be read. */
async function readDataUris(
  dispatch: AppDispatch,
  paths: readonly string[],
): Promise<Map<string, string>> {
  const entries = await Promise.all(
    paths.map(async path => {
      const dataUri = await dispatch(readPicture(getFileName(path)));
      return dataUri === null ? null : ([path, dataUri] as const);
    }),
  );
  return new Map(compact(entries));
}

export function loadHandoutContent(
  routine: Routine,
  workbookHtml: string,
): AppThunk<Promise<LoadedHandoutContent>> {
  return async (dispatch, getState) => {
    const {moves} = getState();
    const pictureNames = listPictureNames(workbookHtml);
    const coverPaths = uniq(
      compact(listUsedMoves({routine, moves}).map(({move}) => move.coverPath)),
    );
    const [pictureUris, coverUris] = await Promise.all([
      readDataUris(dispatch, pictureNames),
      readDataUris(dispatch, coverPaths),
    ]);
    return {
      routine,
      moves,
      workbookHtml,
      pictureUris,
      coverUris,
      printedAt: new Date(),
      missingPictureCount:
        pictureNames.length +
        coverPaths.length -
        pictureUris.size -
        coverUris.size,
    };
  };
}
