import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findActiveInvoice } from '@domain/invoices';
import { getVehicleTitle } from '@domain/vehicles';
import { Button } from '@/components/common/Button';
import { StatusPill } from '@/components/common/StatusPill';
import { ListRow } from '@/components/list/ListRow';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ActionCard } from '@/screens/shared/ActionCard';
import type { BilledJob } from '../history/storedJobs';
import { useBillingState } from '../useBillingState';

interface UnpaidJobRowProps {
  job: BilledJob;
  /** `plain` is for the client's own screen, so it leaves out their name. */
  variant?: 'card' | 'plain';
}

export function UnpaidJobRow({ job, variant = 'card' }: UnpaidJobRowProps): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { balance, status } = useBillingState(job);
  const invoice = findActiveInvoice(job.invoices);
  const vehicleTitle = getVehicleTitle(job.vehicle);
  const date = format.date(job.completedAt ?? job.scheduledAt, 'monthAndDay');
  const invoiceText = invoice
    ? t('invoice.numbered', { number: invoice.number })
    : t('list.notInvoiced');
  const figure = format.money(balance);
  const row = {
    figure,
    pill: <StatusPill status={status} />,
    onPress: () => navigation.navigate('JobDetail', { jobId: job.id }),
  };
  if (variant === 'plain') {
    return (
      <ListRow
        {...row}
        variant="plain"
        title={vehicleTitle}
        subtitle={joinDetails([date, invoiceText])}
      />
    );
  }

  const { name } = job.client;
  return (
    <ActionCard
      row={{ ...row, avatarName: name, title: name, subtitle: vehicleTitle }}
      title={invoiceText}
      caption={date}
    >
      <Button
        variant="secondary"
        size="small"
        label={t('job.recordPayment')}
        accessibilityLabel={t('list.recordPaymentLabel', { amount: figure })}
        onPress={() => navigation.navigate('PaymentCreate', { jobId: job.id })}
      />
    </ActionCard>
  );
}
