import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Service } from '@/backend/types';
import { ActionSheet } from '@/components/common/ActionSheet';
import { ListScreen } from '@/components/list/ListScreen';
import { createSearchIndex } from '@/components/list/searchIndex';
import { useSearch } from '@/components/list/useSearch';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords, useIsLoading } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { StarterKitSheet } from '@/screens/onboarding/StarterKitSheet';
import { ServiceRow } from './ServiceRow';
import { sortServices } from './services.view';
import { useDeleteService } from './useDeleteService';

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation(['services', 'common', 'onboarding']);
  const navigation = useAppNavigation();
  const services = useActiveRecords('services');
  const isLoadingServices = useIsLoading('services');
  const isLoadingProducts = useIsLoading('products');
  const refresh = useRefresh();
  const deleteService = useDeleteService();
  const [query, setQuery] = useState('');
  const [isKitOpen, setIsKitOpen] = useState(false);
  const [menuService, setMenuService] = useState<Service | null>(null);
  const searchIndex = useMemo(
    () => createSearchIndex(sortServices(services), (service) => service.name),
    [services],
  );
  const matches = useSearch(searchIndex, query);
  const search = { value: query, onChangeText: setQuery, placeholder: t('search') };
  const addAction = { label: t('add'), onPress: () => navigation.navigate('ServiceEdit', {}) };

  function editService({ id }: Service): void {
    navigation.navigate('ServiceEdit', { serviceId: id });
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('count', { count: services.length })}
      onBack={navigation.goBack}
      search={services.length > 0 ? search : undefined}
      items={matches}
      getKey={(service) => service.id}
      renderItem={(service) => (
        <ServiceRow
          service={service}
          onPress={() => editService(service)}
          onLongPress={() => setMenuService(service)}
        />
      )}
      isLoading={isLoadingServices || isLoadingProducts}
      onRefresh={refresh}
      emptyState={{
        icon: Sparkles,
        title: t('emptyTitle'),
        message: t('emptyMessage'),
        action: addAction,
        secondaryAction: { label: t('onboarding:kit.offer'), onPress: () => setIsKitOpen(true) },
      }}
      fab={addAction}
    >
      <StarterKitSheet isOpen={isKitOpen} onClose={() => setIsKitOpen(false)} />
      {menuService && (
        <ActionSheet
          isOpen
          onClose={() => setMenuService(null)}
          title={menuService.name}
          actions={[
            {
              label: t('common:actions.edit'),
              icon: Pencil,
              onPress: () => editService(menuService),
            },
            {
              label: t('duplicate'),
              icon: Copy,
              onPress: () => navigation.navigate('ServiceEdit', { copyOfId: menuService.id }),
            },
            {
              label: t('delete.action'),
              icon: Trash,
              isDestructive: true,
              onPress: () => deleteService(menuService),
            },
          ]}
        />
      )}
    </ListScreen>
  );
}
