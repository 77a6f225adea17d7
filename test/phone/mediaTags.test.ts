import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {readMediaInfo} from '../../src/domain/media/readMediaInfo';
import {getMediaFixturePath} from '../e2e/support/fixturePaths';

/** The title "Hi", in a `data` box of type 2, which is UTF-16. */
const TITLE_BOX = Buffer.from(
  '\0\0\0\x1c\xa9nam\0\0\0\x14data\0\0\0\x02\0\0\0\0\0H\0i',
  'latin1',
);

/** This fixture ends with its tag list, so a tag can be appended. */
function createTaggedFile() {
  const bytes = readFileSync(getMediaFixturePath('audio-only.mp4'));
  for (const boxType of ['moov', 'udta', 'meta', 'ilst']) {
    const sizeOffset = bytes.lastIndexOf(boxType) - 4;
    const sizeBytes = bytes.readUInt32BE(sizeOffset) + TITLE_BOX.length;
    bytes.writeUInt32BE(sizeBytes, sizeOffset);
  }
  return Buffer.concat([bytes, TITLE_BOX]);
}

// jest-expo installs the phone's `TextDecoder`, which supports only UTF-8.
test('an MP4 with a UTF-16 tag is accepted', async () => {
  const bytes = createTaggedFile();

  const info = await readMediaInfo({
    sizeBytes: bytes.length,
    readByteRange: async (startByte, endByte) =>
      Uint8Array.from(bytes.subarray(startByte, endByte)),
  });

  expect(info.durationMs).toBe(4000);
});
