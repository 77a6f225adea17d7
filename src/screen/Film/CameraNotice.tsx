import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Chip} from '../../components';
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
  // A chip, because a banner would hide the dancer while she frames the shot.
  return hasAudio ? null : (
    <Chip
      icon="microphone-off"
      trailingIcon="chevron-right"
      label={t('film.noMicrophone')}
      accessibilityHint={t('common.openSettings')}
      onPress={() => permissions.openSettings()}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({chip: {alignSelf: 'center'}});
