import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOP_PURGE_DELAY_DAYS } from '@domain/deletion';
import { Banner } from '@/components/common/Banner';
import { useSyncState } from '@/hooks/useReplica';
import { useSession } from '@/hooks/useSession';
import { countUnsentChanges } from '@/session/session';

/** Says why the user is here and not in their shop. */
export function SessionNoticeBanner(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { token, account, notice } = useSession();
  const unsentCount = useSyncState(countUnsentChanges);

  switch (notice?.kind) {
    case 'accessEnded':
      return (
        <Banner
          tone="warning"
          title={t('notice.accessEndedTitle', { shopName: notice.shopName })}
          message={t('notice.accessEnded', { count: notice.unsentCount })}
        />
      );
    case 'shopDeleted':
      return (
        <Banner
          title={t('notice.shopDeletedTitle', { shopName: notice.shopName })}
          message={t('notice.shopDeleted', { days: SHOP_PURGE_DELAY_DAYS })}
        />
      );
    case 'accountDeleted':
      return (
        <Banner title={t('notice.accountDeletedTitle')} message={t('notice.accountDeleted')} />
      );
    default:
      return account && !token ? (
        <Banner
          tone="warning"
          title={t('notice.expiredTitle')}
          message={t('notice.expired', { count: unsentCount, email: account.user.email })}
        />
      ) : null;
  }
}
