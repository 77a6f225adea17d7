import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CancellableProgress} from '../../components';
import type {MusicImport} from './useMusicImport';

export function MusicImportProgress({
  musicImport,
}: {
  musicImport: MusicImport;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <CancellableProgress
      label={t('routines.music.importing')}
      progress={musicImport.progress}
      onCancel={musicImport.cancelImport}
    />
  );
}
