import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequest } from '@/backend/request';
import type { Client } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useMembership';
import { useServerAction } from '@/hooks/useServerAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Shown to the owner only. It closes the client's screen after the erasure. */
export function EraseClientButton({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation(['account', 'sync']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { run, isRunning } = useServerAction();
  if (!usePermission('shop:own')) return null;

  async function eraseClient(): Promise<void> {
    if (isOffline) return showToast(t('sync:needsConnection'), 'info');
    const isConfirmed = await confirm({
      title: t('erase.title', { name: client.name }),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const request = createRequest('post', '/clients/{id}/erase', { params: { id: client.id } });
    const { isOk } = await run((api) => api.send(request));
    if (!isOk) return;
    showToast(t('erase.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Button
      variant="ghost"
      icon={Eraser}
      label={t('erase.action')}
      onPress={eraseClient}
      isLoading={isRunning}
    />
  );
}
