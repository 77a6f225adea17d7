import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../../components';
import {StorageFullError} from '../../core/media';
import {useServices} from '../../services/ServicesContext';

interface CameraNoticeProps {
  hasAudio: boolean;
  hasCameraFailed: boolean;
  takeError: unknown;
  onRetry(): void;
}

/** Shows the most urgent problem, if there is one. */
export function CameraNotice({
  hasAudio,
  hasCameraFailed,
  takeError,
  onRetry,
}: CameraNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const {permissions} = useServices();

  if (hasCameraFailed) {
    return (
      <Banner type="error" message={t('film.cameraFailed')}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </Banner>
    );
  }
  if (takeError instanceof StorageFullError) {
    return (
      <Banner
        type="error"
        title={t('common.notEnoughStorage')}
        message={t('film.noSpace')}
      />
    );
  }
  if (takeError) {
    return <Banner type="error" message={t('film.takeFailed')} />;
  }
  return hasAudio ? null : (
    <Banner
      type="warning"
      icon="microphone-off"
      message={t('film.noMicrophone')}>
      <Button
        isCompact
        variant="secondary"
        label={t('common.openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </Banner>
  );
}
