import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceChips, Toggle} from '../../components';
import {formatRate} from '../../domain/practice/speed';
import {usePlan} from '../../hooks/usePlan';
import type {ControlsProps} from './usePracticeControls';

const START_RATES = [0.25, 0.5, 0.7, 0.85];
const RATE_INCREMENTS = [0.05, 0.1, 0.25];
const LAP_COUNTS = [1, 2, 3, 4];

interface TempoScalingOptionsProps extends ControlsProps {
  onOpenPaywall(): void;
}

export function TempoScalingOptions({
  controls: {
    tempoScaling,
    scalingLapIndex,
    setScalingEnabled,
    updateTempoScaling,
  },
  onOpenPaywall,
}: TempoScalingOptionsProps): ReactElement {
  const {t} = useTranslation();
  const {isPro} = usePlan();
  const isEnabled = scalingLapIndex !== null;

  function createRateOption(rate: number): {value: number; label: string} {
    return {value: rate, label: t('studio.rate', {rate: formatRate(rate)})};
  }

  return (
    <>
      <Toggle
        icon={isPro ? 'stairs-up' : 'lock'}
        label={t('studio.scaling.title')}
        description={t('studio.scaling.description')}
        isOn={isEnabled}
        onChange={isOn => {
          if (!isPro) {
            onOpenPaywall();
          }
          setScalingEnabled(isOn);
        }}
      />
      {isEnabled && (
        <>
          <ChoiceChips
            label={t('studio.scaling.startRate')}
            options={START_RATES.map(createRateOption)}
            value={tempoScaling.startRate}
            onChange={startRate => updateTempoScaling({startRate})}
          />
          <ChoiceChips
            label={t('studio.scaling.rateIncrement')}
            options={RATE_INCREMENTS.map(createRateOption)}
            value={tempoScaling.rateIncrement}
            onChange={rateIncrement => updateTempoScaling({rateIncrement})}
          />
          <ChoiceChips
            label={t('studio.scaling.lapsPerStep')}
            options={LAP_COUNTS.map(count => ({
              value: count,
              label: t('studio.scaling.laps', {count}),
            }))}
            value={tempoScaling.lapsPerStep}
            onChange={lapsPerStep => updateTempoScaling({lapsPerStep})}
          />
        </>
      )}
    </>
  );
}
