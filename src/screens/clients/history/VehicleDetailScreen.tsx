import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import type { Vehicle } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { DetailRow } from '@/components/common/DetailRow';
import { IconButton } from '@/components/common/IconButton';
import { SectionCard } from '@/components/common/SectionCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Stack } from '@/components/common/Stack';
import { useMembership } from '@/hooks/useMembership';
import { useIsLoading, useRecord } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';
import { useTheme } from '@/theme/useTheme';
import { DeleteRecordButton } from '../DeleteRecordButton';
import { NewWorkButtons } from '../NewWorkButtons';
import { useVisits } from './useVisits';
import { VisitList } from './VisitList';
import { VisitStats } from './VisitStats';

function VehicleFacts({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { t } = useTranslation('clients');
  const { vehicleSizes } = useMembership().shop;
  const { plate, color, sizeId, notes } = vehicle;
  const size = vehicleSizes.find(({ id }) => id === sizeId);
  if (!plate && !color && !size && !notes) return null;
  return (
    <SectionCard>
      {plate ? <DetailRow label={t('vehicle.plate')} value={plate} /> : null}
      {color ? <DetailRow label={t('vehicle.color')} value={color} /> : null}
      {size && <DetailRow label={t('vehicle.size')} value={size.name} />}
      {notes ? <DetailRow variant="stacked" label={t('vehicle.notes')} value={notes} /> : null}
    </SectionCard>
  );
}

function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const { spacing } = useTheme();
  const client = useRecord('clients', vehicle.clientId);
  const visits = useVisits(vehicle.clientId)?.filter((visit) => visit.vehicleId === vehicle.id);
  const yearAndMake = getVehicleTitle({ ...vehicle, model: '' });
  const params = { clientId: vehicle.clientId, vehicleId: vehicle.id };
  const isActive = vehicle.archivedAt === null;
  return (
    <VisitList
      title={vehicle.model}
      subtitle={joinDetails([yearAndMake, client?.name])}
      visits={visits}
      hasVehicleTitles={false}
      headerActions={
        isActive && (
          <IconButton
            icon={Pencil}
            label={t('vehicle.edit')}
            onPress={() => navigation.navigate('VehicleEdit', params)}
          />
        )
      }
      listHeader={
        <Stack gap="lg">
          {!isActive && <Banner tone="neutral" message={t('vehicle.deletedNotice')} />}
          <VisitStats visits={visits} />
          <VehicleFacts vehicle={vehicle} />
          <SectionHeader title={t('history.title')} />
        </Stack>
      }
      listFooter={
        isActive && (
          <Stack style={{ paddingTop: spacing.lg }}>
            <DeleteRecordButton kind="vehicle" id={vehicle.id} name={getVehicleTitle(vehicle)} />
          </Stack>
        )
      }
      footer={isActive && <NewWorkButtons {...params} />}
    />
  );
}

export function VehicleDetailScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const isLoading = useIsLoading('vehicles');
  const vehicle = useRecord('vehicles', useRouteParams<'VehicleDetail'>().vehicleId);
  if (vehicle) return <VehicleDetail key={vehicle.id} vehicle={vehicle} />;
  return (
    <MissingRecordScreen
      title={t('vehicle.label')}
      isLoading={isLoading}
      missingTitle={t('vehicle.missing')}
    />
  );
}
