import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueStatus } from '@domain/serviceReminders';
import { getVehicleTitle } from '@domain/vehicles';
import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ActionCard } from '@/screens/shared/ActionCard';
import type { Tone } from '@/theme/tones';
import { formatServiceNames, type DueVehicle } from './dueVehicles.model';
import { ReminderButton } from './ReminderButton';

const DUE_TONES: Record<DueStatus, Tone> = { due: 'warning', upcoming: 'info', lapsed: 'neutral' };

export function DueVehicleCard({ dueVehicle }: { dueVehicle: DueVehicle }): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { client, vehicle, services, overdueDays, status, lastServiceDate } = dueVehicle;
  const vehicleTitle = getVehicleTitle(vehicle);

  function describeDueDate(): string {
    if (overdueDays === 0) return t('due.dueToday');
    return t(overdueDays > 0 ? 'due.overdue' : 'due.dueIn', { count: Math.abs(overdueDays) });
  }

  function bookJob(): void {
    const serviceItemIds = services.map((service) => service.id);
    navigation.navigate('JobCreate', {
      clientId: client.id,
      vehicleId: vehicle.id,
      serviceItemIds,
    });
  }

  return (
    <ActionCard
      row={{
        avatarName: client.name,
        title: client.name,
        subtitle: vehicleTitle,
        pill: <Pill label={describeDueDate()} tone={DUE_TONES[status]} />,
        onPress: () => navigation.navigate('ClientDetail', { clientId: client.id }),
      }}
      title={formatServiceNames(dueVehicle)}
      caption={t('due.lastDone', { date: format.date(lastServiceDate) })}
    >
      <ReminderButton dueVehicle={dueVehicle} />
      <Button
        variant="secondary"
        size="small"
        label={t('due.book')}
        accessibilityLabel={t('due.bookLabel', { vehicle: vehicleTitle, name: client.name })}
        onPress={bookJob}
      />
    </ActionCard>
  );
}
