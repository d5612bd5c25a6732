import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type BoundFieldProps } from './Field';
import { Stepper } from './Stepper';

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  ...fieldProps
}: BoundFieldProps<Values, Output> & { min?: number; max?: number }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Stepper
        label={fieldProps.label}
        value={field.value}
        onChange={field.onChange}
        onBlur={field.onBlur}
        min={min}
        max={max}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
