import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { EstimateRow } from '@/screens/estimates/EstimateRow';
import { listEstimates } from '@/screens/estimates/list/estimateQueries';
import { useEstimateQuery } from '@/screens/estimates/list/useEstimateQuery';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 10;

export function EstimatesSection({ clientId }: { clientId: string }): ReactElement | null {
  const { t } = useTranslation('clients');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra row tells whether there are more.
  const estimates = useEstimateQuery(
    useCallback(
      (history) => listEstimates(history, { clientId }, rowCount + 1),
      [clientId, rowCount],
    ),
  );
  if (!estimates?.length) return null;

  return (
    <SectionCard title={t('estimates.title')} icon={FileText} isDivided>
      {estimates.slice(0, rowCount).map((estimate) => (
        <EstimateRow key={estimate.id} estimate={estimate} variant="plain" isClientHidden />
      ))}
      {estimates.length > rowCount && (
        <Button
          variant="ghost"
          label={t('estimates.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </SectionCard>
  );
}
