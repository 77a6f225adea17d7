import {Buffer} from 'node:buffer';
import {BufferTarget, Conversion, MovOutputFormat, Output} from 'mediabunny';
import {cutVideo} from '../../../src/domain/package/cutVideo';
import {readMediaFixture} from '../../support/packageFiles';
import {openInput, readPackets} from '../../support/videoPackets';

/** Its keyframes are at 0 and 5 s. */
const VIDEO = readMediaFixture('sparse-keyframes.mp4');
const LOCATION = '+48.8577+002.2950/';

async function cutBytes(sourceBytes, startMs, endMs) {
  let bytes = Buffer.alloc(0);
  const offsetMs = await cutVideo({
    source: {
      sizeBytes: sourceBytes.length,
      readByteRange: async (startByte, endByte) =>
        Uint8Array.from(sourceBytes.subarray(startByte, endByte)),
    },
    span: {startMs, endMs},
    async writeBytes(chunk, startByte) {
      bytes = Buffer.concat(
        [bytes],
        Math.max(bytes.length, startByte + chunk.length),
      );
      bytes.set(chunk, startByte);
    },
  });
  return {bytes, offsetMs};
}

/** The times in `VIDEO` of the packets that `bytes` holds. */
async function listCopiedTimesMs(bytes, trackType) {
  const hashes = new Set(
    (await readPackets(bytes, trackType)).map(packet => packet.hash),
  );
  const packets = await readPackets(VIDEO, trackType);
  return packets
    .filter(packet => hashes.has(packet.hash))
    .map(packet => packet.timeMs);
}

test.each([
  [4999, 0],
  [5000, 5000],
  [6000, 5000],
])(
  'a span from %i ms starts at the keyframe at %i ms',
  async (startMs, expectedMs) => {
    expect((await cutBytes(VIDEO, startMs, 7000)).offsetMs).toBe(expectedMs);
  },
);

test.each([
  'clip.m4v',
  'hevc.mp4',
  'rotated.mov',
  'silent.mp4',
  'variable-frame-rate.mp4',
])(
  'every frame in the span of %s keeps its bytes and its time',
  async fixtureName => {
    const original = readMediaFixture(fixtureName);
    const expectedPackets = (await readPackets(original, 'video')).filter(
      ({timeMs}) => timeMs >= 2500 && timeMs < 3500,
    );

    const {bytes, offsetMs} = await cutBytes(original, 2500, 3500);

    const packets = (await readPackets(bytes, 'video')).map(packet => ({
      ...packet,
      timeMs: packet.timeMs + offsetMs,
    }));
    expect(packets).toEqual(expect.arrayContaining(expectedPackets));
  },
);

test('only the reference frames just after the span are copied', async () => {
  const {bytes} = await cutBytes(VIDEO, 6000, 7000);

  expect(Math.max(...(await listCopiedTimesMs(bytes, 'video')))).toBeLessThan(
    7150,
  );
});

test('sound from outside the span is not copied', async () => {
  const {bytes} = await cutBytes(VIDEO, 6000, 7000);

  const timesMs = await listCopiedTimesMs(bytes, 'audio');
  expect(Math.min(...timesMs)).toBeCloseTo(5950, -2);
  expect(Math.max(...timesMs)).toBeCloseTo(6950, -2);
});

test('the audio track starts with the picture', async () => {
  const {bytes} = await cutBytes(VIDEO, 6000, 7000);

  expect((await readPackets(bytes, 'audio'))[0].timeMs).toBeLessThanOrEqual(0);
});

test('a rotated video stays upright', async () => {
  const {bytes} = await cutBytes(readMediaFixture('rotated.mov'), 0, 4000);

  const track = await openInput(bytes).getPrimaryVideoTrack();
  expect(await track.getRotation()).toBe(90);
});

test('the location is removed, also from a whole video', async () => {
  const output = new Output({
    format: new MovOutputFormat(),
    target: new BufferTarget(),
  });
  const conversion = await Conversion.init({
    input: openInput(VIDEO),
    output,
    tags: {raw: {'©xyz': LOCATION}},
  });
  await conversion.execute();
  const taggedBytes = Buffer.from(output.target.buffer);
  expect(taggedBytes.includes(LOCATION)).toBe(true);

  const {bytes} = await cutBytes(taggedBytes, 0, 8000);

  expect(bytes.includes(LOCATION)).toBe(false);
});

test('a video whose edit list changes its speed is refused', async () => {
  const bytes = Buffer.from(VIDEO);
  const rateOffset = bytes.indexOf('elst') + 20;
  bytes.writeInt32BE(0.25 * 2 ** 16, rateOffset);

  await expect(cutBytes(bytes, 6000, 7000)).rejects.toMatchObject({
    problem: 'unsupportedFormat',
  });
});
