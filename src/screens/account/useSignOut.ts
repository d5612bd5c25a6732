import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common/useConfirm';
import { useSyncState } from '@/hooks/useReplica';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { countUnsentChanges } from '@/session/session';

/** Returns a function that signs out. It asks first if that removes a shop or unsent work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { session } = useRuntime();
  const { shopId } = useSession();
  const unsentCount = useSyncState(countUnsentChanges);

  return async () => {
    const hasUnsentWork = unsentCount > 0;
    const isConfirmed =
      (!shopId && !hasUnsentWork) ||
      (await confirm({
        title: t('signOut.title'),
        message: t('signOut.message', { count: unsentCount }),
        confirmLabel: t(hasUnsentWork ? 'signOut.discard' : 'signOut.action'),
        isDestructive: hasUnsentWork,
      }));
    if (isConfirmed) await session.signOut();
  };
}
