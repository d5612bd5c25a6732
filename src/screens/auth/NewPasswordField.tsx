import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { TextField } from '@/components/forms/TextField';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmit: () => void;
}

export function NewPasswordField<Values extends FieldValues>({
  control,
  name,
  onSubmit,
}: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      isSecure
      control={control}
      name={name}
      label={t('password.newLabel')}
      hint={t('password.hint', { min: LIMITS.minPasswordLength })}
      autoComplete="new-password"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
