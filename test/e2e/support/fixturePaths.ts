import path from 'node:path';

export function getMediaFixturePath(fileName: string): string {
  return path.resolve(__dirname, '../../fixtures/media', fileName);
}
