import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequest } from '@/backend/request';
import type { Estimate } from '@/backend/types';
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
  /** Why the last email was not sent, until the estimate's status changes. */
  sendError: string | null;
}

/** The two actions on an estimate that need a connection. */
export function useEstimateDelivery({ id, status }: Estimate): EstimateDelivery {
  const { t } = useTranslation('estimates');
  const { files } = useDevice();
  const confirm = useConfirm();
  const sending = useServerAction();
  const sharing = useServerAction();
  const [failure, setFailure] = useState<{ message: string; status: string } | null>(null);

  async function sendEmail(email: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('send.title'),
      message: t('send.message', { email }),
      confirmLabel: t('send.confirm'),
    });
    if (!isConfirmed) return;
    setFailure(null);
    const request = createRequest('post', '/estimates/{id}/send', {
      params: { id },
      timeoutMs: SEND_TIMEOUT_MS,
    });
    const result = await sending.run(
      (api) => api.send(request),
      (message) => setFailure({ message, status }),
    );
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
    sendError: failure?.status === status ? failure.message : null,
  };
}
