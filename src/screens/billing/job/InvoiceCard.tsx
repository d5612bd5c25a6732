import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findActiveInvoice } from '@domain/invoices';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { InvoiceRow } from '../invoice/InvoiceRow';

export function InvoiceCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const invoices = [...(job.invoices ?? [])].reverse();

  return (
    <SectionCard title={t('invoice.title')} icon={FileText} isDivided>
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} variant="plain" invoice={invoice} job={job} />
      ))}
      {!findActiveInvoice(invoices) && (
        <Stack padding="lg" gap="md">
          {invoices.length === 0 && <Text color="muted">{t('invoice.none')}</Text>}
          <Stack gap="xs">
            <Button
              variant="secondary"
              label={t(invoices.length > 0 ? 'invoice.reissue' : 'invoice.issue')}
              onPress={() => navigation.navigate('InvoiceCreate', { jobId: job.id })}
            />
            <Button
              variant="ghost"
              size="small"
              label={t('job.correctCharges')}
              onPress={() => navigation.navigate('ChargesEdit', { jobId: job.id })}
            />
          </Stack>
        </Stack>
      )}
    </SectionCard>
  );
}
