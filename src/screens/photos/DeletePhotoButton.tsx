import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useConfirm } from '@/components/common/useConfirm';
import { usePermission } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useUnsentUpload } from './useUnsentUpload';

interface DeletePhotoButtonProps {
  jobId: string;
  storageKey: string;
}

/** Shows only for a manager, and once the photo is on the server. */
export function DeletePhotoButton({
  jobId,
  storageKey,
}: DeletePhotoButtonProps): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  const canDelete = usePermission('job:manage');
  const upload = useUnsentUpload(storageKey);
  const confirm = useConfirm();
  const mutate = useMutate();
  if (!canDelete || upload) return null;

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await mutate('deleteJobPhoto', { id: storageKey, jobId });
  }

  return (
    <Button variant="secondary" icon={Trash} label={t('delete.action')} onPress={deletePhoto} />
  );
}
