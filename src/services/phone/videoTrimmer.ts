import {File, FileMode} from 'expo-file-system';
import type {VideoTrimmerService} from '../videoTrimmer';
import {phoneFiles} from './files';

export const phoneVideoTrimmer: VideoTrimmerService = {
  async createWriter(path) {
    const file = new File(phoneFiles.getUri(path));
    file.create({intermediates: true});
    const handle = file.open(FileMode.ReadWrite);
    return {
      async writeBytes(bytes, startByte) {
        handle.offset = startByte;
        handle.writeBytes(bytes);
        // File handles are synchronous. A macrotask lets renders and touches run.
        await new Promise(resolve => setTimeout(resolve));
      },
      close: async () => handle.close(),
    };
  },
};
