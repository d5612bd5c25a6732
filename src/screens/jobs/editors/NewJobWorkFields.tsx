import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { repriceLines } from '@domain/estimateLines';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { useRuntime } from '@/hooks/useRuntime';
import {
  ClientVehiclePicker,
  type ClientVehicleSelection,
} from '@/screens/clients/ClientVehiclePicker';
import { LinesEditor } from '@/screens/services/LinesEditor';
import type { Replica } from '@/sync/replica';
import type { NewJobForm, NewJobValues } from './newJob.model';

interface NewJobWorkFieldsProps {
  control: Control<NewJobForm, unknown, NewJobValues>;
}

/** The client, whose address the job takes, and the vehicle, whose size prices the lines. */
export function NewJobWorkFields({ control }: NewJobWorkFieldsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { sync } = useRuntime();
  const client = useController({ control, name: 'clientId' });
  const vehicle = useController({ control, name: 'vehicleId' });
  const lines = useController({ control, name: 'lines' });
  const sizeField = useController({ control, name: 'sizeId' }).field;
  const addressField = useController({ control, name: 'address' }).field;

  function updateAddress(clientId: string | null, { clients }: Replica): void {
    const getAddress = (id: string | null): string => clients.get(id ?? '')?.address ?? '';
    const isTypedAddress = ![getAddress(client.field.value), ''].includes(addressField.value);
    if (clientId !== client.field.value && !isTypedAddress) {
      addressField.onChange(getAddress(clientId));
    }
  }

  function updatePrices(vehicleId: string, { vehicles, services }: Replica): void {
    const sizes = {
      fromSizeId: sizeField.value,
      toSizeId: vehicles.get(vehicleId)?.sizeId ?? null,
    };
    const repricedLines = repriceLines(lines.field.value, services, sizes);
    sizeField.onChange(sizes.toSizeId);
    if (isEqual(repricedLines, lines.field.value)) return;
    lines.field.onChange(repricedLines);
    showToast(t('form.repriced'), 'info');
  }

  function handleSelection({ clientId, vehicleId }: ClientVehicleSelection): void {
    // A client or a vehicle that the picker has just created is newer than this render.
    const { replica } = sync.store.getState();
    updateAddress(clientId, replica);
    if (vehicleId) updatePrices(vehicleId, replica);
    client.field.onChange(clientId);
    vehicle.field.onChange(vehicleId);
  }

  return (
    <>
      <SectionCard>
        <ClientVehiclePicker
          clientId={client.field.value}
          vehicleId={vehicle.field.value}
          onChange={handleSelection}
          clientError={client.fieldState.error?.message}
          vehicleError={vehicle.fieldState.error?.message}
        />
      </SectionCard>
      <LinesEditor
        lines={lines.field.value}
        onChange={lines.field.onChange}
        sizeId={sizeField.value}
        error={lines.fieldState.error?.message}
      />
    </>
  );
}
