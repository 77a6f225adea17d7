import {useField} from 'formik';
import type {ReactElement} from 'react';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  /** The key in the enclosing Formik form. */
  name: string;
}

export function FormTextField({
  name,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => setValue(text)}
      onBlur={() => setTouched(true)}
      {...fieldProps}
    />
  );
}
