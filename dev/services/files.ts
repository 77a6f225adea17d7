import {getFileExtension, getFileName} from '../../src/core/media/paths';
import type {FileService} from '../../src/services/files';

const FREE_BYTES = 32 * 1024 ** 3;
/** Fails to load without a network request. */
const MISSING_FILE_URI = 'data:,';
/** The types that Chromium does not infer from a file name on every system. */
const MIME_TYPES: Record<string, string> = {
  aac: 'audio/aac',
  m4a: 'audio/mp4',
  mov: 'video/quicktime',
};

export interface BrowserFilesOptions {
  installName: string;
  isDiskFull(): boolean;
}

export interface BrowserFiles extends FileService {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

/** Chromium has `move`, but TypeScript's DOM types do not. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

type DirectoryEntries = AsyncIterable<
  [string, FileSystemFileHandle | FileSystemDirectoryHandle]
>;

function getRootName(installName: string): string {
  return `eightbook-${installName}`;
}

function ignoreNotFound(error: DOMException): void {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`Reading ${uri} failed with status ${response.status}`);
  }
  return response.blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split('base64,')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in the origin private file system, in a directory per install. */
export async function createBrowserFiles({
  installName,
  isDiskFull,
}: BrowserFilesOptions): Promise<BrowserFiles> {
  const origin = await navigator.storage.getDirectory();
  const root = await origin.getDirectoryHandle(getRootName(installName), {
    create: true,
  });
  // `getUri` is synchronous, so every file has an object URL in advance.
  const index = new Map<string, {blob: Blob; uri: string}>();

  function removeFromIndex(path: string): void {
    const entry = index.get(path);
    if (entry) {
      URL.revokeObjectURL(entry.uri);
      index.delete(path);
    }
  }

  async function indexFile(
    path: string,
    handle: FileSystemFileHandle,
  ): Promise<void> {
    const file = await handle.getFile();
    const type = MIME_TYPES[getFileExtension(path) ?? ''] ?? file.type;
    const blob = file.slice(0, file.size, type);
    removeFromIndex(path);
    index.set(path, {blob, uri: URL.createObjectURL(blob)});
  }

  async function indexDirectory(
    prefix: string,
    directory: FileSystemDirectoryHandle,
  ): Promise<void> {
    for await (const [
      name,
      handle,
    ] of directory as unknown as DirectoryEntries) {
      if (handle.kind === 'directory') {
        await indexDirectory(`${prefix}${name}/`, handle);
      } else {
        // The swap file of a write that a reload interrupted can vanish.
        await indexFile(prefix + name, handle).catch(ignoreNotFound);
      }
    }
  }

  async function getParent(path: string): Promise<FileSystemDirectoryHandle> {
    let directory = root;
    for (const name of path.split('/').slice(0, -1)) {
      directory = await directory.getDirectoryHandle(name, {create: true});
    }
    return directory;
  }

  async function readBlob(path: string): Promise<Blob> {
    const entry = index.get(path);
    if (!entry) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return entry.blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (isDiskFull()) {
      throw new Error(`ENOSPC: no space left on device, ${path}`);
    }
    const parent = await getParent(path);
    const handle = await parent.getFileHandle(getFileName(path), {
      create: true,
    });
    await blob.stream().pipeTo(await handle.createWritable());
    await indexFile(path, handle);
  }

  await indexDirectory('', root);

  return {
    readBlob,
    writeBlob,
    getUri: path => index.get(path)?.uri ?? MISSING_FILE_URI,
    getSizeBytes: async path => index.get(path)?.blob.size ?? null,
    getFreeBytes: async () => (isDiskFull() ? 0 : FREE_BYTES),

    async copyFromUri(sourceUri, targetPath) {
      await writeBlob(targetPath, await fetchBlob(sourceUri));
    },

    async moveFile(sourcePath, targetPath) {
      if (index.has(targetPath)) {
        throw new Error(`EEXIST: file already exists, ${targetPath}`);
      }
      const parent = await getParent(sourcePath);
      const handle = await parent.getFileHandle(getFileName(sourcePath));
      await (handle as MovableFileHandle).move(
        await getParent(targetPath),
        getFileName(targetPath),
      );
      removeFromIndex(sourcePath);
      await indexFile(targetPath, handle);
    },

    async deletePath(path) {
      const parent = await getParent(path);
      await parent
        .removeEntry(getFileName(path), {recursive: true})
        .catch(ignoreNotFound);
      Array.from(index.keys())
        .filter(filePath => `${filePath}/`.startsWith(`${path}/`))
        .forEach(removeFromIndex);
    },

    async listFiles(directory) {
      return Array.from(index)
        .filter(([path]) => path === `${directory}/${getFileName(path)}`)
        .map(([path, {blob}]) => ({path, sizeBytes: blob.size}));
    },

    async readFile(path, encoding) {
      const blob = await readBlob(path);
      return encoding === 'utf8' ? blob.text() : encodeBase64(blob);
    },

    async writeFile(path, content, encoding) {
      const blob =
        encoding === 'utf8'
          ? new Blob([content])
          : await fetchBlob(`data:application/octet-stream;base64,${content}`);
      await writeBlob(path, blob);
    },
  };
}

/** Reload the page afterwards: existing `BrowserFiles` become invalid. */
export async function eraseBrowserFiles(installName: string): Promise<void> {
  const origin = await navigator.storage.getDirectory();
  await origin
    .removeEntry(getRootName(installName), {recursive: true})
    .catch(ignoreNotFound);
}
