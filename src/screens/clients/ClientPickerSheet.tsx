import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '@/components/common/PickerSheet';
import { formatContact, formatVehicleTitles, getClientSearchText } from './clientList.model';
import { useClientEntries } from './useClientEntries';

interface ClientPickerSheetProps {
  clientId: string | null;
  onSelect: (clientId: string) => void;
  onCreate: (query: string) => void;
  onClose: () => void;
}

/** Open while mounted, so that the clients are sorted only when someone looks at them. */
export function ClientPickerSheet({
  clientId,
  onSelect,
  onCreate,
  onClose,
}: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const entries = useClientEntries();
  const options = useMemo(
    () =>
      entries.map((entry) => ({
        value: entry.client.id,
        label: entry.client.name,
        avatarName: entry.client.name,
        // Getters, so that opening the sheet builds text only for the visible rows.
        get description() {
          return formatVehicleTitles(entry.vehicles) || formatContact(entry.client);
        },
        get keywords() {
          return getClientSearchText(entry);
        },
      })),
    [entries],
  );
  return (
    <PickerSheet
      isOpen
      onClose={onClose}
      title={t('client.choose')}
      options={options}
      value={clientId}
      onSelect={onSelect}
      createAction={{ label: t('client.new'), onPress: onCreate }}
    />
  );
}
