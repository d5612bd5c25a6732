import { useRoute } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sop } from '@/backend/types';
import { ListRow } from '@/components/list/ListRow';
import { ListScreen } from '@/components/list/ListScreen';
import { createSearchIndex } from '@/components/list/searchIndex';
import { useSearch } from '@/components/list/useSearch';
import { usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords, useIsLoading } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { StarterKitSheet } from '@/screens/onboarding/StarterKitSheet';
import { getDecorativeTone } from '@/theme/tones';
import { getSopSearchText, groupSops, sumStepMinutes } from './sop.model';
import { SopActionSheet } from './SopActionSheet';

export function SopsScreen(): ReactElement {
  const { t } = useTranslation(['sops', 'onboarding']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const isTab = useRoute().name === 'SopsTab';
  const canManage = usePermission('sop:manage');
  const sops = useActiveRecords('sops');
  const isLoading = useIsLoading('sops');
  const refresh = useRefresh();
  const [query, setQuery] = useState('');
  const [isKitOpen, setIsKitOpen] = useState(false);
  const [menuSop, setMenuSop] = useState<Sop | null>(null);
  const searchIndex = useMemo(() => createSearchIndex(sops, getSopSearchText), [sops]);
  const matches = useSearch(searchIndex, query);
  const search = { value: query, onChangeText: setQuery, placeholder: t('search') };
  const addAction = canManage
    ? { label: t('add'), onPress: () => navigation.navigate('SopEdit', {}) }
    : undefined;
  const kitAction = { label: t('onboarding:kit.offer'), onPress: () => setIsKitOpen(true) };

  function renderSop(sop: Sop): ReactElement {
    const minutes = sumStepMinutes(sop);
    const details = [
      t('stepCount', { count: sop.steps.length }),
      minutes > 0 && format.duration(minutes),
    ];
    return (
      <ListRow
        icon={ListChecks}
        tone={getDecorativeTone(sop.category)}
        title={sop.title}
        subtitle={joinDetails(details)}
        hasChevron
        onPress={() => navigation.navigate('SopDetail', { sopId: sop.id })}
        onLongPress={canManage ? () => setMenuSop(sop) : undefined}
      />
    );
  }

  return (
    <ListScreen<Sop>
      title={t('title')}
      subtitle={t('count', { count: sops.length })}
      onBack={isTab ? undefined : navigation.goBack}
      search={sops.length > 0 ? search : undefined}
      items={groupSops(matches)}
      getKey={(sop) => sop.id}
      renderItem={renderSop}
      isLoading={isLoading}
      onRefresh={refresh}
      emptyState={{
        icon: ListChecks,
        title: t('emptyTitle'),
        message: t(canManage ? 'emptyMessage' : 'emptyReadOnlyMessage'),
        action: addAction,
        secondaryAction: canManage ? kitAction : undefined,
      }}
      fab={addAction}
    >
      <StarterKitSheet isOpen={isKitOpen} onClose={() => setIsKitOpen(false)} />
      {menuSop && <SopActionSheet sop={menuSop} onClose={() => setMenuSop(null)} />}
    </ListScreen>
  );
}
