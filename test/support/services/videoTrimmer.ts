import {Buffer} from 'node:buffer';

export function createFakeVideoTrimmer(files) {
  return {
    async createWriter(path) {
      await files.writeFile(path, '', 'utf8');
      return {
        async writeBytes(bytes, startByte) {
          await files.writes.beginOperation();
          const previous = files.readBytes(path);
          const sizeBytes = Math.max(previous.length, startByte + bytes.length);
          const content = Buffer.concat([previous], sizeBytes);
          content.set(bytes, startByte);
          files.writeBytes(path, content);
        },
        async close() {},
      };
    },
  };
}
