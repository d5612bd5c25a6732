import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text; a schema from `numberSchemas` turns it into a number. */
export function DecimalField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus
      style={{ fontVariant: ['tabular-nums'] }}
      {...props}
    />
  );
}
