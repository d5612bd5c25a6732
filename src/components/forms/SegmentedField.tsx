import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { Field, type BoundFieldProps } from './Field';

interface SegmentedFieldProps<
  Values extends FieldValues,
  Output,
  Value extends string,
> extends BoundFieldProps<Values, Output> {
  options: readonly Segment<Value>[];
  /** Called after the user changes the value. */
  onValueChange?: (value: Value) => void;
}

export function SegmentedField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  options,
  onValueChange,
  isDisabled,
  ...fieldProps
}: SegmentedFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: Value): void {
    if (value === field.value) return;
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <SegmentedControl<Value>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={changeValue}
        isDisabled={isDisabled}
      />
    </Field>
  );
}
