import {Buffer} from 'node:buffer';
import {posix} from 'node:path';
import sumBy from 'lodash/sumBy';
import type {FileService} from '../../../src/services/files';
import {createFaults} from './faults';

export type MemoryFiles = ReturnType<typeof createMemoryFiles>;

export function createMemoryFiles({reads, writes} = createFaults()) {
  const contents = new Map<string, Buffer>();
  const externalContents = new Map<string, Buffer>();
  let rootUri = 'file:///app/';
  let capacityBytes = 64 * 1024 ** 3;

  const getUsedBytes = () => sumBy([...contents.values()], 'length');
  const getFreeBytes = () => Math.max(capacityBytes - getUsedBytes(), 0);

  function readBytes(path: string) {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return bytes;
  }

  /** Like Android, leaves a partial file when the disk fills. */
  function writeBytes(path: string, content: Uint8Array | string) {
    const bytes = Buffer.from(content);
    contents.delete(path);
    const freeBytes = getFreeBytes();
    contents.set(path, bytes.subarray(0, freeBytes));
    if (bytes.length > freeBytes) {
      throw new Error(`ENOSPC: no space left on device, ${path}`);
    }
  }

  function readUri(uri: string) {
    return externalContents.get(uri) ?? readBytes(uri.replace(rootUri, ''));
  }

  /** Like iOS, copies and moves refuse an existing target. */
  function assertAbsent(path: string) {
    if (contents.has(path)) {
      throw new Error(`EEXIST: file already exists, ${path}`);
    }
  }

  const service: FileService = {
    getUri: path => rootUri + path,
    getFreeBytes: async () => getFreeBytes(),
    async copyFromUri(sourceUri, targetPath) {
      assertAbsent(targetPath);
      await writes.beginOperation();
      writeBytes(targetPath, readUri(sourceUri));
    },
    async moveFile(sourcePath, targetPath) {
      assertAbsent(targetPath);
      await writes.beginOperation();
      contents.set(targetPath, readBytes(sourcePath));
      contents.delete(sourcePath);
    },
    async deletePath(path) {
      await writes.beginOperation();
      for (const filePath of contents.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          contents.delete(filePath);
        }
      }
    },
    async getSizeBytes(path) {
      await reads.beginOperation();
      return contents.get(path)?.length ?? null;
    },
    async listFiles(directory) {
      await reads.beginOperation();
      return [...contents]
        .filter(([path]) => posix.dirname(path) === directory)
        .map(([path, bytes]) => ({path, sizeBytes: bytes.length}));
    },
    async readFile(path, encoding) {
      await reads.beginOperation();
      return readBytes(path).toString(encoding);
    },
    async writeFile(path, content, encoding) {
      await writes.beginOperation();
      writeBytes(path, Buffer.from(content, encoding));
    },
  };

  return {
    ...service,
    reads,
    writes,
    readBytes,
    readUri,
    writeBytes,
    listAllPaths: () => [...contents.keys()].sort(),
    /** Adds a file outside app storage, as a picker would return it. */
    addExternalFile(name: string, content: Uint8Array | string) {
      const uri = `file:///external/${encodeURIComponent(name)}`;
      const bytes = Buffer.from(content);
      externalContents.set(uri, bytes);
      return {uri, name, sizeBytes: bytes.length};
    },
    setFreeBytes(freeBytes: number) {
      capacityBytes = getUsedBytes() + freeBytes;
    },
    /** Invalidates earlier URIs, as an iOS app update does. */
    moveRoot(directoryName: string) {
      rootUri = `file:///${directoryName}/`;
    },
  };
}
