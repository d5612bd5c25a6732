import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeInput } from '@/components/forms/CodeInput';

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onComplete?: () => void;
}

export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control, name });
  return (
    <CodeInput
      autoFocus
      label={t('code.label')}
      value={field.value}
      onChange={field.onChange}
      onComplete={onComplete}
      error={fieldState.error?.message}
    />
  );
}
