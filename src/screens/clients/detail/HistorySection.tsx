import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { VisitRow } from '../history/VisitRow';
import type { Visit } from '../history/visits.model';

const SHOWN_VISIT_COUNT = 3;

interface HistorySectionProps {
  clientId: string;
  /** Undefined while it loads. */
  visits: readonly Visit[] | undefined;
}

export function HistorySection({ clientId, visits }: HistorySectionProps): ReactElement | null {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  if (!visits) return null;
  const openHistory = () => navigation.navigate('ClientHistory', { clientId });
  return (
    <SectionCard
      title={t('history.title')}
      icon={History}
      isDivided
      onSeeAll={visits.length > SHOWN_VISIT_COUNT ? openHistory : undefined}
    >
      {visits.slice(0, SHOWN_VISIT_COUNT).map((visit) => (
        <VisitRow key={visit.id} visit={visit} variant="plain" hasVehicleTitle />
      ))}
      {visits.length === 0 && (
        <Stack padding="lg">
          <Text color="muted">{t('history.emptyMessage')}</Text>
        </Stack>
      )}
    </SectionCard>
  );
}
