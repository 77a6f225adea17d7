import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, LabeledSlider, ProBadge} from '../../components';
import {
  formatRate,
  FULL_RATE,
  getScaledBpm,
  MIN_RATE,
  RATE_STEP,
} from '../../domain/practice/speed';
import {findCurrentBpm} from '../../domain/practice/tempoChange';
import {usePlan} from '../../hooks/usePlan';
import {useClockValue} from '../../widgets/Player';
import type {ControlsProps} from './usePracticeControls';

export function SpeedSlider({
  controls: {
    playback,
    sections,
    requestRate,
    scalingLapIndex,
    tempoScaling: {lapsPerStep},
  },
}: ControlsProps): ReactElement {
  const {t} = useTranslation();
  const {isPro} = usePlan();
  const bpm = useClockValue(playback.clock, positionMs => {
    'worklet';
    return findCurrentBpm(sections, positionMs);
  });

  function formatSpeed(rate: number): string {
    return bpm === null
      ? t('studio.rate', {rate: formatRate(rate)})
      : t('studio.rateWithBpm', {
          rate: formatRate(rate),
          bpm: getScaledBpm(bpm, rate),
        });
  }

  const lapStatus = scalingLapIndex !== null && playback.rate < FULL_RATE && (
    <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={1.4}>
      {t('studio.scaling.lap', {
        lap: (scalingLapIndex % lapsPerStep) + 1,
        total: lapsPerStep,
      })}
    </AppText>
  );

  return (
    <LabeledSlider
      label={t('studio.speed')}
      value={playback.rate}
      min={MIN_RATE}
      max={FULL_RATE}
      step={RATE_STEP}
      badge={isPro ? lapStatus : <ProBadge />}
      formatValue={formatSpeed}
      onCommit={requestRate}
    />
  );
}
