import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import type { Vehicle } from '@/backend/types';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useMembership } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatVehicleDetails } from '../clientList.model';

interface VehiclesSectionProps {
  clientId: string;
  vehicles: readonly Vehicle[];
}

export function VehiclesSection({ clientId, vehicles }: VehiclesSectionProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useAppNavigation();
  const { vehicleSizes } = useMembership().shop;
  const oldestFirst = [...vehicles].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return (
    <SectionCard
      title={t('vehicle.listTitle')}
      icon={Car}
      isDivided
      action={{
        label: t('common:actions.add'),
        accessibilityLabel: t('vehicle.add'),
        icon: Plus,
        onPress: () => navigation.navigate('VehicleEdit', { clientId }),
      }}
    >
      {oldestFirst.map((vehicle) => (
        <ListRow
          key={vehicle.id}
          variant="plain"
          icon={Car}
          tone="info"
          title={getVehicleTitle(vehicle)}
          subtitle={formatVehicleDetails(vehicle, vehicleSizes)}
          hasChevron
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        />
      ))}
      {vehicles.length === 0 && (
        <Stack padding="lg">
          <Text color="muted">{t('vehicle.empty')}</Text>
        </Stack>
      )}
    </SectionCard>
  );
}
