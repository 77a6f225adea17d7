import noop from 'lodash/noop';
import {createFileName} from '../../domain/document/fileName';
import type {AppThunk} from '../store';

const EXPORT_DIRECTORY = 'cache/exports';

/** A new path to share from. Its own directory keeps the file name plain. */
export function createExportPath(
  name: string,
  extension: string,
): AppThunk<string> {
  return (_dispatch, _getState, {services}) =>
    `${EXPORT_DIRECTORY}/${services.createId()}/${createFileName(name, extension)}`;
}

/** Never rejects, since the system also empties the cache. */
export function discardExport(path: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {services}) =>
    services.files.deletePath(path.slice(0, path.lastIndexOf('/'))).catch(noop);
}
