import {readFileSync} from 'node:fs';
import {getMediaFixturePath} from '../../e2e/support/fixturePaths';

/** Every picker is cancelled unless a test mocks its result. */
export function createFakeMediaPicker(files) {
  return {
    pickVideos: jest.fn(async () => []),
    pickPhoto: jest.fn(async () => null),
    pickDocument: jest.fn(async () => null),
    releaseFile: jest.fn(async () => {}),
    /** Returns a media fixture as a picker would. */
    createPickedFile: (fixtureName, name = fixtureName) =>
      files.addExternalFile(
        name,
        readFileSync(getMediaFixturePath(fixtureName)),
      ),
  };
}
