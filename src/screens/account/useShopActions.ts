import { useTranslation } from 'react-i18next';
import { createRequest, type ApiRequest } from '@/backend/request';
import { showToast } from '@/components/common/showToast';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';

interface ShopActions {
  isRunning: boolean;
  openShop(): Promise<void>;
  joinShop(): Promise<void>;
  /** Also declines an invitation. */
  leaveShop(): Promise<void>;
  cancelDeletion(): Promise<void>;
}

export function useShopActions(shopId: string): ShopActions {
  const { t } = useTranslation('account');
  const { session, sync } = useRuntime();
  const { run, isRunning } = useServerAction();
  const params = { id: shopId };

  /** Sends `request`, which gives the user access to the shop, and then opens the shop. */
  async function openShopAfter(request?: ApiRequest): Promise<void> {
    await run(async (api) => {
      await sync.syncPhotos();
      if (request) await api.send(request);
      if (!(await session.openShop(shopId))) showToast(t('shops.unsentWork'), 'error');
    });
  }

  return {
    isRunning,
    openShop: () => openShopAfter(),
    joinShop: () => openShopAfter(createRequest('post', '/shops/{id}/join', { params })),
    cancelDeletion: () =>
      openShopAfter(createRequest('delete', '/shops/{id}/deletion', { params })),
    async leaveShop() {
      await run(async (api) => {
        await sync.syncPhotos();
        await api.send(createRequest('post', '/shops/{id}/leave', { params }));
        await session.refreshAccount();
      });
    },
  };
}
