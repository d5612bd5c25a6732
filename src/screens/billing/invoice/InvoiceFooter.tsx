import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findActiveInvoice } from '@domain/invoices';
import { createRequest } from '@/backend/request';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';
import { useFileDownload } from '@/screens/shared/useFileDownload';
import type { InvoiceEntry } from '../history/billingQueries';
import { InvoiceEmailSheet } from './InvoiceEmailSheet';

export function InvoiceFooter({ invoice, job }: InvoiceEntry): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { shareFile, isRunning: isSharing } = useFileDownload();
  const [isEmailOpen, setIsEmailOpen] = useState(false);

  function sharePdf(): Promise<void> {
    const name = t('invoice.fileName', { number: invoice.number });
    const request = createRequest('get', '/invoices/{id}/pdf', { params: { id: invoice.id } });
    return shareFile(request, { name, mimeType: 'application/pdf' });
  }

  function getMainAction(): ButtonProps {
    const activeInvoice = findActiveInvoice(job.invoices);
    if (!activeInvoice) {
      return {
        label: t('invoice.reissue'),
        isDisabled: isOffline,
        onPress: () => navigation.replace('InvoiceCreate', { jobId: job.id }),
      };
    }
    if (activeInvoice.id !== invoice.id) {
      return {
        label: t('invoice.openReplacement', { number: activeInvoice.number }),
        onPress: () => navigation.setParams({ invoiceId: activeInvoice.id }),
      };
    }
    return {
      label: t('invoice.email'),
      isDisabled: isOffline,
      onPress: () => setIsEmailOpen(true),
    };
  }

  return (
    <>
      <ConnectionNotice message={t('invoice.needsConnection')} />
      <Row gap="sm">
        <Button
          flex={1}
          variant="secondary"
          label={t('invoice.share')}
          isLoading={isSharing}
          isDisabled={isOffline}
          onPress={sharePdf}
        />
        <Button flex={1} {...getMainAction()} />
      </Row>
      {isEmailOpen && (
        <InvoiceEmailSheet invoice={invoice} job={job} onClose={() => setIsEmailOpen(false)} />
      )}
    </>
  );
}
