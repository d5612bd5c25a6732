import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import { calculateJobBalance } from '@domain/payments';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { StatusPill } from '@/components/common/StatusPill';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { TotalsRows } from '../TotalsRows';
import { PaymentRow } from './PaymentRow';

export function PaymentCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { total, paid, balance, status } = calculateJobBalance(job, format.settings.currency);
  const isCancelled = job.status === 'cancelled';

  return (
    <SectionCard title={t('job.title')} icon={Wallet} isDivided>
      <Stack padding="lg" gap="sm">
        {isCancelled ? (
          <Text color="muted">{t('job.cancelled')}</Text>
        ) : (
          <TotalsRows document={job} format={format} totalVariant="inline" />
        )}
        {paid.gt(0) && <DetailRow label={t('totals.paid')} value={`−${format.money(paid)}`} />}
        <DetailRow
          variant="total"
          label={t(balance.lt(0) ? 'totals.credit' : 'totals.balance')}
          value={balance.eq(0) ? <StatusPill status="paid" /> : format.money(balance.abs())}
          tone={balance.lt(0) ? 'info' : undefined}
        />
        {status === 'partial' && (
          <ProgressBar
            label={t('totals.paid')}
            progress={paid.div(total).toNumber()}
            tone="success"
          />
        )}
      </Stack>
      {job.payments?.map((payment) => (
        <PaymentRow key={payment.id} job={job} payment={payment} />
      ))}
      {balance.gt(0) && (
        <Stack padding="lg">
          <Button
            variant={isJobOpen(job) ? 'secondary' : 'primary'}
            icon={Plus}
            label={t(job.status === 'scheduled' ? 'job.recordDeposit' : 'job.recordPayment')}
            onPress={() => navigation.navigate('PaymentCreate', { jobId: job.id })}
          />
        </Stack>
      )}
    </SectionCard>
  );
}
