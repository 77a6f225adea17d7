import type {TFunction} from 'i18next';
import {StorageFullError} from '../../core/media';
import {VideoCutError} from '../../core/package/stageMedia';
import {PackageError} from '../../domain/package/packageError';

interface Failure {
  title: string;
  message: string;
}

function describeFullStorage(t: TFunction): Failure {
  return {
    title: t('common.notEnoughStorage'),
    message: t('packages.storageFull'),
  };
}

export function describeExportFailure(error: unknown, t: TFunction): Failure {
  if (error instanceof StorageFullError) {
    return describeFullStorage(t);
  }
  const title = t('packages.export.failed');
  if (error instanceof VideoCutError) {
    const message = t('packages.export.problem.video', {name: error.moveName});
    return {title, message};
  }
  const isTooLarge =
    error instanceof PackageError && error.problem === 'tooLarge';
  return {
    title,
    message: t(
      `packages.export.problem.${isTooLarge ? 'tooLarge' : 'unknown'}`,
    ),
  };
}

export function describeOpenFailure(error: unknown, t: TFunction): Failure {
  if (error instanceof StorageFullError) {
    return describeFullStorage(t);
  }
  const problem = error instanceof PackageError ? error.problem : 'unreadable';
  return {
    title: t('packages.import.refused'),
    message: t(`packages.import.problem.${problem}`),
  };
}

export function describeImportFailure(error: unknown, t: TFunction): Failure {
  return error instanceof StorageFullError
    ? describeFullStorage(t)
    : {
        title: t('packages.import.failed'),
        message: t('packages.import.problem.unknown'),
      };
}
