export function createFakeShare(files) {
  return {
    shareFile: jest.fn(async path => {
      if (!path.startsWith('cache/') || !(await files.getSizeBytes(path))) {
        throw new Error(`path must be a file under cache/, received "${path}"`);
      }
    }),
  };
}
