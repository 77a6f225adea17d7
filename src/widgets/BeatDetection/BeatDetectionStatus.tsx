import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ProgressBar} from '../../components';
import {clearBeatDetection} from '../../core/beat';
import {
  selectCountedRecord,
  updateCounts,
  type CountOwner,
  type Counts,
} from '../../core/counts/countOwner';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {describeTempos} from './describeTempos';
import {StatusCard} from './StatusCard';
import {useDetectionStatus} from './useDetectionStatus';

const SUCCESS_DISPLAY_MS = 6000;

interface BeatDetectionStatusProps extends CountOwner {
  /** Replaces the direct write, for a screen with an undo history. */
  onAccept?(counts: Counts): void;
  /** Omits "Tap it in", which opens the count editor. */
  isTapButtonHidden?: boolean;
  /** Dismisses a success after a timeout, for a card that covers other content. */
  isSuccessTransient?: boolean;
}

/** Renders nothing unless the owner has a job or an undismissed result. */
export function BeatDetectionStatus({
  onAccept,
  isTapButtonHidden = false,
  isSuccessTransient = false,
  ...owner
}: BeatDetectionStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const status = useDetectionStatus(owner);
  const countSource = useAppSelector(
    state => selectCountedRecord(state, owner)?.countSource,
  );

  function clearStatus(): void {
    dispatch(clearBeatDetection(owner));
  }

  const shouldDismiss = isSuccessTransient && status?.phase === 'applied';
  const dismissSuccess = useEffectEvent(clearStatus);
  useEffect(() => {
    if (!shouldDismiss) {
      return undefined;
    }
    const timer = setTimeout(() => dismissSuccess(), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [shouldDismiss]);

  function acceptSections(sections: Counts['sections']): void {
    const counts: Counts = {sections, countSource: 'detected'};
    clearStatus();
    if (onAccept) {
      onAccept(counts);
    } else {
      dispatch(updateCounts(owner, counts));
    }
  }

  function openCountEditor(): void {
    clearStatus();
    navigation.navigate('CountEditor', owner);
  }

  const cardProps = {
    closeLabel: t('countEditor.detection.dismiss'),
    onClose: clearStatus,
  };
  switch (status?.phase) {
    case undefined:
      return null;
    case 'queued':
    case 'running':
      return (
        <StatusCard
          {...cardProps}
          icon="waveform"
          tone="accent"
          message={t(`countEditor.detection.${status.phase}`)}
          closeLabel={t('countEditor.detection.cancel')}>
          <ProgressBar
            label={t('countEditor.detection.running')}
            progress={status.phase === 'running' ? status.progress : 0}
          />
        </StatusCard>
      );
    case 'applied':
      return countSource === 'detected' ? (
        <StatusCard
          {...cardProps}
          icon="check-circle"
          tone="success"
          message={t('countEditor.detection.applied', {
            tempo: describeTempos(status.sections, t),
          })}
        />
      ) : null;
    case 'offered':
      return (
        <StatusCard
          {...cardProps}
          icon="help-circle"
          tone="accent"
          message={t('countEditor.detection.offered', {
            tempo: describeTempos(status.sections, t),
          })}
          closeLabel={t('countEditor.detection.keep')}>
          <Button
            isCompact
            variant="secondary"
            label={t('countEditor.detection.replace')}
            onPress={() => acceptSections(status.sections)}
            style={styles.action}
          />
        </StatusCard>
      );
    case 'failed':
      return (
        <StatusCard
          {...cardProps}
          icon="information"
          tone="warning"
          message={t(`countEditor.detection.failure.${status.reason}`)}>
          {!isTapButtonHidden && (
            <Button
              isCompact
              variant="secondary"
              icon="gesture-tap"
              label={t('countEditor.detection.tapItIn')}
              onPress={openCountEditor}
              style={styles.action}
            />
          )}
        </StatusCard>
      );
  }
}

const styles = StyleSheet.create({action: {alignSelf: 'flex-start'}});
