import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { useDevice } from '@/device/DeviceContext';
import { useMutate } from '@/hooks/useMutate';
import type { ClientFields } from '@/sync/mutations/clients';
import { ClientContactFields } from './ClientContactFields';
import { parseClientQuery } from './clientForm.model';
import { useClientForm } from './useClientForm';

interface NewClientSheetProps {
  /** The search text that found nobody. */
  query: string;
  onCreate: (clientId: string) => void;
  onClose: () => void;
}

export function NewClientSheet({ query, onCreate, onClose }: NewClientSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { createId } = useDevice();
  const mutate = useMutate();
  const { control, handleSubmit, formState } = useClientForm(parseClientQuery(query));

  async function createClient(fields: ClientFields): Promise<void> {
    const id = createId();
    if (await mutate('createClient', { id, ...fields })) onCreate(id);
  }

  return (
    <FormSheet
      title={t('client.new')}
      saveLabel={t('client.add')}
      formState={formState}
      onSave={handleSubmit(createClient)}
      onClose={onClose}
    >
      <ClientContactFields control={control} />
    </FormSheet>
  );
}
