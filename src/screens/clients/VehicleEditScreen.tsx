import Car from 'lucide-react-native/icons/car';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMembership } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { getChangedFields } from '@/sync/changedFields';
import type { VehicleFields } from '@/sync/mutations/clients';
import { useVehicleForm } from './useVehicleForm';
import { VehicleDescriptionFields } from './VehicleDescriptionFields';

export function VehicleEditScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId, vehicleId } = useRouteParams<'VehicleEdit'>();
  const navigation = useAppNavigation();
  const { createId } = useDevice();
  const { shop } = useMembership();
  const mutate = useMutate();
  const client = useRecord('clients', clientId);
  const [original] = useState(useRecord('vehicles', vehicleId));
  const { control, handleSubmit, formState } = useVehicleForm(original);
  const { isDirty, isSubmitting } = formState;
  const markSaved = useDiscardGuard(isDirty);

  async function saveVehicle(fields: VehicleFields): Promise<void> {
    if (original && !isDirty) return navigation.goBack();
    const id = original?.id ?? createId();
    const isSaved = original
      ? await mutate('updateVehicle', { id, changes: getChangedFields(original, fields) })
      : await mutate('createVehicle', { id, clientId, ...fields });
    if (!isSaved) return;
    markSaved();
    showToast(t('vehicle.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(original ? 'vehicle.edit' : 'vehicle.new')}
      subtitle={client?.name}
      isSaving={isSubmitting}
      onSave={handleSubmit(saveVehicle)}
      onClose={navigation.goBack}
    >
      <SectionCard title={t('vehicle.label')} icon={Car}>
        <VehicleDescriptionFields control={control} sizes={shop.vehicleSizes} />
        <TextField
          control={control}
          name="notes"
          label={t('vehicle.notes')}
          placeholder={t('vehicle.notesPlaceholder')}
          multiline
          isOptional
        />
      </SectionCard>
    </FormScreen>
  );
}
