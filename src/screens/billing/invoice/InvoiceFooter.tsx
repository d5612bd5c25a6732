import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findActiveInvoice } from '@domain/invoices';
import { createRequest } from '@/backend/request';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { useDevice } from '@/device/DeviceContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServerAction } from '@/hooks/useServerAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { InvoiceEntry } from '../history/billingQueries';
import { InvoiceEmailSheet } from './InvoiceEmailSheet';

export function InvoiceFooter({ invoice, job }: InvoiceEntry): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const { files } = useDevice();
  const isOffline = useIsOffline();
  const serverAction = useServerAction();
  const [isEmailOpen, setIsEmailOpen] = useState(false);

  async function sharePdf(): Promise<void> {
    const name = t('invoice.fileName', { number: invoice.number });
    const request = createRequest('get', '/invoices/{id}/pdf', { params: { id: invoice.id } });
    await serverAction.run((api) => {
      const { url, headers } = api.getDownload(request);
      return files.shareDownload({ name, mimeType: 'application/pdf' }, url, headers);
    });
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
      icon: Mail,
      isDisabled: isOffline,
      onPress: () => setIsEmailOpen(true),
    };
  }

  return (
    <>
      <Row>
        <Button
          flex={1}
          variant="secondary"
          icon={Share}
          label={t('invoice.share')}
          isLoading={serverAction.isRunning}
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
