import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequest } from '@/backend/request';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/showToast';
import { EmailField } from '@/components/forms/EmailField';
import { emailSchema } from '@/components/forms/textSchemas';
import { useServerAction } from '@/hooks/useServerAction';
import { EMAIL_TIMEOUT_MS } from '@/screens/shared/emailTimeout';
import type { InvoiceEntry } from '../history/billingQueries';

const recipientSchema = z.object({ email: emailSchema });

interface InvoiceEmailSheetProps extends InvoiceEntry {
  onClose: () => void;
}

/** Open while mounted. */
export function InvoiceEmailSheet({ invoice, job, onClose }: InvoiceEmailSheetProps): ReactElement {
  const { t } = useTranslation('billing');
  const serverAction = useServerAction();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(recipientSchema),
    defaultValues: { email: job.client.email ?? '' },
  });

  async function sendInvoice(body: { email: string }): Promise<void> {
    const request = createRequest('post', '/invoices/{id}/send', {
      params: { id: invoice.id },
      body,
      timeoutMs: EMAIL_TIMEOUT_MS,
    });
    const result = await serverAction.run(
      (api) => api.send(request),
      (message) => setError('email', { message }),
    );
    if (!result.isOk) return;
    showToast(t('invoice.sent', body));
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('invoice.emailTitle', { number: invoice.number })}
      subtitle={t('invoice.emailSubtitle')}
      action={{
        label: t('invoice.send'),
        icon: Send,
        isLoading: serverAction.isRunning,
        onPress: handleSubmit(sendInvoice),
      }}
    >
      <EmailField control={control} name="email" label={t('invoice.emailAddress')} />
    </Sheet>
  );
}
