import Ban from 'lucide-react-native/icons/ban';
import CarFront from 'lucide-react-native/icons/car-front';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { Screen } from '@/components/layout/Screen';
import { useMutate } from '@/hooks/useMutate';
import { useRefresh } from '@/hooks/useRefresh';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import type { InvoiceEntry } from '../history/billingQueries';
import { JobRoute } from '../JobRoute';
import { ChargesCard } from './ChargesCard';
import { InvoiceFooter } from './InvoiceFooter';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';

function InvoiceDetailsCard({ invoice }: Pick<InvoiceEntry, 'invoice'>): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  return (
    <SectionCard title={t('invoice.details')} icon={Info}>
      <Stack gap="sm">
        <DetailRow label={t('invoice.billedTo')} value={invoice.billTo.name} />
        <DetailRow label={t('invoice.vehicle')} value={getVehicleTitle(invoice.vehicle)} />
        <DetailRow label={t('invoice.serviceDate')} value={format.date(invoice.serviceDate)} />
        <DetailRow label={t('invoice.issueDate')} value={format.date(invoice.issueDate)} />
        <DetailRow label={t('invoice.dueDate')} value={format.date(invoice.dueDate)} />
        <DetailRow
          label={t('invoice.emailedAt')}
          value={invoice.sentAt ? format.dateTime(invoice.sentAt) : t('invoice.notEmailed')}
        />
      </Stack>
      {invoice.notes ? (
        <DetailRow variant="stacked" label={t('invoice.notes')} value={invoice.notes} />
      ) : null}
    </SectionCard>
  );
}

function VoidInvoiceButton({ invoice, job }: InvoiceEntry): ReactElement {
  const { t } = useTranslation('billing');
  const confirm = useConfirm();
  const mutate = useMutate();

  async function voidInvoice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invoice.voidTitle', { number: invoice.number }),
      message: t('invoice.voidMessage'),
      confirmLabel: t('invoice.void'),
      isDestructive: true,
    });
    if (isConfirmed && (await mutate('voidInvoice', { jobId: job.id, invoiceId: invoice.id }))) {
      showToast(t('invoice.voided'));
    }
  }

  return <Button variant="danger" icon={Ban} label={t('invoice.void')} onPress={voidInvoice} />;
}

function InvoiceDetail({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const { invoiceId } = useRouteParams<'InvoiceDetail'>();
  const invoice = job.invoices?.find(({ id }) => id === invoiceId);

  if (!invoice) {
    return (
      <Screen title={t('invoice.title')} onBack={navigation.goBack}>
        <EmptyState title={t('invoice.notFound')} onRetry={refresh} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('invoice.numbered', { number: invoice.number })}
      subtitle={invoice.billTo.name}
      onBack={navigation.goBack}
      onRefresh={refresh}
      headerActions={
        <IconButton
          icon={CarFront}
          label={t('invoice.openJob')}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true })}
        />
      }
      footer={<InvoiceFooter invoice={invoice} job={job} />}
    >
      <InvoiceSummaryCard invoice={invoice} job={job} />
      <ChargesCard document={invoice} currency={invoice.currency} />
      <InvoiceDetailsCard invoice={invoice} />
      {invoice.voidedAt === null && <VoidInvoiceButton invoice={invoice} job={job} />}
    </Screen>
  );
}

export function InvoiceDetailScreen(): ReactElement {
  return <JobRoute content={InvoiceDetail} />;
}
