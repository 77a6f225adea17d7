import {object, string} from 'yup';
import {MAX_NAME_LENGTH} from '../limits';
import {normalizeName} from '../move/moveName';
import type {Trophy} from './types';

export type TrophyFieldError = 'required' | 'tooLong';

const lineSchema = string()
  .transform(normalizeName)
  .max(MAX_NAME_LENGTH, 'tooLong');

/** Error messages are `TrophyFieldError` codes. */
export const trophyFormSchema = object({
  event: lineSchema.required('required'),
  placement: lineSchema,
  category: lineSchema,
});

export function createEmptyTrophy(id: string, date: string): Trophy {
  return {
    id,
    event: '',
    date,
    placement: '',
    medal: 'other',
    category: '',
    notes: '',
  };
}

export function normalizeTrophy(trophy: Trophy): Trophy {
  return {...trophy, ...trophyFormSchema.cast(trophy)};
}
