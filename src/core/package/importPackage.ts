import noop from 'lodash/noop';
import {copyItems} from '../../domain/package/copyItems';
import type {PackageContent} from '../../domain/package/format';
import {listMedia, remapMedia} from '../../domain/package/references';
import type {ProgressOptions} from '../../services/archive';
import {addRecords} from '../actions';
import {adoptMediaFile, discardMedia, getFileName} from '../media';
import {assertNotAborted} from '../media/copyWithProgress';
import {commitAction} from '../persistence/confirmSaved';
import type {AppThunk} from '../store';
import type {OpenedPackage} from './openPackage';
import {unpackFiles} from './unpackFiles';
import {verifyMedia} from './verifyMedia';

/** The part of the progress that unpacking takes. Verifying takes the rest. */
const UNPACK_FRACTION = 0.8;

interface UnpackedMedia {
  name: string;
  path: string;
  extension: string;
}

function unpackMedia(
  {archive, manifest: {items}}: OpenedPackage,
  directory: string,
  {signal, onProgress}: ProgressOptions,
): AppThunk<Promise<UnpackedMedia[]>> {
  return async (dispatch, _getState, {services}) => {
    const names = listMedia(items);
    const pathsByName = await unpackFiles(services, archive, names, directory, {
      signal,
      onProgress: fraction => onProgress?.(fraction * UNPACK_FRACTION),
    });
    const media: UnpackedMedia[] = [];
    for (const [name, path] of pathsByName) {
      const extension = await dispatch(verifyMedia(items, name, path));
      media.push({name, path, extension});
      const fraction = media.length / names.length;
      onProgress?.(UNPACK_FRACTION + fraction * (1 - UNPACK_FRACTION));
    }
    return media;
  };
}

/**
 * Adds a copy of the package's content to the library, whatever the plan, and
 * resolves to that copy. A rejection changes nothing, and it can be retried.
 */
export function importPackage(
  openedPackage: OpenedPackage,
  options: ProgressOptions = {},
): AppThunk<Promise<PackageContent>> {
  return async (dispatch, getState, {services: {createId, files}}) => {
    const {manifest} = openedPackage;
    const directory = `${openedPackage.directory}/${createId()}`;
    const newPaths = new Map<string, string>();
    const newNames = new Map<string, string>();
    try {
      const media = await dispatch(
        unpackMedia(openedPackage, directory, options),
      );
      for (const {name, path, extension} of media) {
        const mediaPath = await dispatch(adoptMediaFile(path, extension));
        newPaths.set(name, mediaPath);
        newNames.set(name, getFileName(mediaPath));
      }
      assertNotAborted(options.signal);
      const items = copyItems(
        remapMedia(manifest.items, newPaths, newNames),
        getState(),
        createId,
        new Date().toISOString(),
      );
      await dispatch(commitAction(addRecords(items)));
      return {type: manifest.type, items};
    } catch (error) {
      await dispatch(discardMedia(Array.from(newPaths.values())));
      throw error;
    } finally {
      await files.deletePath(directory).catch(noop);
    }
  };
}
