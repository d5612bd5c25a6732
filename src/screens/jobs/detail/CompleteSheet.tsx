import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { DetailRow } from '@/components/common/DetailRow';
import { Sheet } from '@/components/common/Sheet';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useChecklistProgress } from './checklist/useChecklistProgress';
import { getDeductions } from './usage/usage.model';

interface CompleteSheetProps {
  job: Job;
  onClose: () => void;
  onConfirm: () => void;
}

/** Shows what completion takes from stock, and warns of unticked steps and shortages. */
export function CompleteSheet({ job, onClose, onConfirm }: CompleteSheetProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const products = useReplica((replica) => replica.products);
  const { doneCount, stepCount } = useChecklistProgress(job.id, job.sops);
  const untickedCount = stepCount - doneCount;
  const deductions = getDeductions(job.usages, products);
  const shortages = deductions
    .filter((deduction) => deduction.isShort)
    .map(({ product: { name, qtyOnHand, unit } }) =>
      t('complete.shortage', { name, amount: format.quantity(qtyOnHand, unit) }),
    );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('complete.title')}
      subtitle={getVehicleTitle(job.vehicle)}
      action={{
        icon: CircleCheck,
        label: t(untickedCount > 0 ? 'complete.confirmAnyway' : 'complete.confirm'),
        onPress: onConfirm,
      }}
    >
      {untickedCount > 0 && (
        <Banner
          tone="warning"
          title={t('complete.unticked', { count: untickedCount })}
          message={t('complete.untickedMessage')}
        />
      )}
      {shortages.length > 0 && (
        <Banner
          tone="danger"
          title={t('complete.shortageTitle')}
          message={[...shortages, t('complete.recount')].join('\n')}
        />
      )}
      <Stack gap="sm">
        <Text variant="secondaryStrong">
          {t(deductions.length > 0 ? 'complete.deductions' : 'complete.noDeductions')}
        </Text>
        {deductions.map(({ product, concentrateUsed, isShort }) => (
          <DetailRow
            key={product.id}
            label={product.name}
            value={format.quantity(concentrateUsed, product.unit)}
            tone={isShort ? 'danger' : undefined}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
