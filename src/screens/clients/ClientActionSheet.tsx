import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Client } from '@/backend/types';
import { ActionSheet } from '@/components/common/ActionSheet';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatContact } from './clientList.model';
import { useContactActions } from './useContactActions';

interface ClientActionSheetProps {
  client: Client;
  onClose: () => void;
}

export function ClientActionSheet({ client, onClose }: ClientActionSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const contactActions = useContactActions(client);
  const params = { clientId: client.id };
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={client.name}
      subtitle={formatContact(client)}
      actions={[
        ...contactActions,
        {
          label: t('actions.newEstimate'),
          icon: FilePlus,
          onPress: () => navigation.navigate('EstimateEdit', params),
        },
        {
          label: t('actions.bookJob'),
          icon: CalendarPlus,
          onPress: () => navigation.navigate('JobCreate', params),
        },
        {
          label: t('client.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('ClientEdit', params),
        },
      ]}
    />
  );
}
