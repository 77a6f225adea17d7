import {array, object, string} from 'yup';
import type {BpmError} from '../count/parseBpm';
import {typedBpmSchema} from '../count/typedBpmSchema';
import {MAX_NAME_LENGTH} from '../limits';
import {normalizeName} from './moveName';
import {MAX_TAG_LENGTH} from './tags';

export type NameError = 'required' | 'tooLong';

/** Errors are codes, which the editor translates. */
export interface MoveFieldErrors {
  name?: NameError;
  typedBpm?: BpmError;
}

export const tagsSchema = array(string().max(MAX_TAG_LENGTH));

export const moveSchema = object({
  name: string()
    .transform(normalizeName)
    .required('required')
    .max(MAX_NAME_LENGTH, 'tooLong'),
  tags: tagsSchema,
  typedBpm: typedBpmSchema.nullable(),
});
