import type {TFunction} from 'i18next';

/** Formats the whole minutes of a duration that is known to be positive. */
export function formatMinutes(wholeMinutes: number, t: TFunction): string {
  return wholeMinutes === 0
    ? t('progress.underOneMinute')
    : t('progress.minutes', {count: wholeMinutes});
}
