import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { repriceLines } from '@domain/estimateLines';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { useRuntime } from '@/hooks/useRuntime';
import {
  ClientVehiclePicker,
  type ClientVehicleSelection,
} from '@/screens/clients/ClientVehiclePicker';
import { LinesEditor } from './LinesEditor';
import type { WorkForm } from './work.model';

interface WorkFieldsProps {
  /** Runs before the form takes `clientId`. */
  onClientChange?: (clientId: string | null) => void;
}

/**
 * The client, the vehicle and the lines, whose prices follow the vehicle's size. It needs a
 * `FormProvider` whose schema extends `workSchema`.
 */
export function WorkFields({ onClientChange }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation('services');
  const { control } = useFormContext<WorkForm>();
  const { sync } = useRuntime();
  const client = useController({ control, name: 'clientId' });
  const vehicle = useController({ control, name: 'vehicleId' });
  const size = useController({ control, name: 'sizeId' });
  const lines = useController({ control, name: 'lines' });

  function changeSelection({ clientId, vehicleId }: ClientVehicleSelection): void {
    if (clientId !== client.field.value) onClientChange?.(clientId);
    client.field.onChange(clientId);
    vehicle.field.onChange(vehicleId);
    if (!vehicleId) return;

    // Read from the store: a vehicle created in the picker is newer than this render.
    const { vehicles, services } = sync.store.getState().replica;
    const toSizeId = vehicles.get(vehicleId)?.sizeId ?? null;
    const sizeChange = { fromSizeId: size.field.value, toSizeId };
    const repricedLines = repriceLines(lines.field.value, services, sizeChange);
    size.field.onChange(toSizeId);
    if (isEqual(repricedLines, lines.field.value)) return;
    lines.field.onChange(repricedLines);
    showToast(t('work.repriced'), 'info');
  }

  return (
    <>
      <SectionCard>
        <ClientVehiclePicker
          clientId={client.field.value}
          vehicleId={vehicle.field.value}
          onChange={changeSelection}
          clientError={client.fieldState.error?.message}
          vehicleError={vehicle.fieldState.error?.message}
        />
      </SectionCard>
      <LinesEditor
        lines={lines.field.value}
        onChange={lines.field.onChange}
        sizeId={size.field.value}
        error={lines.fieldState.error?.message}
      />
    </>
  );
}
