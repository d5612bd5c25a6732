import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findActiveInvoice } from '@domain/invoices';
import { getVehicleTitle } from '@domain/vehicles';
import { ListRow } from '@/components/list/ListRow';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { BillingStatusPill } from '../BillingStatusPill';
import type { BilledJob } from '../history/storedJobs';
import { StatusFooter } from '../StatusFooter';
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
  const details = joinDetails([
    job.completedAt && format.date(job.completedAt, 'monthAndDay'),
    invoice ? t('invoice.numbered', { number: invoice.number }) : t('list.notInvoiced'),
  ]);
  const pill = <BillingStatusPill status={status} />;
  const content =
    variant === 'card'
      ? {
          avatarName: job.client.name,
          title: job.client.name,
          subtitle: vehicleTitle,
          footer: <StatusFooter text={details} pill={pill} />,
        }
      : { title: vehicleTitle, subtitle: details, pill };

  return (
    <ListRow
      {...content}
      variant={variant}
      figure={format.money(balance)}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}
