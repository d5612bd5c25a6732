import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type BoundFieldProps } from '@/components/forms/Field';
import { Stepper } from '@/components/forms/Stepper';

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  ...fieldProps
}: BoundFieldProps<Values, Output> & { min?: number }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <Stepper
        label={fieldProps.label}
        value={field.value}
        onChange={field.onChange}
        onBlur={field.onBlur}
        min={min}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
