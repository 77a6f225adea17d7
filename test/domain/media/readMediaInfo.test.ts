import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {readMediaInfo} from '../../../src/domain/media/readMediaInfo';
import {getMediaFixturePath} from '../../e2e/support/fixturePaths';

const readFixture = name => readFileSync(getMediaFixturePath(name));

function readInfo(bytes, options) {
  const source = {
    sizeBytes: bytes.length,
    readByteRange: async (startByte, endByte) =>
      bytes.subarray(startByte, endByte),
  };
  return readMediaInfo(source, options);
}

/** Changes the length that players show, as trimming in Photos does. */
function setMovieDuration(bytes, durationMs) {
  const headerOffset = bytes.indexOf('mvhd') + 4;
  const ticksPerSecond = bytes.readUInt32BE(headerOffset + 12);
  bytes.writeUInt32BE((durationMs / 1000) * ticksPerSecond, headerOffset + 16);
  return bytes;
}

test.each([
  ['clip-120bpm.mp4', 16_000],
  ['clip.m4v', 4000],
  ['rotated.mov', 4000],
  ['variable-frame-rate.mp4', 4000],
  ['240fps.mov', 2000],
])('%s is an MP4 of %i ms', async (name, durationMs) => {
  expect(await readInfo(readFixture(name))).toEqual({
    durationMs,
    hasPicture: true,
    hasSound: true,
    extension: 'mp4',
    videoCodecName: 'H.264',
  });
});

test.each([
  ['silent.mp4', {hasPicture: true, hasSound: false}],
  ['audio-only.mp4', {hasPicture: false, hasSound: true}],
  ['hevc.mp4', {videoCodecName: 'HEVC'}],
  ['music-short.wav', {extension: 'wav', durationMs: 6000}],
  ['music-tempo-change.mp3', {extension: 'mp3', hasSound: true}],
])('%s has %j', async (name, expected) => {
  expect(await readInfo(readFixture(name))).toMatchObject(expected);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['text', Buffer.from('five, six, seven, eight'), 'notMedia'],
  ['a JPEG', readFixture('photo.jpg'), 'notMedia'],
  [
    'a HEIC photo',
    Buffer.from('\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x0cmeta\0\0\0\0'),
    'notMedia',
  ],
  ['a file cut before its index', readFixture('truncated.mp4'), 'truncated'],
  [
    'a file cut after its index',
    readFixture('truncated-faststart.mp4'),
    'truncated',
  ],
  [
    'a video over two hours',
    setMovieDuration(readFixture('clip.m4v'), 7_201_000),
    'tooLong',
  ],
])('%s is refused', async (_description, bytes, problem) => {
  await expect(readInfo(bytes)).rejects.toMatchObject({problem});
});

test('a file cut at any byte is refused', async () => {
  const bytes = readFixture('clip.m4v');
  const dataOffset = bytes.indexOf('mdat') - 4;

  await fc.assert(
    fc.asyncProperty(fc.integer({min: 1, max: bytes.length - 1}), length =>
      expect(readInfo(bytes.subarray(0, length))).rejects.toHaveProperty(
        'problem',
      ),
    ),
    {seed: 8, examples: [[bytes.length - 1], [dataOffset], [dataOffset + 5]]},
  );
});

test('padding after the last box is not truncation', async () => {
  const bytes = Buffer.concat([
    readFixture('clip.m4v'),
    Buffer.from('vendor trailer'),
  ]);

  expect(await readInfo(bytes)).toMatchObject({durationMs: 4000});
});

test('isTruncationAllowed gives the length of the playable part', async () => {
  const info = await readInfo(readFixture('truncated-faststart.mp4'), {
    isTruncationAllowed: true,
  });

  expect(info.durationMs).toBe(1700);
});

test('a clip trimmed without re-encoding has its trimmed length', async () => {
  const bytes = setMovieDuration(readFixture('clip.m4v'), 2500);

  expect(await readInfo(bytes)).toMatchObject({durationMs: 2500});
});

test('a 3 GB video is identified from less than 1 MB', async () => {
  const sizeBytes = 3 * 1024 ** 3;
  const head = readFixture('clip.m4v');
  const dataOffset = head.indexOf('mdat') - 4;
  head.writeUInt32BE(sizeBytes - dataOffset, dataOffset);
  let readByteCount = 0;

  await readMediaInfo({
    sizeBytes,
    async readByteRange(startByte, endByte) {
      readByteCount += endByte - startByte;
      return Buffer.concat(
        [head.subarray(startByte, endByte)],
        endByte - startByte,
      );
    },
  });

  expect(readByteCount).toBeLessThan(1024 ** 2);
});
