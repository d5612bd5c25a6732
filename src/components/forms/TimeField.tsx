import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from './DateTimeInput';
import type { BoundFieldProps } from './Field';

/** Holds a local time as `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeInput
      {...inputProps}
      mode="time"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
