import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundFieldProps } from '@/components/forms/Field';
import type { MeasureUnit } from './measure.model';
import { MeasureInput } from './MeasureInput';

interface MeasureFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  units: readonly MeasureUnit[];
}

/** Holds a `Measure`; `createMeasureSchema` validates it. */
export function MeasureField<Values extends FieldValues, Output>({
  control,
  name,
  units,
  ...fieldProps
}: MeasureFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <MeasureInput<MeasureUnit>
      {...fieldProps}
      ref={ref}
      units={units}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
