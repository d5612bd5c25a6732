import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/common/SectionCard';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { getChangedFields } from '@/sync/changedFields';
import type { ClientFields } from '@/sync/mutations/clients';
import { ClientContactFields } from './ClientContactFields';
import { parseClientQuery } from './clientForm.model';
import { useClientForm } from './useClientForm';

export function ClientEditScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId, query = '' } = useRouteParams<'ClientEdit'>();
  const navigation = useAppNavigation();
  const { createId } = useDevice();
  const mutate = useMutate();
  const [original] = useState(useRecord('clients', clientId));
  const { control, handleSubmit, formState } = useClientForm(original ?? parseClientQuery(query));
  const { isDirty, isSubmitting } = formState;
  const markSaved = useDiscardGuard(isDirty);

  async function saveClient(fields: ClientFields): Promise<void> {
    if (original && !isDirty) return navigation.goBack();
    const id = original?.id ?? createId();
    const isSaved = original
      ? await mutate('updateClient', { id, changes: getChangedFields(original, fields) })
      : await mutate('createClient', { id, ...fields });
    if (!isSaved) return;
    markSaved();
    if (original) navigation.goBack();
    else navigation.replace('ClientDetail', { clientId: id });
  }

  return (
    <FormScreen
      title={t(original ? 'client.edit' : 'client.new')}
      subtitle={original?.name}
      isSaving={isSubmitting}
      onSave={handleSubmit(saveClient)}
      onClose={navigation.goBack}
    >
      <SectionCard title={t('client.contact')} icon={User}>
        <ClientContactFields control={control} />
      </SectionCard>
      <SectionCard title={t('client.details')} icon={ClipboardList}>
        <TextField
          control={control}
          name="address"
          label={t('client.address')}
          hint={t('client.addressHint')}
          autoCapitalize="words"
          autoComplete="off"
          isOptional
        />
        <TextField
          control={control}
          name="preferences"
          label={t('client.preferences')}
          hint={t('client.preferencesHint')}
          placeholder={t('client.preferencesPlaceholder')}
          multiline
          isOptional
        />
      </SectionCard>
    </FormScreen>
  );
}
