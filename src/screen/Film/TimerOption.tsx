import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components';

interface TimerOptionProps {
  name: string;
  /** In seconds. 0 is "Off". */
  choices: number[];
  seconds: number;
  onChange(seconds: number): void;
}

/** Each press selects the next of `choices`. */
export function TimerOption({
  name,
  choices,
  seconds,
  onChange,
}: TimerOptionProps): ReactElement {
  const {t} = useTranslation();
  const value = seconds === 0 ? t('film.off') : t('film.seconds', {seconds});
  const nextIndex = (choices.indexOf(seconds) + 1) % choices.length;
  return (
    <Chip
      role="button"
      aria-checked={undefined}
      label={t('film.option', {name, value})}
      isSelected={seconds > 0}
      onPress={() => onChange(choices[nextIndex])}
    />
  );
}
