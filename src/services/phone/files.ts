import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {File} from 'expo-file-system';
import {getFreeDiskStorage} from 'react-native-device-info';
import type {FileService} from '../files';

const FILE_SCHEME = 'file://';
/** Skips a bare `%`, which some native libraries leave in their URIs. */
const PERCENT_ESCAPES = /(?:%[\da-f]{2})+/gi;

/** The file system path of `path`, for native libraries that take no URI. */
export function getAbsolutePath(path: string): string {
  const segments = path.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must be relative and normalized, received "${path}"`);
  }
  const root =
    segments[0] === 'cache' ? CachesDirectoryPath : DocumentDirectoryPath;
  return `${root}/${path}`;
}

/** Creates the parent directories of `path`, and returns its absolute path. */
export async function prepareTargetPath(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

/** react-native-fs strips `file://` from a URI, but does not decode the rest. */
export function decodeFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? uri.slice(FILE_SCHEME.length).replace(PERCENT_ESCAPES, decodeURIComponent)
    : uri;
}

export const phoneFiles: FileService = {
  getUri(path) {
    const segments = getAbsolutePath(path).split('/');
    return FILE_SCHEME + segments.map(encodeURIComponent).join('/');
  },

  async copyFromUri(sourceUri, targetPath) {
    await copyFile(
      decodeFileUri(sourceUri),
      await prepareTargetPath(targetPath),
    );
  },

  async moveFile(sourcePath, targetPath) {
    await moveFile(
      getAbsolutePath(sourcePath),
      await prepareTargetPath(targetPath),
    );
  },

  async deletePath(path) {
    const absolutePath = getAbsolutePath(path);
    if (await exists(absolutePath)) {
      await unlink(absolutePath);
    }
  },

  async getSizeBytes(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath))
      ? (await stat(absolutePath)).size
      : null;
  },

  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const items = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return items
      .filter(item => item.isFile())
      .map(item => ({path: `${directory}/${item.name}`, sizeBytes: item.size}));
  },

  // react-native-fs converts text to and from base64 in JavaScript, which blocks
  // Hermes for seconds on a large snapshot. expo-file-system converts natively.
  async readFile(path, encoding) {
    const file = new File(phoneFiles.getUri(path));
    return encoding === 'base64' ? file.base64() : file.text();
  },

  async writeFile(path, content, encoding) {
    await prepareTargetPath(path);
    new File(phoneFiles.getUri(path)).write(content, {encoding});
  },

  async getFreeBytes() {
    // 'important' includes the space that iOS frees on demand.
    const freeBytes = await getFreeDiskStorage('important');
    // device-info reports its own failure as 0 or -1.
    return freeBytes > 0 ? freeBytes : (await getFSInfo()).freeSpace;
  },
};
