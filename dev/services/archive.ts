import type {ArchiveService} from '../../src/services/archive';
import {createFakeArchive} from '../../test/support/services/archive';
import type {BrowserFiles} from './files';

export function createBrowserArchive(files: BrowserFiles): ArchiveService {
  return createFakeArchive({
    async readBytes(path) {
      const blob = await files.readBlob(path);
      return new Uint8Array(await blob.arrayBuffer());
    },
    writeBytes: (path, bytes) =>
      files.writeBlob(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  });
}
