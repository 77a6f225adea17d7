import {useField} from 'formik';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BpmError} from '../domain/count/parseBpm';
import {FormTextField} from './FormTextField';

/** A form field that `typedBpmSchema` validates. */
export function FormBpmField(
  props: ComponentProps<typeof FormTextField>,
): ReactElement {
  const {t} = useTranslation();
  const [, {touched, error}] = useField<string>(props.name);
  return (
    <FormTextField
      {...props}
      inputMode="decimal"
      error={
        touched && error ? t(`common.bpmError.${error as BpmError}`) : undefined
      }
    />
  );
}
