import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/forms/EmailField';
import { TextField } from '@/components/forms/TextField';
import type { ClientFields } from '@/sync/mutations/clients';
import type { ClientFormValues } from './clientForm.model';

interface ClientContactFieldsProps {
  control: Control<ClientFormValues, unknown, ClientFields>;
}

// Autofill is off because it would offer the user's own details, not the client's.
export function ClientContactFields({ control }: ClientContactFieldsProps): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('client.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('client.phone')}
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
        isOptional
      />
      <EmailField
        control={control}
        name="email"
        label={t('client.email')}
        hint={t('client.emailHint')}
        icon={Mail}
        isOptional
      />
    </>
  );
}
