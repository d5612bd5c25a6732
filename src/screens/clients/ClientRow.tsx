import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { formatContact, formatVehicleTitles, type ClientEntry } from './clientList.model';

interface ClientRowProps extends ClientEntry {
  onPress: () => void;
  onLongPress: () => void;
}

export function ClientRow({ client, vehicles, ...pressProps }: ClientRowProps): ReactElement {
  const { t } = useTranslation('clients');
  const tag =
    vehicles.length > 1 ? t('list.vehicleCount', { count: vehicles.length }) : vehicles[0]?.plate;
  return (
    <ListRow
      {...pressProps}
      avatarName={client.name}
      title={client.name}
      subtitle={formatContact(client)}
      hasChevron
      footer={
        vehicles.length > 0 && (
          <>
            <Divider />
            <Row gap="sm">
              <Icon icon={Car} size={16} />
              <Text variant="secondary" color="body" numberOfLines={1} style={{ flex: 1 }}>
                {formatVehicleTitles(vehicles)}
              </Text>
              {tag ? <Pill label={tag} tone="neutral" /> : null}
            </Row>
          </>
        )
      }
    />
  );
}
