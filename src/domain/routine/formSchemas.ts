import type {TFunction} from 'i18next';
import {string, type StringSchema} from 'yup';
import {MAX_MEDIA_DURATION_MS, MAX_NAME_LENGTH} from '../limits';
import {parseTime} from '../parseTime';

const MIN_ROUTINE_DURATION_MS = 5000;

export function createNameSchema(t: TFunction): StringSchema {
  return string()
    .trim()
    .required(t('routines.nameRequired'))
    .max(MAX_NAME_LENGTH, t('routines.nameTooLong'));
}

export function createLengthSchema(t: TFunction): StringSchema {
  return string().test((text, {createError}) => {
    const durationMs = parseTime(text ?? '');
    if (durationMs === null) {
      return createError({message: t('routines.lengthInvalid')});
    }
    return (
      (durationMs >= MIN_ROUTINE_DURATION_MS &&
        durationMs <= MAX_MEDIA_DURATION_MS) ||
      createError({message: t('routines.lengthOutOfRange')})
    );
  });
}
