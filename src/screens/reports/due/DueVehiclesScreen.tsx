import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueStatus } from '@domain/serviceReminders';
import { ChipRow } from '@/components/common/ChipRow';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { ListScreen } from '@/components/list/ListScreen';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDueVehicles } from '../useDueVehicles';
import { DueVehicleCard } from './DueVehicleCard';
import type { DueVehicle } from './dueVehicles.model';

const DUE_STATUSES: DueStatus[] = ['due', 'upcoming', 'lapsed'];

export function DueVehiclesScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const dueVehicles = useDueVehicles();
  const hasRepeatingService = useActiveRecords('services').some(
    (service) => service.repeatIntervalDays,
  );
  const [status, setStatus] = useState<DueStatus>('due');

  function getVehicles(listedStatus: DueStatus): DueVehicle[] {
    return dueVehicles?.filter((dueVehicle) => dueVehicle.status === listedStatus) ?? [];
  }

  const emptyState: EmptyStateProps = hasRepeatingService
    ? {
        icon: CircleCheck,
        tone: 'success',
        title: t(`due.empty.${status}`),
        message: t(status === 'lapsed' ? 'due.empty.lapsedMessage' : 'due.empty.message'),
      }
    : {
        icon: BellRing,
        title: t('due.noInterval.title'),
        message: t('due.noInterval.message'),
        action: {
          label: t('due.noInterval.action'),
          onPress: () => navigation.navigate('Services'),
        },
      };

  return (
    <ListScreen
      title={t('due.title')}
      subtitle={dueVehicles && t('due.count', { count: getVehicles('due').length })}
      onBack={navigation.goBack}
      onRefresh={refresh}
      listHeader={
        hasRepeatingService && (
          <ChipRow<DueStatus>
            label={t('due.filter')}
            options={DUE_STATUSES.map((value) => ({
              value,
              label: t(`due.statuses.${value}`),
              count: dueVehicles && getVehicles(value).length,
            }))}
            value={status}
            onChange={setStatus}
          />
        )
      }
      items={getVehicles(status)}
      getKey={({ vehicle }) => vehicle.id}
      renderItem={(dueVehicle) => <DueVehicleCard dueVehicle={dueVehicle} />}
      isLoading={!dueVehicles}
      emptyState={emptyState}
    />
  );
}
