import noop from 'lodash/noop';
import {MAX_MEDIA_BYTES} from '../../domain/limits';
import type {Services} from '../../services';
import type {FileEntry, FileService} from '../../services/files';
import {assertFreeSpace} from '../persistence/storageFull';
import type {AppThunk} from '../store';
import {
  assertNotAborted,
  copyWithProgress,
  type CopySource,
} from './copyWithProgress';
import {IncompleteFileError, MediaTooLargeError} from './errors';
import {
  getFileExtension,
  getFileName,
  getMediaPath,
  STAGING_DIRECTORY,
} from './paths';
import {writeFileAtomically} from './staging';

export interface ImportOptions<Inspection> extends CopySource {
  /** Without the dot. See `getFileExtension`. */
  extension: string;
  /** Checks the staged copy. A rejection fails the import with that error. */
  inspectFile?(stagedPath: string): Promise<Inspection>;
}

export interface ImportedMedia<Inspection> extends FileEntry {
  /** The result of `inspectFile`. */
  inspection: Inspection;
}

function createMediaPath({createId}: Services, extension = ''): string {
  if (!/^[a-z0-9]+$/i.test(extension)) {
    throw new Error(`extension must be alphanumeric, received "${extension}"`);
  }
  return getMediaPath(`${createId()}.${extension.toLowerCase()}`);
}

function assertWithinSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_MEDIA_BYTES) {
    throw new MediaTooLargeError(
      `sizeBytes is ${sizeBytes}, above the limit of ${MAX_MEDIA_BYTES}`,
    );
  }
}

async function getVerifiedSize(
  files: FileService,
  path: string,
  expectedBytes = 0,
): Promise<number> {
  const minimumBytes = Math.max(expectedBytes, 1);
  const sizeBytes = (await files.getSizeBytes(path)) ?? 0;
  if (sizeBytes < minimumBytes) {
    throw new IncompleteFileError(
      `${path} has ${sizeBytes} bytes, expected at least ${minimumBytes}`,
    );
  }
  return sizeBytes;
}

/**
 * Copies the file at `uri` into `media/` through staging. Leaves nothing behind
 * when it rejects, with `StorageFullError` or an error from `errors.ts`.
 */
export function importMediaFile<Inspection = undefined>(
  options: ImportOptions<Inspection>,
): AppThunk<Promise<ImportedMedia<Inspection>>> {
  return async (_dispatch, _getState, {services}) => {
    const {files} = services;
    const expectedBytes = options.sizeBytes ?? 0;
    assertWithinSizeLimit(expectedBytes);
    await assertFreeSpace(files, expectedBytes);

    const path = createMediaPath(services, options.extension);
    const stagedPath = `${STAGING_DIRECTORY}/${getFileName(path)}`;
    try {
      await copyWithProgress(files, options, stagedPath);
      const sizeBytes = await getVerifiedSize(files, stagedPath, expectedBytes);
      // Checked again, because a source may report no size or a wrong one.
      assertWithinSizeLimit(sizeBytes);
      await assertFreeSpace(files);
      options.onProgress?.(1);

      const inspection = (await options.inspectFile?.(
        stagedPath,
      )) as Inspection;
      assertNotAborted(options.signal);
      await files.moveFile(stagedPath, path);
      return {path, sizeBytes, inspection};
    } catch (error) {
      await files.deletePath(stagedPath).catch(noop);
      throw error;
    }
  };
}

/**
 * Renames a file in app storage into `media/`, and resolves to its new path.
 * Needs no free space. On failure the file stays at `sourcePath`.
 */
export function adoptMediaFile(
  sourcePath: string,
  extension = getFileExtension(sourcePath),
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, {services}) => {
    await getVerifiedSize(services.files, sourcePath);
    const path = createMediaPath(services, extension);
    await services.files.moveFile(sourcePath, path);
    return path;
  };
}

/** Writes a small file, such as a pasted picture, and resolves to its path. */
export function writeMediaFile(
  base64: string,
  extension: string,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, {services}) => {
    await assertFreeSpace(services.files, base64.length);
    const path = createMediaPath(services, extension);
    await writeFileAtomically(services, path, base64, 'base64');
    return path;
  };
}
