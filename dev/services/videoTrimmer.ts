import type {VideoTrimmerService} from '../../src/services/videoTrimmer';
import type {BrowserFiles} from './files';

export function createBrowserVideoTrimmer(
  files: BrowserFiles,
): VideoTrimmerService {
  return {
    async createWriter(path) {
      let blob = new Blob();
      return {
        async writeBytes(bytes, startByte) {
          blob = new Blob([
            blob.slice(0, startByte),
            new Uint8Array(Math.max(0, startByte - blob.size)),
            bytes,
            blob.slice(startByte + bytes.length),
          ]);
        },
        close: () => files.writeBlob(path, blob),
      };
    },
  };
}
