import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import type { SignatureFormValues } from './inspection.model';
import { SignaturePad } from './SignaturePad';

type SignatureFieldProps = Pick<UseFormReturn<SignatureFormValues>, 'control' | 'getValues'>;

export function SignatureField({ control, getValues }: SignatureFieldProps): ReactElement {
  const { t } = useTranslation('inspections');
  const { field, fieldState } = useController({ control, name: 'signature' });
  return (
    <Field
      label={t('sign.signature')}
      hint={t('sign.lockNotice')}
      error={fieldState.error?.message}
    >
      <SignaturePad
        signature={field.value}
        onChange={(update) => field.onChange(update(getValues('signature')))}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
