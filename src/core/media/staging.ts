import noop from 'lodash/noop';
import type {Services} from '../../services';
import type {FileEncoding} from '../../services/files';
import {classifyWriteError} from '../persistence/storageFull';
import {STAGING_DIRECTORY} from './paths';

/** Writes to staging and renames, so `targetPath` is never a partial file. */
export async function writeFileAtomically(
  {files, createId}: Services,
  targetPath: string,
  content: string,
  encoding: FileEncoding,
): Promise<void> {
  const stagedPath = `${STAGING_DIRECTORY}/${createId()}`;
  try {
    await files.writeFile(stagedPath, content, encoding);
    await files.moveFile(stagedPath, targetPath);
  } catch (cause) {
    const error = await classifyWriteError(files, cause);
    await files.deletePath(stagedPath).catch(noop);
    throw error;
  }
}
