import {unzipSync, zipSync, type UnzipFileInfo} from 'fflate';
import {getFileName} from '../../../src/core/media/paths';
import type {ArchiveEntry, ArchiveService} from '../../../src/services/archive';

interface ByteStorage {
  readBytes(path: string): Uint8Array | Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): void | Promise<void>;
}

function normalizeEntryPath(name: string): string {
  return name.replace(/\\/g, '/');
}

/** Real zips, built in memory. The browser preview uses this too. */
export function createFakeArchive(storage: ByteStorage): ArchiveService {
  return {
    async createArchive(filePaths, archivePath, {onProgress} = {}) {
      const contents: Record<string, Uint8Array> = {};
      for (const [index, path] of filePaths.entries()) {
        contents[getFileName(path)] = await storage.readBytes(path);
        onProgress?.((index + 1) / filePaths.length);
      }
      await storage.writeBytes(archivePath, zipSync(contents, {level: 0}));
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      function recordEntry({name, originalSize}: UnzipFileInfo): boolean {
        entries.push({path: normalizeEntryPath(name), sizeBytes: originalSize});
        return false;
      }
      unzipSync(await storage.readBytes(archivePath), {filter: recordEntry});
      return entries.filter(entry => !entry.path.endsWith('/'));
    },

    async extractEntries(archivePath, entryPaths, targetDirectory, options) {
      const contents = unzipSync(await storage.readBytes(archivePath), {
        filter: ({name}) => entryPaths.includes(normalizeEntryPath(name)),
      });
      for (const [index, name] of Object.keys(contents).entries()) {
        const path = `${targetDirectory}/${normalizeEntryPath(name)}`;
        await storage.writeBytes(path, contents[name]);
        options?.onProgress?.((index + 1) / entryPaths.length);
      }
    },
  };
}
