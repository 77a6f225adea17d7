import type {FileService} from '../../services/files';

/** Left free by media, so that records and snapshots can still be written. */
export const FREE_SPACE_MARGIN_BYTES = 100 * 1024 ** 2;

const DISK_FULL_MESSAGE = /ENOSPC|SQLITE_FULL|disk is full|no space left/i;

export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** Rejects with `StorageFullError` unless `sizeBytes` and the margin fit. */
export async function assertFreeSpace(
  files: FileService,
  sizeBytes = 0,
): Promise<void> {
  const requiredBytes = sizeBytes + FREE_SPACE_MARGIN_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new StorageFullError(
      `${requiredBytes} bytes are required, but ${freeBytes} are free`,
    );
  }
}

/** Converts `cause` to a `StorageFullError` when the disk is full. */
export async function classifyWriteError(
  files: FileService,
  cause: unknown,
): Promise<Error> {
  const error = cause instanceof Error ? cause : new Error(String(cause));
  const freeBytes = await files.getFreeBytes().catch(() => Infinity);
  const isDiskFull =
    freeBytes < FREE_SPACE_MARGIN_BYTES ||
    DISK_FULL_MESSAGE.test(error.message);
  return isDiskFull ? new StorageFullError(error.message) : error;
}
