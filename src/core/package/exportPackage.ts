import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import {
  getMainItem,
  MANIFEST_NAME,
  PACKAGE_EXTENSION,
  PACKAGE_VERSION,
  type Manifest,
  type PackageContent,
} from '../../domain/package/format';
import {assertMediaListed, readLayout} from '../../domain/package/layout';
import {PackageError} from '../../domain/package/packageError';
import {parseManifest} from '../../domain/package/parseManifest';
import type {ArchiveEntry, ProgressOptions} from '../../services/archive';
import type {FileService} from '../../services/files';
import {createExportPath, discardExport} from '../document/exports';
import {assertFreeSpace, getFileName, STAGING_DIRECTORY} from '../media';
import {assertNotAborted} from '../media/copyWithProgress';
import {classifyWriteError} from '../persistence/storageFull';
import type {AppThunk} from '../store';
import {stageItems} from './stageItems';

/** The part of the progress that cutting takes. Zipping takes the rest. */
const CUT_FRACTION = 0.8;

export interface PackageFile {
  path: string;
  sizeBytes: number;
  /** Covers and Workbook pictures that were missing or unreadable. */
  omittedPictureCount: number;
}

function describeEntries(
  files: FileService,
  filePaths: readonly string[],
): Promise<ArchiveEntry[]> {
  return Promise.all(
    filePaths.map(async path => ({
      path: getFileName(path),
      sizeBytes: (await files.getSizeBytes(path)) ?? 0,
    })),
  );
}

/**
 * Writes `content` as a package under `cache/`. Leaves nothing behind when it
 * rejects, which includes `StorageFullError`, `VideoCutError` and `PackageError`.
 */
export function exportPackage(
  content: PackageContent,
  {signal, onProgress}: ProgressOptions = {},
): AppThunk<Promise<PackageFile>> {
  return async (dispatch, _getState, {services}) => {
    const {archive, createId, files} = services;
    const directory = `${STAGING_DIRECTORY}/${createId()}`;
    const path = dispatch(
      createExportPath(getMainItem(content).name, PACKAGE_EXTENSION),
    );
    try {
      const staged = await dispatch(
        stageItems(content.items, directory, fraction => {
          assertNotAborted(signal);
          onProgress?.(fraction * CUT_FRACTION);
        }),
      );
      const manifest: Manifest = {
        version: PACKAGE_VERSION,
        type: content.type,
        exportedAt: new Date().toISOString(),
        items: staged.items,
      };
      const manifestJson = JSON.stringify(manifest, null, 2);
      const manifestPath = `${directory}/${MANIFEST_NAME}`;
      await files.writeFile(manifestPath, manifestJson, 'utf8');

      const filePaths = [manifestPath, ...staged.filePaths];
      const entries = await describeEntries(files, filePaths);
      // The recipient's checks, so that the sender is the one who sees a failure.
      assertMediaListed(parseManifest(manifestJson).items, readLayout(entries));
      const sizeBytes = sumBy(entries, 'sizeBytes');
      await assertFreeSpace(files, sizeBytes);
      await archive.createArchive(filePaths, path, {
        signal,
        onProgress: fraction =>
          onProgress?.(CUT_FRACTION + fraction * (1 - CUT_FRACTION)),
      });
      assertNotAborted(signal);
      return {path, sizeBytes, omittedPictureCount: staged.omittedPictureCount};
    } catch (cause) {
      const error =
        cause instanceof PackageError
          ? cause
          : await classifyWriteError(files, cause);
      await dispatch(discardExport(path));
      throw error;
    } finally {
      await files.deletePath(directory).catch(noop);
    }
  };
}
