import {object, string} from 'yup';
import {parseBpm} from '../count/parseBpm';
import {typedBpmSchema} from '../count/typedBpmSchema';
import {MAX_NAME_LENGTH} from '../limits';
import {normalizeName} from '../move/moveName';
import type {MoveSet} from './types';

export type SetNameError = 'required' | 'tooLong';

export interface SetFormValues extends Omit<MoveSet, 'startBpm'> {
  startBpm: string;
}

/** Error messages are `SetNameError` and `BpmError` codes. */
export const setFormSchema = object({
  name: string()
    .transform(normalizeName)
    .required('required')
    .max(MAX_NAME_LENGTH, 'tooLong'),
  startBpm: typedBpmSchema,
});

export function createEmptySet(id: string, createdAt: string): MoveSet {
  return {id, name: '', notes: '', suggestedMusic: '', items: [], createdAt};
}

export function toSetFormValues(set: MoveSet): SetFormValues {
  return {...set, startBpm: String(set.startBpm ?? '')};
}

export function parseSetFormValues(values: SetFormValues): MoveSet {
  const bpmResult = parseBpm(values.startBpm);
  return {
    ...values,
    name: normalizeName(values.name),
    suggestedMusic: values.suggestedMusic.trim(),
    startBpm: bpmResult.ok ? bpmResult.bpm : undefined,
  };
}
