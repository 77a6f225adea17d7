import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, LabeledSlider, ScreenFrame} from '../../components';
import {updateSettings} from '../../core/slices/settings.slice';
import {
  MAX_SPEAKER_DELAY_MS,
  SPEAKER_DELAY_STEP_MS,
} from '../../domain/practice/calibration';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {CalibrationCard} from './CalibrationCard';

export function SpeakerDelayScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const speakerDelayMs = useAppSelector(state => state.settings.speakerDelayMs);

  function saveDelay(delayMs: number): void {
    dispatch(updateSettings({speakerDelayMs: delayMs}));
  }

  return (
    <ScreenFrame
      title={t('studio.speakerDelay.title')}
      onBack={navigation.goBack}>
      <Card>
        <LabeledSlider
          label={t('studio.speakerDelay.label')}
          value={speakerDelayMs}
          min={0}
          max={MAX_SPEAKER_DELAY_MS}
          step={SPEAKER_DELAY_STEP_MS}
          formatValue={delayMs => t('studio.speakerDelay.value', {delayMs})}
          onCommit={saveDelay}
        />
        <AppText tone="textMuted">
          {t('studio.speakerDelay.explanation')}
        </AppText>
      </Card>
      <CalibrationCard delayMs={speakerDelayMs} onMeasure={saveDelay} />
    </ScreenFrame>
  );
}
