import {string} from 'yup';
import {parseBpm} from './parseBpm';

/** An optional BPM field. Its error message is a `BpmError` code. */
export const typedBpmSchema = string().test((text, context) => {
  if (!text?.trim()) {
    return true;
  }
  const result = parseBpm(text);
  return result.ok || context.createError({message: result.error});
});
