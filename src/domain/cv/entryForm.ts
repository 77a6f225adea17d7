import type {TFunction} from 'i18next';
import {object, string, type AnyObjectSchema, type StringSchema} from 'yup';
import {MAX_NAME_LENGTH} from '../limits';
import {normalizeName} from '../move/moveName';
import type {CvEntry, CvEntryKind} from './types';

export function createLineSchema(t: TFunction): StringSchema {
  return string()
    .transform(normalizeName)
    .max(
      MAX_NAME_LENGTH,
      t('profile.editor.tooLong', {maxLength: MAX_NAME_LENGTH}),
    );
}

export function createEntrySchema(t: TFunction): AnyObjectSchema {
  const lineSchema = createLineSchema(t);
  return object({
    title: lineSchema.required(t('profile.editor.titleRequired')),
    organisation: lineSchema,
    role: lineSchema,
    startDate: string().required(t('profile.editor.startRequired')),
    endDate: string().test({
      message: t('profile.editor.endBeforeStart'),
      test: (endDate, {parent: {startDate = ''}}) =>
        !endDate || endDate >= startDate,
    }),
  });
}

export function createEmptyEntry(id: string, kind: CvEntryKind): CvEntry {
  return {id, kind, title: '', organisation: '', role: '', startDate: ''};
}

export function normalizeEntry(entry: CvEntry): CvEntry {
  return {
    ...entry,
    title: normalizeName(entry.title),
    organisation: normalizeName(entry.organisation),
    role: normalizeName(entry.role),
    endDate: entry.endDate || undefined,
  };
}
