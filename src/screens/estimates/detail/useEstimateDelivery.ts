import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequest } from '@/backend/request';
import type { Estimate } from '@/backend/types';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useServerAction } from '@/hooks/useServerAction';
import { EMAIL_TIMEOUT_MS } from '@/screens/shared/emailTimeout';
import { useFileDownload } from '@/screens/shared/useFileDownload';

export interface EstimateDelivery {
  sendEmail(email: string): Promise<void>;
  sharePdf(): Promise<void>;
  isSending: boolean;
  isSharing: boolean;
  /** Why the last email was not sent, until the estimate's status changes. */
  sendError: string | null;
}

/** The two actions on an estimate that need a connection. */
export function useEstimateDelivery({ id, number, status }: Estimate): EstimateDelivery {
  const { t } = useTranslation('estimates');
  const confirm = useConfirm();
  const sending = useServerAction();
  const download = useFileDownload();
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
      timeoutMs: EMAIL_TIMEOUT_MS,
    });
    const result = await sending.run(
      (api) => api.send(request),
      (message) => setFailure({ message, status }),
    );
    if (result.isOk) showToast(t('send.done', { email }));
  }

  function sharePdf(): Promise<void> {
    const name = number === null ? t('unnumberedFileName') : t('fileName', { number });
    const request = createRequest('get', '/estimates/{id}/pdf', { params: { id } });
    return download.shareFile(request, { name, mimeType: 'application/pdf' });
  }

  return {
    sendEmail,
    sharePdf,
    isSending: sending.isRunning,
    isSharing: download.isRunning,
    sendError: failure?.status === status ? failure.message : null,
  };
}
