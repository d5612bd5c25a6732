import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Pass `autoComplete="email"` only when the address is the user's own. */
export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
