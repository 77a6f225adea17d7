import range from 'lodash/range';
import type {ByteSource} from './byteSource';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MOVIE_HEADER_BYTES = 32;
/** One piece of media, with a gap on each side. */
const MAX_PLAIN_EDIT_COUNT = 3;
const EDIT_LIST_BYTES = 8 + MAX_PLAIN_EDIT_COUNT * 20;
/** Bounds the work on a damaged file. Two hours in 1 s fragments is 14,400. */
const MAX_BOX_COUNT = 20_000;

interface Box {
  type: string;
  contentStartByte: number;
  endByte: number;
}

/** What mediabunny does not report: it skips missing samples and most edits. */
export interface Mp4Layout {
  /** The media data is missing, or ends before its declared size. */
  isTruncated: boolean;
  /** HEIC and AVIF photos use the same container. */
  isStillImage: boolean;
  /** The length that players show. Absent when the header lacks it. */
  editedDurationMs?: number;
}

/** Bytes past the end of the file read as zero. */
async function readView(
  source: ByteSource,
  startByte: number,
  byteCount: number,
): Promise<DataView> {
  const bytes = new Uint8Array(byteCount);
  const endByte = Math.min(startByte + byteCount, source.sizeBytes);
  bytes.set(await source.readByteRange(startByte, endByte));
  return new DataView(bytes.buffer);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

async function listBoxes(
  source: ByteSource,
  startByte: number,
  endByte: number,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = startByte;
  while (offset + HEADER_BYTES <= endByte && boxes.length < MAX_BOX_COUNT) {
    const header = await readView(source, offset, LARGE_HEADER_BYTES);
    // A size of 1 means that 64 bits follow, and 0 means "to the end".
    const isLarge = header.getUint32(0) === 1;
    const sizeBytes = isLarge ? getUint64(header, 8) : header.getUint32(0);
    const box = {
      type: String.fromCharCode(...new Uint8Array(header.buffer, 4, 4)),
      contentStartByte: offset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES),
      endByte: sizeBytes === 0 ? endByte : offset + sizeBytes,
    };
    boxes.push(box);
    offset = Math.max(box.endByte, box.contentStartByte);
  }
  return boxes;
}

async function readMovieDurationMs(
  source: ByteSource,
  movie: Box,
): Promise<number | undefined> {
  const boxes = await listBoxes(source, movie.contentStartByte, movie.endByte);
  const headerBox = boxes.find(box => box.type === 'mvhd');
  const isFragmented = boxes.some(box => box.type === 'mvex');
  if (!headerBox || isFragmented) {
    return undefined;
  }
  const header = await readView(
    source,
    headerBox.contentStartByte,
    MOVIE_HEADER_BYTES,
  );
  const hasLargeFields = header.getUint8(0) === 1;
  const ticksPerSecond = header.getUint32(hasLargeFields ? 20 : 12);
  const tickCount = hasLargeFields
    ? getUint64(header, 24)
    : header.getUint32(16);
  return ticksPerSecond > 0 && tickCount > 0
    ? Math.round((tickCount / ticksPerSecond) * 1000)
    : undefined;
}

/** Reads only box headers of an MP4 or QuickTime file. */
export async function readMp4Layout(source: ByteSource): Promise<Mp4Layout> {
  const {sizeBytes} = source;
  const boxes = await listBoxes(source, 0, sizeBytes);
  const movie = boxes.find(
    box => box.type === 'moov' && box.endByte <= sizeBytes,
  );
  const dataBoxes = boxes.filter(box => box.type === 'mdat');
  return {
    isTruncated:
      dataBoxes.length === 0 || dataBoxes.some(box => box.endByte > sizeBytes),
    isStillImage: !movie && boxes.some(box => box.type === 'meta'),
    editedDurationMs: movie && (await readMovieDurationMs(source, movie)),
  };
}

/** The descendants of `parent` along `typePath`, such as `['moov', 'trak']`. */
async function findBoxes(
  source: ByteSource,
  parent: Omit<Box, 'type'>,
  [type, ...typePath]: string[],
): Promise<Box[]> {
  const boxes = await listBoxes(
    source,
    parent.contentStartByte,
    parent.endByte,
  );
  const matches = boxes.filter(
    box => box.type === type && box.endByte <= parent.endByte,
  );
  if (typePath.length === 0) {
    return matches;
  }
  const descendants = matches.map(box => findBoxes(source, box, typePath));
  return (await Promise.all(descendants)).flat();
}

async function hasSplicedEdits(
  source: ByteSource,
  {contentStartByte}: Box,
): Promise<boolean> {
  const editList = await readView(source, contentStartByte, EDIT_LIST_BYTES);
  const fieldBytes = editList.getUint8(0) === 1 ? 8 : 4;
  const editCount = editList.getUint32(4);
  if (editCount > MAX_PLAIN_EDIT_COUNT) {
    return true;
  }
  // An edit is a duration, a media time, which is -1 for a gap, and a rate.
  const rates = range(editCount)
    .map(index => 8 + index * (2 * fieldBytes + 4) + fieldBytes)
    .filter(timeOffset => editList.getInt32(timeOffset) !== -1)
    .map(timeOffset => editList.getInt32(timeOffset + fieldBytes) / 2 ** 16);
  return rates.length > 1 || rates.some(rate => rate !== 1);
}

/** Whether an edit list plays the picture in several pieces, or at another speed. */
export async function hasSplicedVideo(source: ByteSource): Promise<boolean> {
  const file = {contentStartByte: 0, endByte: source.sizeBytes};
  for (const track of await findBoxes(source, file, ['moov', 'trak'])) {
    const [videoHeader] = await findBoxes(source, track, [
      'mdia',
      'minf',
      'vmhd',
    ]);
    const [editList] = await findBoxes(source, track, ['edts', 'elst']);
    if (videoHeader && editList && (await hasSplicedEdits(source, editList))) {
      return true;
    }
  }
  return false;
}
