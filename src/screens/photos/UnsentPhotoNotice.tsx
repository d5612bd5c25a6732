import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useConfirm } from '@/components/common/useConfirm';
import { useRuntime } from '@/hooks/useRuntime';
import { getCodeMessage } from '@/i18n/errorMessages';
import type { Mutation } from '@/sync/mutation';
import { useUnsentUpload } from './useUnsentUpload';

/** Says why a photo is not on the server yet. A job's photo can be discarded. */
export function UnsentPhotoNotice({ storageKey }: { storageKey: string }): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  const { sync } = useRuntime();
  const confirm = useConfirm();
  const upload = useUnsentUpload(storageKey);
  if (!upload) return null;

  async function discardUpload(mutation: Mutation): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sync.dismissMutation(mutation);
  }

  return (
    <>
      {upload.errorCode ? (
        <Banner
          tone="danger"
          title={t('uploadStates.rejected')}
          message={getCodeMessage(upload.errorCode)}
          action={{ label: t('common:actions.retry'), onPress: () => sync.retryMutation(upload) }}
        />
      ) : (
        <Banner tone="warning" icon={CloudUpload} message={t('pendingMessage')} />
      )}
      {upload.type === 'addJobPhoto' && (
        <Button
          variant="secondary"
          label={t('discard.action')}
          onPress={() => discardUpload(upload)}
        />
      )}
    </>
  );
}
