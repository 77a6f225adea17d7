export function createFakeViewCapture(files) {
  return {
    writePng: jest.fn((_view, targetPath) =>
      files.writeFile(targetPath, 'PNG', 'utf8'),
    ),
  };
}
