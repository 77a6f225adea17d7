import type {TFunction} from 'i18next';
import {UnusableMediaError} from '../../domain/media/mediaProblem';
import {StorageFullError} from '../persistence/storageFull';
import {IncompleteFileError, MediaTooLargeError} from './errors';

/** The cause of a failed pick, import or probe, in the dancer's words. */
export function describeMediaError(error: unknown, t: TFunction): string {
  if (error instanceof UnusableMediaError) {
    const {problem, formatName = ''} = error;
    return t(`importClips.problem.${problem}`, {formatName});
  }
  if (error instanceof StorageFullError) {
    return t('common.notEnoughStorage');
  }
  if (error instanceof MediaTooLargeError) {
    return t('importClips.problem.tooLarge');
  }
  if (error instanceof IncompleteFileError) {
    return t('importClips.problem.incomplete');
  }
  return t('importClips.problem.unavailable');
}
