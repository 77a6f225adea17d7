import {
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type {ArchiveService, ProgressOptions} from '../archive';
import {getAbsolutePath, phoneFiles, prepareTargetPath} from './files';

/** The library runs one operation at a time, and has one progress event. */
async function runWithProgress(
  runOperation: () => Promise<string>,
  onProgress: ProgressOptions['onProgress'],
): Promise<void> {
  const subscription = subscribe(({progress}) => onProgress?.(progress));
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}

/** Some Windows tools separate with backslashes, which iOS keeps in the file name. */
async function moveBackslashEntry(
  entryPath: string,
  directory: string,
): Promise<void> {
  const literalPath = `${directory}/${entryPath.replace(/\//g, '\\')}`;
  if ((await phoneFiles.getSizeBytes(literalPath)) !== null) {
    await phoneFiles.moveFile(literalPath, `${directory}/${entryPath}`);
  }
}

export const phoneArchive: ArchiveService = {
  async createArchive(filePaths, archivePath, {signal, onProgress} = {}) {
    const targetPath = await prepareTargetPath(archivePath);
    await runWithProgress(
      () =>
        zip(filePaths.map(getAbsolutePath), targetPath, {
          compressionLevel: NO_COMPRESSION,
          signal,
        }),
      onProgress,
    );
  },

  async listEntries(archivePath) {
    const entries = await listContents(getAbsolutePath(archivePath));
    return entries
      .filter(entry => !entry.isDirectory)
      .map(({path, size}) => ({
        path: path.replace(/\\/g, '/'),
        sizeBytes: size,
      }));
  },

  async extractEntries(archivePath, entryPaths, targetDirectory, options = {}) {
    // The library rejects an empty selection.
    if (entryPaths.length === 0) {
      return;
    }
    await runWithProgress(
      () =>
        unzip(getAbsolutePath(archivePath), getAbsolutePath(targetDirectory), {
          entries: entryPaths,
          signal: options.signal,
        }),
      options.onProgress,
    );
    for (const entryPath of entryPaths.filter(path => path.includes('/'))) {
      await moveBackslashEntry(entryPath, targetDirectory);
    }
  },
};
