import Car from 'lucide-react-native/icons/car';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import type { Vehicle } from '@/backend/types';
import { PickerSheet } from '@/components/common/PickerSheet';
import { Stack } from '@/components/common/Stack';
import { Field } from '@/components/forms/Field';
import { PickerButton } from '@/components/forms/PickerButton';
import { useMembership } from '@/hooks/useMembership';
import { useActiveRecords, useRecord } from '@/hooks/useReplica';
import { formatVehicleDetails } from './clientList.model';
import { ClientPickerSheet } from './ClientPickerSheet';
import { NewClientSheet } from './NewClientSheet';
import { NewVehicleSheet } from './NewVehicleSheet';

export interface ClientVehicleSelection {
  clientId: string | null;
  vehicleId: string | null;
}

interface ClientVehiclePickerProps extends ClientVehicleSelection {
  onChange: (selection: ClientVehicleSelection) => void;
  clientError?: string;
  vehicleError?: string;
  isDisabled?: boolean;
}

type OpenSheet =
  { name: 'clients' | 'vehicles' | 'newVehicle' } | { name: 'newClient'; query: string };

/** Two fields for a form. Choosing a client selects their only vehicle, or asks for one. */
export function ClientVehiclePicker({
  clientId,
  vehicleId,
  onChange,
  clientError,
  vehicleError,
  isDisabled,
}: ClientVehiclePickerProps): ReactElement {
  const { t } = useTranslation('clients');
  const { shop } = useMembership();
  const client = useRecord('clients', clientId);
  const vehicle = useRecord('vehicles', vehicleId);
  const allVehicles = useActiveRecords('vehicles');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  function getVehicles(ownerId: string | null): Vehicle[] {
    return allVehicles.filter((candidate) => candidate.clientId === ownerId);
  }

  function openVehicleSheet(ownerId: string | null): void {
    setSheet({ name: getVehicles(ownerId).length > 0 ? 'vehicles' : 'newVehicle' });
  }

  function selectClient(selectedId: string): void {
    if (selectedId === clientId && vehicleId) return;
    const vehicles = getVehicles(selectedId);
    const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;
    onChange({ clientId: selectedId, vehicleId: onlyVehicle?.id ?? null });
    if (!onlyVehicle) openVehicleSheet(selectedId);
  }

  function selectVehicle(selectedId: string): void {
    onChange({ clientId, vehicleId: selectedId });
    closeSheet();
  }

  return (
    <Stack gap="lg">
      <Field label={t('client.label')} error={clientError}>
        <PickerButton
          label={t('client.label')}
          valueText={client?.name}
          placeholder={t('client.choose')}
          isInvalid={Boolean(clientError)}
          isDisabled={isDisabled}
          onPress={() => setSheet({ name: 'clients' })}
        />
      </Field>
      <Field
        label={t('vehicle.label')}
        hint={vehicle && formatVehicleDetails(vehicle, shop.vehicleSizes)}
        error={vehicleError}
      >
        <PickerButton
          label={t('vehicle.label')}
          valueText={vehicle && getVehicleTitle(vehicle)}
          placeholder={t(client ? 'vehicle.choose' : 'vehicle.chooseClientFirst')}
          isInvalid={Boolean(vehicleError)}
          isDisabled={isDisabled || !client}
          onPress={() => openVehicleSheet(clientId)}
        />
      </Field>

      {sheet?.name === 'clients' && (
        <ClientPickerSheet
          clientId={clientId}
          onSelect={selectClient}
          onCreate={(query) => setSheet({ name: 'newClient', query })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'newClient' && (
        <NewClientSheet query={sheet.query} onCreate={selectClient} onClose={closeSheet} />
      )}
      {sheet?.name === 'vehicles' && (
        <PickerSheet
          isOpen
          onClose={closeSheet}
          title={t('vehicle.choose')}
          options={getVehicles(clientId).map((option) => ({
            value: option.id,
            label: getVehicleTitle(option),
            description: formatVehicleDetails(option, shop.vehicleSizes),
            icon: Car,
            tone: 'info',
          }))}
          value={vehicleId}
          onSelect={selectVehicle}
          createAction={{
            label: t('vehicle.new'),
            onPress: () => setSheet({ name: 'newVehicle' }),
          }}
        />
      )}
      {sheet?.name === 'newVehicle' && client && (
        <NewVehicleSheet client={client} onCreate={selectVehicle} onClose={closeSheet} />
      )}
    </Stack>
  );
}
