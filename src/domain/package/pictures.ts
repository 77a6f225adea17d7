import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

export type PictureFormat = 'jpg' | 'png';

export const PICTURE_SIGNATURE_BYTES = 8;

const JPEG_MARKER = {
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApplication: 0xe0,
  exif: 0xe1,
  prefix: 0xff,
};
/** The application segments that affect how colours are decoded. */
const JPEG_COLOR_SEGMENTS = ['ICC_PROFILE\0', 'Adobe'];
const EXIF_ORIENTATION_TAG = 0x0112;
const PNG_IMAGE_CHUNK = /^(IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP)$/;

function readText(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return readText(bytes, offset, text.length) === text;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function detectPictureFormat(bytes: Uint8Array): PictureFormat | null {
  if (hasText(bytes, 0, '\xff\xd8\xff')) {
    return 'jpg';
  }
  return hasText(bytes, 0, '\x89PNG\r\n\x1a\n') ? 'png' : null;
}

/** An Exif segment with only the orientation, without which a photo is rotated. */
function reduceExifSegment(segment: Uint8Array): Uint8Array[] {
  const tiff = createView(segment.subarray(10));
  const isLittleEndian = hasText(segment, 10, 'II');
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryOffset = range(tiff.getUint16(directoryOffset, isLittleEndian))
    .map(index => directoryOffset + 2 + index * 12)
    .find(
      offset => tiff.getUint16(offset, isLittleEndian) === EXIF_ORIENTATION_TAG,
    );
  if (entryOffset === undefined) {
    return [];
  }
  const orientation = tiff.getUint16(entryOffset + 8, isLittleEndian);
  const header = [0xff, JPEG_MARKER.exif, 0, 34, ...segment.subarray(4, 10)];
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  return [Uint8Array.of(...header, ...tiffHeader, 0, 1, ...entry, 0, 0, 0, 0)];
}

function filterJpegSegment(segment: Uint8Array): Uint8Array[] {
  const marker = segment[1];
  if (marker === JPEG_MARKER.exif && hasText(segment, 4, 'Exif')) {
    return reduceExifSegment(segment);
  }
  const isImageData =
    marker < JPEG_MARKER.firstApplication ||
    JPEG_COLOR_SEGMENTS.some(name => hasText(segment, 4, name));
  return isImageData ? [segment] : [];
}

/** Scan data has no length. It ends at the first marker other than a restart. */
function findScanEnd(bytes: Uint8Array, startOffset: number): number {
  const {prefix, firstRestart, lastRestart} = JPEG_MARKER;
  let offset = bytes.indexOf(prefix, startOffset);
  while (offset >= 0) {
    const marker = bytes[offset + 1];
    if (marker !== 0 && (marker < firstRestart || marker > lastRestart)) {
      return offset;
    }
    offset = bytes.indexOf(prefix, offset + 1);
  }
  throw new RangeError(`The JPEG scan at offset ${startOffset} has no end`);
}

/** Stops at the image's end, after which a motion photo stores its video. */
function listJpegParts(bytes: Uint8Array): Uint8Array[] {
  const view = createView(bytes);
  const parts = [bytes.subarray(0, 2)];
  let offset = 2;
  while (view.getUint8(offset + 1) !== JPEG_MARKER.endOfImage) {
    if (bytes[offset] !== JPEG_MARKER.prefix) {
      throw new RangeError(`Expected a JPEG marker at offset ${offset}`);
    }
    const headerEnd = offset + 2 + view.getUint16(offset + 2);
    const isScan = bytes[offset + 1] === JPEG_MARKER.startOfScan;
    const endOffset = isScan ? findScanEnd(bytes, headerEnd) : headerEnd;
    parts.push(...filterJpegSegment(bytes.subarray(offset, endOffset)));
    offset = endOffset;
  }
  return [...parts, bytes.subarray(offset, offset + 2)];
}

function listPngParts(bytes: Uint8Array): Uint8Array[] {
  const view = createView(bytes);
  const parts = [bytes.subarray(0, PICTURE_SIGNATURE_BYTES)];
  let offset = PICTURE_SIGNATURE_BYTES;
  let chunkType = '';
  while (chunkType !== 'IEND') {
    // The length, the type and the checksum take four bytes each.
    const endOffset = offset + 12 + view.getUint32(offset);
    chunkType = readText(bytes, offset + 4, 4);
    if (PNG_IMAGE_CHUNK.test(chunkType)) {
      parts.push(bytes.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  return parts;
}

/**
 * Keeps only the pixels, colours and orientation, without re-encoding. Returns
 * null unless `bytes` is a complete JPEG or PNG.
 */
export function stripPictureMetadata(
  bytes: Uint8Array,
): Uint8Array<ArrayBuffer> | null {
  const format = detectPictureFormat(bytes);
  if (!format) {
    return null;
  }
  let parts: Uint8Array[];
  try {
    parts = format === 'jpg' ? listJpegParts(bytes) : listPngParts(bytes);
  } catch {
    return null;
  }
  const result = new Uint8Array(sumBy(parts, 'length'));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
