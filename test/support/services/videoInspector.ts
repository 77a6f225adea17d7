/** Reads real bytes. A "frame" is a text file that names its time. */
export function createFakeVideoInspector(files) {
  return {
    readByteRange: jest.fn(async (path, startByte, endByte) =>
      Uint8Array.from(files.readBytes(path).subarray(startByte, endByte)),
    ),
    extractFrame: jest.fn(async ({videoPath, atMs}, targetPath) => {
      // Like Chromium, this device has no HEVC decoder.
      if (files.readBytes(videoPath).includes('hvcC')) {
        throw new Error(`No decoder for the video track of ${videoPath}`);
      }
      await files.writeFile(targetPath, `frame at ${atMs}`, 'utf8');
    }),
  };
}
