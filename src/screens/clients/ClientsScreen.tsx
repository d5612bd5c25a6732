import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Client } from '@/backend/types';
import { ActionSheet } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/list/ListScreen';
import { useSearch } from '@/components/list/useSearch';
import { useRefresh } from '@/hooks/useRefresh';
import { useIsLoading } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCsvActions } from '@/screens/imports/useCsvActions';
import { ClientActionSheet } from './ClientActionSheet';
import { createClientIndex } from './clientList.model';
import { ClientRow } from './ClientRow';
import { useClientEntries } from './useClientEntries';

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const isLoading = useIsLoading('clients');
  const entries = useClientEntries();
  const csv = useCsvActions('clients');
  const [isCsvSheetOpen, setIsCsvSheetOpen] = useState(false);
  const [query, setQuery] = useState('');
  const [actionsClient, setActionsClient] = useState<Client | null>(null);
  const index = useMemo(() => createClientIndex(entries), [entries]);
  const matches = useSearch(index, query);
  const addAction = {
    label: t('client.add'),
    onPress: () =>
      navigation.navigate('ClientEdit', matches.length === 0 ? { query: query.trim() } : {}),
  };

  return (
    <ListScreen
      title={t('list.title')}
      subtitle={isLoading ? undefined : t('list.count', { count: entries.length })}
      headerActions={
        <IconButton
          icon={FileSpreadsheet}
          label={t('list.spreadsheet')}
          onPress={() => setIsCsvSheetOpen(true)}
        />
      }
      search={{ value: query, onChangeText: setQuery, placeholder: t('list.search') }}
      items={matches}
      getKey={({ client }) => client.id}
      renderItem={({ client, vehicles }) => (
        <ClientRow
          client={client}
          vehicles={vehicles}
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          onLongPress={() => setActionsClient(client)}
        />
      )}
      isLoading={isLoading}
      emptyState={{
        icon: Users,
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
        action: addAction,
        secondaryAction: { label: t('list.import'), onPress: csv.openImport },
      }}
      fab={addAction}
      onRefresh={refresh}
    >
      {actionsClient && (
        <ClientActionSheet client={actionsClient} onClose={() => setActionsClient(null)} />
      )}
      <ActionSheet
        isOpen={isCsvSheetOpen}
        onClose={() => setIsCsvSheetOpen(false)}
        title={t('list.spreadsheet')}
        actions={csv.actions}
      />
    </ListScreen>
  );
}
