import { useTranslation } from 'react-i18next';
import type { Service } from '@/backend/types';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useMutate } from '@/hooks/useMutate';

/** The returned function asks first, and resolves to whether the service was deleted. */
export function useDeleteService(): (service: Service) => Promise<boolean> {
  const { t } = useTranslation(['services', 'common']);
  const confirm = useConfirm();
  const mutate = useMutate();
  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await mutate('deleteService', { id }));
    if (isDeleted) showToast(t('delete.done'));
    return isDeleted;
  };
}
