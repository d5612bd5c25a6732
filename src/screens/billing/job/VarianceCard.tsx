import Big from 'big.js';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateJobTime } from '@domain/profit';
import type { Job } from '@/backend/types';
import { Pill } from '@/components/common/Pill';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';

interface VarianceRowProps {
  title: string;
  planned: Big;
  actual: Big;
  formatAmount: (amount: Big) => string;
}

function VarianceRow({ title, planned, actual, formatAmount }: VarianceRowProps): ReactElement {
  const { t } = useTranslation('billing');
  const amount = formatAmount(actual.minus(planned).abs());
  const isOver = actual.gt(planned);
  const differenceLabel = t(isOver ? 'variance.over' : 'variance.under', { amount });
  return (
    <ListRow
      variant="plain"
      title={title}
      subtitle={
        planned.eq(0)
          ? t('variance.unplanned')
          : t('variance.planned', { amount: formatAmount(planned) })
      }
      figure={formatAmount(actual)}
      pill={
        <Pill
          label={actual.eq(planned) ? t('variance.asPlanned') : differenceLabel}
          tone={isOver ? 'warning' : 'success'}
        />
      }
    />
  );
}

/** Compares a completed job's time and product use with its plan. */
export function VarianceCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const products = useReplica((replica) => replica.products);
  const { plannedMin, elapsedMin, laborMin } = calculateJobTime(job);
  const changedUsages = job.usages.filter(
    (usage) => !new Big(usage.concentrateUsed).eq(usage.concentratePlanned),
  );
  const asPlannedCount = job.usages.length - changedUsages.length;
  const isPlannedTimeUsed = elapsedMin !== laborMin;

  return (
    <SectionCard title={t('variance.title')} icon={Scale} isDivided>
      {isPlannedTimeUsed ? (
        <ListRow
          variant="plain"
          title={t('variance.time')}
          figure={format.duration(plannedMin)}
          footer={
            <Text variant="secondary">
              {t('variance.plannedTimeUsed', { duration: format.duration(elapsedMin ?? 0) })}
            </Text>
          }
        />
      ) : (
        <VarianceRow
          title={t('variance.time')}
          planned={new Big(plannedMin)}
          actual={new Big(laborMin)}
          formatAmount={(minutes) => format.duration(minutes.toNumber())}
        />
      )}
      {changedUsages.map(({ productId, concentratePlanned, concentrateUsed }) => {
        const product = products.get(productId);
        return (
          product && (
            <VarianceRow
              key={productId}
              title={product.name}
              planned={new Big(concentratePlanned)}
              actual={new Big(concentrateUsed)}
              formatAmount={(amount) => format.quantity(amount, product.unit)}
            />
          )
        );
      })}
      {asPlannedCount > 0 && (
        <Stack padding="lg">
          <Text variant="secondary">{t('variance.asPlannedCount', { count: asPlannedCount })}</Text>
        </Stack>
      )}
    </SectionCard>
  );
}
