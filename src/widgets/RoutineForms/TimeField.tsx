import type {ComponentProps, ReactElement} from 'react';
import {FormTextField} from '../../components';

/** A field for `parseTime`. The numeric keypads have no colon. */
export function TimeField(
  props: ComponentProps<typeof FormTextField>,
): ReactElement {
  return (
    <FormTextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
