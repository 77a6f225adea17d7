import noop from 'lodash/noop';
import type {FileService} from '../../services/files';
import {classifyWriteError} from '../persistence/storageFull';
import {ImportCancelledError} from './errors';

export const PROGRESS_INTERVAL_MS = 200;

export interface CopySource {
  uri: string;
  /** The size that the picker reported. Without it there is no progress. */
  sizeBytes?: number | null;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

export function assertNotAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new ImportCancelledError('signal was aborted');
  }
}

/**
 * A native copy reports no progress and cannot be stopped. This polls the
 * target's size and, on abort, rejects at once and deletes the target later.
 */
export async function copyWithProgress(
  files: FileService,
  {uri, sizeBytes, signal, onProgress}: CopySource,
  targetPath: string,
): Promise<void> {
  assertNotAborted(signal);
  let isCopying = true;

  async function reportProgress(): Promise<void> {
    const copiedBytes = await files.getSizeBytes(targetPath).catch(() => null);
    if (isCopying && copiedBytes && sizeBytes) {
      onProgress?.(Math.min(copiedBytes / sizeBytes, 1));
    }
  }

  let handleAbort = noop;
  const abort = new Promise(resolve => {
    handleAbort = resolve;
  });
  signal?.addEventListener('abort', handleAbort);
  const copy = files.copyFromUri(uri, targetPath);
  const progressTimer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  try {
    await Promise.race([copy, abort]);
  } catch (error) {
    throw await classifyWriteError(files, error);
  } finally {
    isCopying = false;
    clearInterval(progressTimer);
    signal?.removeEventListener('abort', handleAbort);
  }
  if (signal?.aborted) {
    copy.finally(() => files.deletePath(targetPath)).catch(noop);
  }
  assertNotAborted(signal);
}
