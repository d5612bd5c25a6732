import Clock from 'lucide-react-native/icons/clock';
import Image from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list/ListRow';
import { ListScreen } from '@/components/list/ListScreen';
import { useRefresh } from '@/hooks/useRefresh';
import { useSyncState } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Mutation } from '@/sync/mutation';
import { RejectedMutationCard } from './RejectedMutationCard';
import { SyncStatusCard } from './SyncStatusCard';

function PendingMutationRow({ mutation }: { mutation: Mutation }): ReactElement {
  const format = useFormat();
  return (
    <ListRow
      icon={mutation.lane === 'photos' ? Image : Clock}
      tone="info"
      title={mutation.description.title}
      subtitle={joinDetails([format.time(mutation.editedAt), mutation.description.content])}
    />
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const mutations = useSyncState((state) => state.mutations);
  const rejected = mutations.filter(({ state }) => state === 'rejected');
  const pending = mutations.filter(({ state }) => state === 'pending');
  const sections = [
    { sectionTitle: t('notSaved.title'), items: rejected },
    { sectionTitle: t('waiting'), items: pending },
  ].filter(({ items }) => items.length > 0);
  return (
    <ListScreen<Mutation>
      title={t('title')}
      onBack={navigation.goBack}
      onRefresh={refresh}
      listHeader={<SyncStatusCard pendingCount={pending.length} rejectedCount={rejected.length} />}
      items={sections.flatMap(({ sectionTitle, items }) => [
        { sectionTitle, sectionDetail: String(items.length) },
        ...items,
      ])}
      getKey={(mutation) => mutation.id}
      renderItem={(mutation) =>
        mutation.state === 'rejected' ? (
          <RejectedMutationCard mutation={mutation} />
        ) : (
          <PendingMutationRow mutation={mutation} />
        )
      }
      emptyState={{
        icon: Inbox,
        tone: 'neutral',
        title: t('nothingWaiting'),
        message: t('nothingWaitingMessage'),
      }}
    />
  );
}
