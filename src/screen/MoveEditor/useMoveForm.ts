import {useFormik} from 'formik';
import isEmpty from 'lodash/isEmpty';
import {useRef, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {Counts} from '../../core/counts/countOwner';
import {updateMoveDraft} from '../../core/move';
import {parseBpm} from '../../domain/count/parseBpm';
import {MAX_NAME_LENGTH} from '../../domain/limits';
import {applyTypedBpm} from '../../domain/move/applyTypedBpm';
import {getMoveBpm} from '../../domain/move/moveBpm';
import {moveSchema, type MoveFieldErrors} from '../../domain/move/moveSchema';
import type {MoveDraft} from '../../domain/move/types';
import {useAppDispatch} from '../../hooks/useStore';

type TextFields = Pick<MoveDraft, 'name' | 'tags' | 'notes'>;

interface MoveFormValues extends TextFields {
  /** Null while the BPM field shows the draft's counts. */
  typedBpm: string | null;
}

const VALIDATED_FIELDS = ['name', 'tags', 'typedBpm'] as const;

export interface MoveForm {
  values: TextFields;
  bpmText: string;
  nameError?: string;
  bpmError?: string;
  inputRefs: Record<
    (typeof VALIDATED_FIELDS)[number],
    RefObject<TextInput | null>
  >;
  changeFields(changes: Partial<TextFields>): void;
  changeBpm(text: string): void;
  /** Replaces the counts, and whatever is typed in the BPM field. */
  replaceCounts(counts: Counts): void;
  finishName(): void;
  /** Makes the field show the draft's counts again, unless its text is invalid. */
  finishBpm(): void;
  /** Shows every error and focuses the first. Resolves to true without errors. */
  validateFields(): Promise<boolean>;
}

function getTypedCounts(draft: MoveDraft, text: string): Counts | undefined {
  if (text.trim() === '') {
    return applyTypedBpm(draft, undefined);
  }
  const result = parseBpm(text);
  return result.ok ? applyTypedBpm(draft, result.bpm) : undefined;
}

/** Every change also goes to the draft, so Back or a crash loses nothing. */
export function useMoveForm(draft: MoveDraft): MoveForm {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id, name, tags, notes, sections, countSource} = draft;
  const formik = useFormik<MoveFormValues>({
    initialValues: {name, tags, notes, typedBpm: null},
    validationSchema: moveSchema,
    onSubmit: () => {},
  });
  const inputRefs = {
    name: useRef<TextInput>(null),
    tags: useRef<TextInput>(null),
    typedBpm: useRef<TextInput>(null),
  };
  // Each keystroke starts from these, so clearing the field to retype keeps the 1.
  const countsBeforeTypingRef = useRef<Counts>({sections, countSource});
  const {values, touched} = formik;
  const errors = formik.errors as MoveFieldErrors;

  return {
    values,
    inputRefs,
    bpmText: values.typedBpm ?? String(getMoveBpm(draft) ?? ''),
    nameError:
      touched.name && errors.name
        ? t(`moveEditor.name.${errors.name}`, {maxLength: MAX_NAME_LENGTH})
        : undefined,
    bpmError:
      touched.typedBpm && errors.typedBpm
        ? t(`common.bpmError.${errors.typedBpm}`)
        : undefined,

    changeFields(changes) {
      formik.setValues({...values, ...changes});
      dispatch(updateMoveDraft(id, changes));
    },
    changeBpm(text) {
      if (values.typedBpm === null) {
        countsBeforeTypingRef.current = {sections, countSource};
      }
      const previousCounts = countsBeforeTypingRef.current;
      const counts = getTypedCounts({...draft, ...previousCounts}, text);
      formik.setFieldValue('typedBpm', text);
      dispatch(updateMoveDraft(id, counts ?? previousCounts));
    },
    replaceCounts(counts) {
      formik.setFieldValue('typedBpm', null);
      dispatch(updateMoveDraft(id, counts));
    },
    finishName() {
      formik.setFieldTouched('name');
    },
    finishBpm() {
      const isValid =
        getTypedCounts(draft, values.typedBpm ?? '') !== undefined;
      formik.setFieldTouched('typedBpm', !isValid);
      if (isValid) {
        formik.setFieldValue('typedBpm', null);
      }
    },
    async validateFields() {
      formik.setTouched({name: true, typedBpm: true}, false);
      const fieldErrors = await formik.validateForm();
      const invalidField = VALIDATED_FIELDS.find(field => fieldErrors[field]);
      if (invalidField) {
        inputRefs[invalidField].current?.focus();
      }
      return isEmpty(fieldErrors);
    },
  };
}
