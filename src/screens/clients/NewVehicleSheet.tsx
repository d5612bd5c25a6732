import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Client } from '@/backend/types';
import { FormSheet } from '@/components/forms/FormSheet';
import { useDevice } from '@/device/DeviceContext';
import { useMembership } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import type { VehicleFields } from '@/sync/mutations/clients';
import { useVehicleForm } from './useVehicleForm';
import { VehicleDescriptionFields } from './VehicleDescriptionFields';

interface NewVehicleSheetProps {
  client: Client;
  onCreate: (vehicleId: string) => void;
  onClose: () => void;
}

export function NewVehicleSheet({ client, onCreate, onClose }: NewVehicleSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { createId } = useDevice();
  const { shop } = useMembership();
  const mutate = useMutate();
  const { control, handleSubmit, formState } = useVehicleForm();

  async function createVehicle(fields: VehicleFields): Promise<void> {
    const id = createId();
    if (await mutate('createVehicle', { id, clientId: client.id, ...fields })) onCreate(id);
  }

  return (
    <FormSheet
      title={t('vehicle.new')}
      subtitle={client.name}
      saveLabel={t('vehicle.add')}
      formState={formState}
      onSave={handleSubmit(createVehicle)}
      onClose={onClose}
    >
      <VehicleDescriptionFields control={control} sizes={shop.vehicleSizes} />
    </FormSheet>
  );
}
