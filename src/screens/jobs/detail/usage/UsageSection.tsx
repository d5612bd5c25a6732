import Droplets from 'lucide-react-native/icons/droplets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import type { Job, Product } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { usePermission } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { AddProductButton } from './AddProductButton';
import { getDeductions, getUsageDilutionN, joinProducts, type UsageMode } from './usage.model';
import { UsageRow } from './UsageRow';

function UsageEditor({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const mutate = useMutate();
  const products = useReplica((replica) => replica.products);
  const [mode, setMode] = useState<UsageMode>('concentrate');
  const rows = joinProducts(job.usages, products);

  function addProduct({ id: productId }: Product): void {
    void mutate('setUsage', { jobId: job.id, productId, concentrateUsed: '0' });
  }

  return (
    <>
      {rows.some(({ product }) => getUsageDilutionN(job.lines, product).gt(0)) && (
        <SegmentedControl
          label={t('usage.mode')}
          options={[
            { value: 'concentrate', label: t('usage.concentrate') },
            { value: 'mixed', label: t('usage.mixed') },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {rows.map((row) => (
        <UsageRow key={`${row.product.id}/${mode}`} {...row} job={job} mode={mode} />
      ))}
      {rows.length === 0 && <Text color="muted">{t('usage.empty')}</Text>}
      <AddProductButton usages={job.usages} onSelect={addProduct} />
    </>
  );
}

function UsageSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const products = useReplica((replica) => replica.products);
  const deductions = getDeductions(job.usages, products);
  return (
    <Stack gap="sm">
      {deductions.map(({ product, concentrateUsed }) => (
        <DetailRow
          key={product.id}
          label={product.name}
          value={format.quantity(concentrateUsed, product.unit)}
        />
      ))}
      {deductions.length === 0 && <Text color="muted">{t('usage.empty')}</Text>}
    </Stack>
  );
}

/** Editable while the job is open. After completion only a manager can correct it. */
export function UsageSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const canCorrect = usePermission('job:manage') && job.status === 'completed';
  const correctAction = {
    label: t('usage.correct'),
    accessibilityLabel: t('usage.correctLabel'),
    onPress: () => navigation.navigate('JobUsage', { jobId: job.id }),
  };
  return (
    <SectionCard
      icon={Droplets}
      title={t('usage.title')}
      action={canCorrect ? correctAction : undefined}
    >
      {isJobOpen(job) ? <UsageEditor job={job} /> : <UsageSummary job={job} />}
    </SectionCard>
  );
}
