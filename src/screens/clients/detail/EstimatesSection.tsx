import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEstimateClosed } from '@domain/estimates';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { useClosedRecords } from '@/hooks/useHistory';
import { useActiveRecords } from '@/hooks/useReplica';
import { EstimateRow } from '@/screens/estimates/EstimateRow';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 10;

/** Lists the client's open estimates, then their closed ones, each newest first. */
export function EstimatesSection({ clientId }: { clientId: string }): ReactElement | null {
  const { t } = useTranslation('clients');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const closed = useClosedRecords('estimates', { clientId });
  const openEstimates = useActiveRecords('estimates')
    .filter((estimate) => estimate.clientId === clientId && !isEstimateClosed(estimate))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const estimates = [...openEstimates, ...closed.records];
  if (estimates.length === 0) return null;

  function showMore(): void {
    setRowCount(rowCount + ADDED_ROW_COUNT);
    if (rowCount + ADDED_ROW_COUNT >= estimates.length) closed.loadMore();
  }

  return (
    <SectionCard title={t('estimates.title')} icon={FileText} isDivided>
      {estimates.slice(0, rowCount).map((estimate) => (
        <EstimateRow key={estimate.id} estimate={estimate} variant="plain" isClientHidden />
      ))}
      {estimates.length > rowCount && (
        <Button variant="ghost" label={t('estimates.showMore')} onPress={showMore} />
      )}
    </SectionCard>
  );
}
