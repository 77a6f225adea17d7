import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type {Routine} from '../../domain/routine/types';
import {listUsedMoves} from '../../domain/workbook/handout/moveBlocks';
import type {HandoutContent} from '../../domain/workbook/handout/types';
import {formatPictureDataUri} from '../../domain/workbook/notes/markup';
import {listPictureNames} from '../../domain/workbook/notes/references';
import type {FileService} from '../../services/files';
import {getMediaPath} from '../media/paths';
import type {AppThunk} from '../store';

export interface LoadedHandoutContent extends HandoutContent {
  /** Pictures and covers whose files could not be read. */
  missingPictureCount: number;
}

/** Data URIs by key. Omits the files that cannot be read. */
async function readDataUris(
  files: FileService,
  keys: readonly string[],
  getPath: (key: string) => string,
): Promise<Map<string, string>> {
  const results = await Promise.allSettled(
    keys.map(key => files.readFile(getPath(key), 'base64')),
  );
  const dataUris = new Map<string, string>();
  results.forEach((result, index) => {
    if (result.status === 'fulfilled') {
      dataUris.set(
        keys[index],
        formatPictureDataUri(keys[index], result.value),
      );
    }
  });
  return dataUris;
}

export function loadHandoutContent(
  routine: Routine,
  workbookHtml: string,
): AppThunk<Promise<LoadedHandoutContent>> {
  return async (_dispatch, getState, {services: {files}}) => {
    const {moves} = getState();
    const pictureNames = listPictureNames(workbookHtml);
    const coverPaths = uniq(
      compact(listUsedMoves({routine, moves}).map(({move}) => move.coverPath)),
    );
    const [pictureUris, coverUris] = await Promise.all([
      readDataUris(files, pictureNames, getMediaPath),
      readDataUris(files, coverPaths, path => path),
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
