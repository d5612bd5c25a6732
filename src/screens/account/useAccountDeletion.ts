import { useTranslation } from 'react-i18next';
import { createRequest } from '@/backend/request';
import { useConfirm } from '@/components/common/useConfirm';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';
import { useAccount } from './useAccount';

export function useAccountDeletion(): { deleteAccount(): Promise<void>; isDeleting: boolean } {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { session, sync } = useRuntime();
  const { run, isRunning } = useServerAction();
  const shopNames = useAccount()
    .closedShops.map(({ shopName }) => shopName)
    .join(', ');
  return {
    isDeleting: isRunning,
    async deleteAccount() {
      const isConfirmed = await confirm({
        title: t('deletion.confirmAccountTitle'),
        message: shopNames
          ? t('deletion.confirmAccountWithShops', { shopNames })
          : t('deletion.confirmAccountMessage'),
        confirmLabel: t('deletion.deleteAccount'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await run(async (api) => {
        await sync.syncPhotos();
        await api.send(createRequest('delete', '/me', {}));
        await session.signOut({ kind: 'accountDeleted' });
      });
    },
  };
}
