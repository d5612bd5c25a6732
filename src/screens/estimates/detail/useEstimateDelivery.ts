import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequest } from '@/backend/request';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useDevice } from '@/device/DeviceContext';
import { useServerAction } from '@/hooks/useServerAction';

/** Longer than the server's SMTP timeouts together, so that its answer arrives. */
const SEND_TIMEOUT_MS = 45_000;

export interface EstimateDelivery {
  sendEmail(email: string): Promise<void>;
  sharePdf(): Promise<void>;
  isSending: boolean;
  isSharing: boolean;
  /** Why the last email was not sent. */
  sendError: string | null;
}

/** The two actions on an estimate that need a connection. */
export function useEstimateDelivery(id: string): EstimateDelivery {
  const { t } = useTranslation('estimates');
  const { files } = useDevice();
  const confirm = useConfirm();
  const sending = useServerAction();
  const sharing = useServerAction();
  const [sendError, setSendError] = useState<string | null>(null);

  async function sendEmail(email: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('send.title'),
      message: t('send.message', { email }),
      confirmLabel: t('send.confirm'),
    });
    if (!isConfirmed) return;
    setSendError(null);
    const request = createRequest('post', '/estimates/{id}/send', {
      params: { id },
      timeoutMs: SEND_TIMEOUT_MS,
    });
    const result = await sending.run((api) => api.send(request), setSendError);
    if (result.isOk) showToast(t('send.done', { email }), 'success');
  }

  async function sharePdf(): Promise<void> {
    await sharing.run(async (api) => {
      // An estimate written offline has a number only now that the queue is drained.
      const { number } = await api.send(
        createRequest('get', '/estimates/{id}', { params: { id } }),
      );
      const file = { name: `Estimate-${number}.pdf`, mimeType: 'application/pdf' };
      const request = createRequest('get', '/estimates/{id}/pdf', { params: { id } });
      const { url, headers } = api.getDownload(request);
      await files.shareDownload(file, url, headers);
    });
  }

  return {
    sendEmail,
    sharePdf,
    isSending: sending.isRunning,
    isSharing: sharing.isRunning,
    sendError,
  };
}
