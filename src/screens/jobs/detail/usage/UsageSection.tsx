import Droplets from 'lucide-react-native/icons/droplets';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { usePermission } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { ProductPickerSheet } from '@/screens/inventory/ProductPickerSheet';
import { getDeductions, getUsageDilutionN, type UsageMode } from './usage.model';
import type { UsageBuffer } from './usageBuffer';
import { UsageRow } from './UsageRow';

interface UsageSectionProps {
  job: Job;
  buffer: UsageBuffer;
}

function UsageEditor({ job, buffer }: UsageSectionProps): ReactElement {
  // A change of status rearranges the screen, which takes a field's focus without a blur event.
  useEffect(() => () => void buffer.flush(), [buffer, job.status]);
  const { t } = useTranslation('jobs');
  const mutate = useMutate();
  const products = useReplica((replica) => replica.products);
  const [mode, setMode] = useState<UsageMode>('concentrate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rows = job.usages.flatMap((usage) => {
    const product = products.get(usage.productId);
    return product ? { usage, product } : [];
  });

  function addProduct(productId: string): void {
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
        <UsageRow
          key={`${row.product.id}/${mode}`}
          {...row}
          lines={job.lines}
          mode={mode}
          buffer={buffer}
        />
      ))}
      {rows.length === 0 && <Text color="muted">{t('usage.empty')}</Text>}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('usage.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ProductPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        excludedIds={job.usages.map((usage) => usage.productId)}
        onSelect={(product) => addProduct(product.id)}
      />
    </>
  );
}

function UsageSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const products = useReplica((replica) => replica.products);
  const deductions = getDeductions(job.usages, products);
  return (
    <>
      {deductions.map(({ product, concentrateUsed }) => (
        <DetailRow
          key={product.id}
          label={product.name}
          value={format.quantity(concentrateUsed, product.unit)}
        />
      ))}
      {deductions.length === 0 && <Text color="muted">{t('usage.empty')}</Text>}
    </>
  );
}

/** Editable while the job is open. After completion only a manager can correct it. */
export function UsageSection({ job, buffer }: UsageSectionProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const canCorrect = usePermission('job:manage') && job.status === 'completed';
  const [isCorrecting, setIsCorrecting] = useState(false);

  async function toggleCorrection(): Promise<void> {
    await buffer.flush();
    setIsCorrecting(!isCorrecting);
  }

  const label = isCorrecting ? t('common:actions.done') : t('usage.correct');
  return (
    <SectionCard
      icon={Droplets}
      title={t('usage.title')}
      action={canCorrect ? { label, onPress: toggleCorrection } : undefined}
    >
      {isCorrecting && <Text variant="secondary">{t('usage.correctionHint')}</Text>}
      {isJobOpen(job) || isCorrecting ? (
        <UsageEditor job={job} buffer={buffer} />
      ) : (
        <UsageSummary job={job} />
      )}
    </SectionCard>
  );
}
