import {useField, useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'ref'> {
  /** The key in the enclosing Formik form. */
  name: string;
}

/** After a failed submission, the first invalid field takes focus and so scrolls into view. */
export function FormTextField({
  name,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  const {errors, isSubmitting, submitCount} = useFormikContext();
  const inputRef = useRef<TextInput>(null);

  const focusIfFirstInvalid = useEffectEvent(() => {
    if (Object.keys(errors)[0] === name) {
      inputRef.current?.focus();
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      focusIfFirstInvalid();
    }
  }, [isSubmitting, submitCount]);

  return (
    <TextField
      ref={inputRef}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => setValue(text)}
      onBlur={() => setTouched(true)}
      {...fieldProps}
    />
  );
}
