import {TemporaryDirectoryPath, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import noop from 'lodash/noop';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type {MediaPickerService, PickedFile, PickedVideo} from '../mediaPicker';
import {decodeFileUri} from './files';

const PHOTO_QUALITY = 0.8;

async function pickFromPhotos(
  options: ImageLibraryOptions,
): Promise<PickedVideo[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary(options);
  if (errorCode) {
    throw new Error(
      `launchImageLibrary failed with errorCode "${errorCode}": ${errorMessage}`,
    );
  }
  return assets.map(asset => ({
    uri: asset.uri ?? null,
    name: asset.fileName ?? '',
    // Android reports an unknown size as 0 or -1.
    sizeBytes: asset.fileSize && asset.fileSize > 0 ? asset.fileSize : null,
  }));
}

async function pickFromFiles(
  type: string,
  allowMultiSelection: boolean,
): Promise<PickedFile[]> {
  try {
    const documents = await pick({type, allowMultiSelection});
    return documents.map(({uri, name, size}) => ({
      uri,
      name: name ?? '',
      sizeBytes: size,
    }));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}

/** On iOS, `/var` is a link to `/private/var`, and libraries report either. */
function normalizePath(path: string): string {
  return path.replace(/^\/private\//, '/').replace(/\/$/, '');
}

export const phoneMediaPicker: MediaPickerService = {
  pickVideos(location, maxCount) {
    if (location === 'files') {
      // A video filter would disable a clip that was saved with no extension.
      return pickFromFiles(types.allFiles, maxCount > 1);
    }
    return pickFromPhotos({
      mediaType: 'video',
      selectionLimit: Number.isFinite(maxCount) ? maxCount : 0,
      // The other modes re-encode, which takes minutes and reports no progress.
      assetRepresentationMode: 'current',
    });
  },

  async pickPhoto(maxEdgePx) {
    const [photo] = await pickFromPhotos({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: maxEdgePx,
      maxHeight: maxEdgePx,
      quality: PHOTO_QUALITY,
    });
    if (!photo) {
      return null;
    }
    if (!photo.uri) {
      throw new Error('launchImageLibrary returned a photo without a uri');
    }
    return {...photo, uri: photo.uri};
  },

  async pickDocument(kind) {
    // Messengers give a package any MIME type, so packages are not filtered.
    const type = kind === 'audio' ? types.audio : types.allFiles;
    const [file] = await pickFromFiles(type, false);
    return file ?? null;
  },

  async releaseFile(uri) {
    const path = normalizePath(decodeFileUri(uri));
    if (path.startsWith(`${normalizePath(TemporaryDirectoryPath)}/`)) {
      await unlink(path).catch(noop);
    }
  },
};
