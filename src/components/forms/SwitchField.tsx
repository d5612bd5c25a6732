import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundFieldProps } from './Field';
import { SwitchRow } from './SwitchRow';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Omit<BoundFieldProps<Values, Output>, 'isOptional' | 'flex'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
