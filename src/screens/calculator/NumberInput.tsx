import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';

interface NumberInputProps extends FieldProps {
  prefix: string;
  value: string;
  onChange: (text: string) => void;
  error: string | undefined;
}

/** A labelled decimal input outside a form: the calculator validates on every keystroke. */
export function NumberInput({
  prefix,
  value,
  onChange,
  ...fieldProps
}: NumberInputProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Input
        label={fieldProps.label}
        prefix={prefix}
        inputMode="decimal"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        isInvalid={fieldProps.error !== undefined}
      />
    </Field>
  );
}
