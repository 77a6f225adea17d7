import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {StorageFullError} from '../../core/media';

export function DraftSaveError({error}: {error: unknown}): ReactElement | null {
  const {t} = useTranslation();
  if (error instanceof StorageFullError) {
    return (
      <Banner
        type="error"
        title={t('common.notEnoughStorage')}
        message={t('moveEditor.draftKept')}
      />
    );
  }
  return error ? (
    <Banner type="error" message={t('common.saveFailed')} />
  ) : null;
}
